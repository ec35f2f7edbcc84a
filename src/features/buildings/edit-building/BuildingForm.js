import { buildingChangeSchema, decimalsOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { BuildingFields } from '../../../entities/building/BuildingFields';
import { useBuilding } from '../../../entities/building/hooks';
import { withOpeningReason } from '../../../entities/building/opening-reason';
import { useFormat } from '../../../shared/i18n';
import { InCurrency } from '../../../shared/i18n/LocaleProvider';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Button,
  Card,
  DayField,
  Footer,
  Page,
  TextField,
  useFinish,
  useLedgerForm,
} from '../../../shared/ui';
import { changeBuilding } from './api';

const EDITABLE = [
  'name',
  'country',
  'currency',
  'timeZone',
  'dueDay',
  'howToPay',
  'openingFund',
  'openedOn',
];

export function BuildingForm({ refused }) {
  const { t } = useFormat();
  const building = useBuilding();
  const finish = useFinish();
  const form = useLedgerForm(buildingChangeSchema, pick(building, EDITABLE), refused?.body);
  const currency = useWatch({ control: form.control, name: 'currency' });

  async function saveChanges(values) {
    const changes = await withOpeningReason(t, form.changed(values));
    if (!changes) return;
    await changeBuilding(building, changes, refused?.id);
    finish();
  }

  return (
    <InCurrency of={{ currency, decimals: decimalsOf(currency) }}>
      <Page still>
        <BuildingFields form={form} />
        <Card>
          <Bound
            form={form}
            name="howToPay"
            as={TextField}
            multiline
            label={t('building.howToPay')}
            hint={t('building.howToPayHint')}
          />
        </Card>
        <Card title={t('building.opening')}>
          <Bound
            form={form}
            name="openedOn"
            as={DayField}
            label={t('building.openedOn')}
            max={useToday()}
          />
          <Bound
            form={form}
            name="openingFund"
            as={AmountField}
            label={t('building.openingFund')}
            blank={0}
          />
        </Card>
      </Page>
      <Footer dirty={form.dirty}>
        <Button writes title={t('common.save')} onPress={form.submit(saveChanges)} />
      </Footer>
    </InCurrency>
  );
}
