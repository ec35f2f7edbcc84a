import { buildingChangeSchema, decimalsOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { BuildingFields } from '../../../entities/building/BuildingFields';
import { keepTypedAmounts } from '../../../entities/building/currency-change';
import { useBuilding } from '../../../entities/building/hooks';
import { withOpeningReason } from '../../../entities/building/opening-reason';
import { OpeningFundField } from '../../../entities/building/SidedAmountField';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { useFormat } from '../../../shared/i18n';
import { InCurrency } from '../../../shared/i18n/LocaleProvider';
import { useToday } from '../../../shared/session/today';
import { Bound, Card, DayField, Page, TextField } from '../../../shared/ui';
import { changeBuilding } from './api';
import { CalendarCard } from './CalendarCard';

const EDITABLE = [
  'name',
  'country',
  'currency',
  'timeZone',
  'dueDay',
  'howToPay',
  'openingFund',
  'openedOn',
  'yearStart',
  'monthNames',
  'showsHijri',
];

const amountsIn = ({ openingFund }, move) => ({ openingFund: move(openingFund) });

export function BuildingForm({ entry }) {
  const { t } = useFormat();
  const building = useBuilding();
  const form = useEditForm(buildingChangeSchema, pick(building, EDITABLE), entry);
  const currency = useWatch({ control: form.control, name: 'currency' });

  const saveChanges = form.saveEdit(async (changes, entryId) => {
    const edit = await withOpeningReason(t, changes);
    return Boolean(edit) && changeBuilding(building, edit, entryId);
  });

  return (
    <InCurrency of={{ currency, decimals: decimalsOf(currency) }}>
      <Page still>
        <BuildingFields
          form={form}
          onCurrency={(to) => keepTypedAmounts(form, { from: currency, to }, amountsIn)}
        />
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
          <Bound form={form} name="openingFund" as={OpeningFundField} />
        </Card>
        <CalendarCard form={form} />
      </Page>
      <EditFooter form={form} onPress={saveChanges} />
    </InCurrency>
  );
}
