import { monthsOf } from '@sullam/ledger';
import { CycleRail } from '../../../entities/fee-plan/CycleRail';
import { FeeFields, FixedFeesQuestion, LastingChoice } from '../../../entities/fee-plan/FeeFields';
import { SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { TotalBar } from '../../../entities/split/TotalBar';
import { DueDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import { Bound, Caption, Card, Footer, Notice, SwitchLine } from '../../../shared/ui';
import { BilledMonth } from './BilledMonth';
import { useDuesForm } from './hooks';

export function DuesForm({ units, feePlan: { history: plans, automatic }, start }) {
  const f = useFormat();
  const { t } = f;
  const dues = useDuesForm(units, plans, start);
  const { form, fees, cycle, missed } = dues;
  const rail = <CycleRail plans={plans} value={cycle.period} onChange={dues.choosePeriod} />;

  if (dues.isBilled)
    return <BilledMonth key={cycle.period} cycle={cycle} units={fees.units} rail={rail} />;
  return (
    <>
      <SplitPreview split={fees}>
        {rail}
        {dues.isWaiting && <Notice icon="cloud-upload-outline">{t('dues.alreadyWaiting')}</Notice>}
        {dues.warning && <Notice tone="orange">{dues.warning}</Notice>}
        <Card gap="sm">
          <FeeFields fees={fees}>
            <Bound form={form} name="dueDate" as={DueDayField} />
          </FeeFields>
          {plans.length === 0 && <Caption>{t('dues.becomesPlan')}</Caption>}
          {missed.length > 1 && (
            <SwitchLine
              title={t('dues.catchUp')}
              caption={f.months(missed.flatMap(monthsOf))}
              value={dues.catchUp}
              onChange={dues.setCatchUp}
            />
          )}
        </Card>
        <FixedFeesQuestion fees={fees} />
        {dues.leavesForLater && fees.unitIds && (
          <Notice>{t(automatic ? 'dues.restAutomatic' : 'dues.restLater')}</Notice>
        )}
      </SplitPreview>
      <Footer dirty={form.dirty || fees.touched}>
        <SplitProblem split={fees} />
        {dues.differs && !fees.problem && (
          <LastingChoice
            cycle={{ period: cycle.period, months: dues.months }}
            value={dues.fromNowOn}
            onChange={dues.setLasts}
          />
        )}
        <TotalBar
          split={fees}
          total={dues.total}
          title={
            dues.cycles.length > 1
              ? t('dues.generateMonths', { count: dues.months })
              : t('dues.generate', { month: f.cycleName(cycle) })
          }
          disabled={dues.isWaiting || Boolean(fees.problem)}
          onPress={dues.generate}
        />
      </Footer>
    </>
  );
}
