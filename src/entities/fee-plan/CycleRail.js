import { cycleAway, cycleOf, lastMonthOf } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { MonthRail } from '../../shared/ui';
import { useBilling } from '../building/hooks';

/** Picks one of the cycles of these `plans`, by its first month. */
export function CycleRail({ plans, ...props }) {
  const f = useFormat();
  const { billed } = useBilling();
  function noteOf(period) {
    const last = lastMonthOf(cycleOf(plans, period));
    const state = billed.includes(period) ? f.t('dues.billed') : f.digits(period.slice(0, 4));
    return last > period ? `${f.t('dues.until', { month: f.shortMonth(last) })}\n${state}` : state;
  }
  const shift = (period, steps) => cycleAway(plans, period, steps);
  return <MonthRail shift={shift} noteOf={noteOf} {...props} />;
}
