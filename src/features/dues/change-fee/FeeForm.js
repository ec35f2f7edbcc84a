import { CYCLE_MONTHS } from '@sullam/ledger';
import { CycleRail } from '../../../entities/fee-plan/CycleRail';
import { FeeFields, FixedFeesQuestion } from '../../../entities/fee-plan/FeeFields';
import { SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { TotalBar } from '../../../entities/split/TotalBar';
import { useFormat } from '../../../shared/i18n';
import { Card, Choices, Footer, Labelled, Notice } from '../../../shared/ui';
import { useFeeChange } from './hooks';

export function FeeForm({ units, feePlan, unsent }) {
  const f = useFormat();
  const { t } = f;
  const change = useFeeChange(units, feePlan.history, unsent);
  const { fees, from, cycleMonths, billedSince, nextChange } = change;
  const firstCycle = f.cycle({ period: from, months: cycleMonths });
  return (
    <>
      <SplitPreview split={fees}>
        <Card gap="sm">
          <Choices
            label={t('recurring.howOften')}
            options={CYCLE_MONTHS.map((value) => ({ value, title: t(`dues.every.${value}`) }))}
            hint={cycleMonths > 1 && t('feePlan.firstCycle', { months: firstCycle })}
            value={cycleMonths}
            onChange={change.setCycleMonths}
          />
          <FeeFields fees={fees} />
        </Card>
        <FixedFeesQuestion fees={fees} />
        <Labelled label={t('feePlan.firstMonth')}>
          <CycleRail plans={change.plans} value={from} onChange={change.setFrom} />
        </Labelled>
        {billedSince.length > 0 && (
          <Notice tone="orange">
            {t('feePlan.billedStays', { months: f.months(billedSince) })}
          </Notice>
        )}
        {nextChange && (
          <Notice>{t('feePlan.untilNext', { month: f.month(nextChange.from) })}</Notice>
        )}
      </SplitPreview>
      <Footer dirty={fees.touched}>
        <SplitProblem split={fees} />
        <TotalBar
          total={fees.total}
          caption={t(`feePlan.each.${cycleMonths}`)}
          title={t('feePlan.saveFrom', { month: f.monthName(from) })}
          disabled={Boolean(fees.problem)}
          onPress={change.save}
        />
      </Footer>
    </>
  );
}
