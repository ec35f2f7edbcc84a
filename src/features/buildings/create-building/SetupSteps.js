import { dayOfMonth, firstDayOf, firstDuesPeriod, periodOf } from '@sullam/ledger';
import { BuildingFields } from '../../../entities/building/BuildingFields';
import { UnitListEditor } from '../../../entities/unit-list/UnitListEditor';
import { useFormat } from '../../../shared/i18n';
import { InCurrency } from '../../../shared/i18n/LocaleProvider';
import {
  AmountField,
  Bound,
  Button,
  Caption,
  Card,
  Choices,
  DayField,
  Footer,
  Page,
} from '../../../shared/ui';
import { useBuildingSetup } from './hooks';

function OpeningCard({ form, today, building: { openedOn }, setOpenedOn }) {
  const { t, day, month } = useFormat();
  const monthStart = firstDayOf(periodOf(today));
  const moments = [
    { value: monthStart, title: t('building.fromMonthStart') },
    { value: today, title: t('building.asOfToday') },
  ];
  const moment = t(dayOfMonth(openedOn) === 1 ? 'building.beforeDues' : 'building.afterDues', {
    day: day(openedOn),
    month: month(firstDuesPeriod(openedOn)),
  });
  return (
    <Card title={t('building.opening')}>
      {today !== monthStart && (
        <Choices options={moments} value={openedOn} onChange={setOpenedOn} />
      )}
      <DayField
        label={t('building.openedOn')}
        hint={moment}
        max={today}
        value={openedOn}
        onChange={setOpenedOn}
      />
      <Bound
        form={form}
        name="openingFund"
        as={AmountField}
        label={t('building.openingFund')}
        blank={0}
      />
    </Card>
  );
}

export function SetupSteps({ step, onStep }) {
  const { t } = useFormat();
  const setup = useBuildingSetup();
  const { form, building } = setup;
  return (
    <InCurrency of={building}>
      {step === 'details' ? (
        <Page still>
          <BuildingFields isNew form={form} onCurrency={setup.onCurrency} />
          <OpeningCard {...setup} />
        </Page>
      ) : (
        <Bound form={form} name="units" as={UnitListEditor} building={building} />
      )}
      <Footer dirty={form.dirty} stepBack={step === 'units' && (() => onStep('details'))}>
        {step === 'units' && <Caption align="center">{t('building.trialStarts')}</Caption>}
        {step === 'units' ? (
          <Button title={t('building.create')} onPress={setup.create} />
        ) : (
          <Button title={t('building.nextUnits')} onPress={form.submit(() => onStep('units'))} />
        )}
      </Footer>
    </InCurrency>
  );
}
