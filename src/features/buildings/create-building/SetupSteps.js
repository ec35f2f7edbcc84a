import {
  CYCLE_MONTHS,
  addMonths,
  dayOfMonth,
  firstDayOf,
  firstDuesPeriod,
  periodOf,
} from '@sullam/ledger';
import { useState } from 'react';
import { BuildingFields } from '../../../entities/building/BuildingFields';
import { OpeningFundField } from '../../../entities/building/SidedAmountField';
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
  Columns,
  DayField,
  Footer,
  Notice,
  Page,
  Stack,
} from '../../../shared/ui';
import { useBuildingSetup } from './hooks';

function FeeCard({ form, terms: { fee, cycleMonths }, setCycleMonths }) {
  const { t } = useFormat();
  const [isOpen, open] = useState(cycleMonths !== 1);
  const cycles = CYCLE_MONTHS.map((value) => ({ value, title: t(`unitList.cycle.${value}`) }));
  return (
    <Card gap="xs">
      <Bound
        form={form}
        name="fee"
        as={AmountField}
        label={t('unitList.setUp.feeFor', { cycle: t(`unitList.cycle.${cycleMonths}`) })}
        hint={!fee && t('unitList.setUp.feeHint')}
      />
      {isOpen && <Choices options={cycles} value={cycleMonths} onChange={setCycleMonths} />}
      {!isOpen && fee > 0 && (
        <Button look="plain" title={t('unitList.setUp.notMonthly')} onPress={() => open(true)} />
      )}
    </Card>
  );
}

/** Says where the old books end and the new begin, once a list's months have a say in it. */
function StartNotice({ building: { openedOn }, terms, listedThrough, openAfter, onDetails }) {
  const { t, day, month, money } = useFormat();
  const first = month(addMonths(terms.through, 1));
  if (listedThrough && listedThrough !== terms.through) {
    const action = { title: t('unitList.mend'), onPress: () => openAfter(listedThrough) };
    return (
      <Notice tone="red" action={action}>
        {t('unitList.setUp.monthsDiffer', { through: month(listedThrough), month: first })}
      </Notice>
    );
  }
  const lines = [
    listedThrough && t('unitList.setUp.opensOn', { day: day(openedOn) }),
    terms.fee &&
      t('unitList.duesFrom', {
        amount: money(terms.fee),
        cycle: t(`unitList.cycle.${terms.cycleMonths}`),
        month: first,
      }),
  ].filter(Boolean);
  const action = { title: t('unitList.change'), onPress: onDetails };
  return (
    lines.length > 0 && (
      <Notice icon="calendar-start" action={action}>
        {lines.join(' ')}
      </Notice>
    )
  );
}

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
      <Stack gap="xxs">
        <Columns>
          <DayField
            label={t('building.openedOn')}
            max={today}
            value={openedOn}
            onChange={setOpenedOn}
          />
          <Bound form={form} name="openingFund" as={OpeningFundField} />
        </Columns>
        <Caption>{moment}</Caption>
      </Stack>
    </Card>
  );
}

export function SetupSteps({ step, onStep }) {
  const { t } = useFormat();
  const setup = useBuildingSetup();
  const { form, building, terms } = setup;
  return (
    <InCurrency of={building} country={building.country}>
      {step === 'details' ? (
        <Page still>
          <BuildingFields isNew form={form} onCurrency={setup.onCurrency} />
          <FeeCard {...setup} />
          <OpeningCard {...setup} />
        </Page>
      ) : (
        <Bound
          form={form}
          name="units"
          as={UnitListEditor}
          building={building}
          terms={terms}
          onTerms={setup.onTerms}
          notice={<StartNotice {...setup} onDetails={() => onStep('details')} />}
        />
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
