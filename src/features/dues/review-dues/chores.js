import { useBilling, useBuilding } from '../../../entities/building/hooks';
import { useFeePlan } from '../../../entities/fee-plan/hooks';
import { useFormat } from '../../../shared/i18n';

/** The way to the next dues. They are a chore once their month `hasBegun`, and until then a shortcut. */
export function useNextDues() {
  const f = useFormat();
  const { next, thisCycle } = useBilling();
  const { autoDuesFrom } = useBuilding();
  const hasBegun = next.period <= thisCycle.period;
  return {
    hasBegun,
    line: {
      writes: true,
      icon: 'calendar-plus',
      title: f.t('dues.ofMonth', { month: next.months > 1 ? f.cycle(next) : f.cycleName(next) }),
      caption: f.t(autoDuesFrom && !hasBegun ? 'dues.automatic' : 'home.readyToGenerate'),
    },
  };
}

/** Dues that would otherwise be forgotten: an earlier cycle that was voided, and units missing from this one. */
export function useUnbilledChores() {
  const f = useFormat();
  const { billed, waiting } = useBilling();
  const { gaps = [], thisCycle = {} } = useFeePlan().data ?? {};
  const { period, count } = thisCycle;
  const voided = gaps.filter(
    (gap) => gap.voided && gap.period < period && !waiting.includes(gap.period),
  );
  const missed = { writes: true, icon: 'calendar-alert', tone: 'orange' };
  return [
    voided.length > 0 && {
      ...missed,
      title: f.t('dues.generateAgain'),
      caption: f.t('dues.wasVoided', { month: f.list(voided.map(f.cycle)) }),
      opens: ['Dues', { period: voided[0].period, again: true }],
    },
    count > 0 &&
      billed.includes(period) &&
      !waiting.includes(period) && {
        ...missed,
        title: f.t('dues.billThem'),
        caption: f.t('dues.unitsNotBilled', { count, month: f.cycle(thisCycle) }),
        opens: ['Dues', { period }],
      },
  ];
}
