import { periodOf } from '@sullam/ledger';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { useFeePlan } from '../../../entities/fee-plan/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Button, Line, Money, RowsCard, Sheet, WaitingChip, confirm } from '../../../shared/ui';
import { cancelFeeChange } from './api';

/** Every plan, the newest first. One that has not begun can be cancelled. */
export function HistorySheet({ onClose }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const thisMonth = periodOf(useToday());
  const { history } = useFeePlan().data;
  const mayCancel = useViewer().can('keepBooks') && history.length > 1;

  async function cancel(plan) {
    const title = t('feePlan.cancel');
    if (await confirm({ title, message: t('feePlan.cancelMessage'), action: title, danger: true }))
      await cancelFeeChange(paths, plan);
  }
  function line(plan) {
    const isAhead = plan.from > thisMonth;
    const count = Object.keys(plan.fixedFees).length;
    const button = mayCancel && isAhead && (
      <Button writes look="plain" title={t('feePlan.cancel')} onPress={() => cancel(plan)} />
    );
    return (
      <Line
        key={plan.id}
        icon={isAhead ? 'calendar-clock-outline' : 'calendar-check-outline'}
        tone={isAhead ? 'orange' : 'blue'}
        title={t('feePlan.from', { month: f.date(`${plan.from}-01`, 'LLLL y') })}
        caption={f.facts(
          t(`dues.every.${plan.cycleMonths}`),
          t(`split.mode.${plan.splitMode ?? 'fixed'}`),
          count > 0 && t('feePlan.fixedCount', { number: count }),
        )}
        below={plan.waiting ? <WaitingChip /> : button}
        end={<Money bare value={plan.amountPerUnit ?? plan.total} />}
      />
    );
  }
  return (
    <Sheet title={t('feePlan.history')} onClose={onClose}>
      <RowsCard>{history.map(line).reverse()}</RowsCard>
    </Sheet>
  );
}
