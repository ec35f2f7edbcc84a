import {
  addMonths,
  cycleOf,
  dueDateIn,
  firstDuesPeriod,
  monthsBetween,
  nextDuesPeriod,
  periodOf,
  periodsBetween,
  periodsIn,
  sumOf,
} from '@sullam/ledger';
import { attempt, uniqBy } from 'es-toolkit';
import { dueToBill, readMonth, stillToBill } from '../dues/month.js';
import { dueDateOf } from '../dues/runs.js';
import { billingOf, termsOf } from './plans.js';

const MONTHS_LOOKED_BACK = 12;

/** What billing this cycle by the plan would do now. `cause` is the refusal, if it cannot be done. */
async function outlookFor(ctx, billing, period, draftsOf = stillToBill) {
  const month = await readMonth(ctx, cycleOf(billing.plans, period));
  const [refusal, drafts] = attempt(() => draftsOf(billing, month, period));
  const { cycle } = month;
  return {
    period: cycle.period,
    months: cycle.months,
    dueDate: dueDateOf(ctx, month),
    count: drafts?.length ?? 0,
    total: sumOf(drafts ?? []),
    cause: refusal?.code ?? null,
  };
}

/** The cycles of the last year, since billing began, that have no dues. */
async function gapsOf({ store, building, today }, plans) {
  const billed = periodsIn(building.billedRuns);
  const voided = await store.duesRuns.find(
    { buildingId: building.id, voidReason: { isSet: true } },
    { fields: ['period'] },
  );
  const began = [...billed, ...voided.map(({ period }) => period)].sort()[0];
  if (!began) return [];
  const first = [began, firstDuesPeriod(building.openedOn), addMonths(today, -MONTHS_LOOKED_BACK)]
    .sort()
    .pop();
  const cycles = periodsBetween(first, periodOf(today))
    .filter((period) => !billed.includes(period))
    .map((period) => cycleOf(plans, period));
  return uniqBy(cycles, ({ period }) => period).map(({ period, months }) => ({
    period,
    months,
    voided: voided.some((run) => run.period === period),
  }));
}

/** The first cycle, or rest of one, from `from` on in which automatic dues will have anything to do. */
async function nextAutomaticOutlook(ctx, billing, from) {
  const outlook = await outlookFor(ctx, billing, from, dueToBill);
  const { period, months, count, cause } = outlook;
  const isIdle = period < from || (!cause && periodsIn(ctx.building.billedRuns).includes(period));
  if (count === 0 && isIdle) return nextAutomaticOutlook(ctx, billing, addMonths(from, 1));
  const rest = {
    period: from,
    months: months - monthsBetween(period, from),
    dueDate: dueDateIn(from, ctx.building.dueDay),
  };
  return { ...outlook, ...(period < from && rest) };
}

/** The plan from this month, or else the newest, with all that its screen shows. */
export async function showFeePlan(ctx, from) {
  const { building, today } = ctx;
  const billing = await billingOf(ctx);
  const { plans, types } = billing;
  const nextPeriod = nextDuesPeriod({
    ...building,
    billedPeriods: periodsIn(building.billedRuns),
    today,
  });
  const [thisCycle, next, nextAutomatic, gaps] = await Promise.all([
    outlookFor(ctx, billing, periodOf(today)),
    outlookFor(ctx, billing, nextPeriod),
    building.autoDuesFrom && plans[0]
      ? nextAutomaticOutlook(ctx, billing, [building.autoDuesFrom, plans[0].from].sort().pop())
      : null,
    gapsOf(ctx, plans),
  ]);
  const plan = plans.findLast((one) => !from || one.from === from) ?? {
    id: null,
    from: null,
    ...termsOf({}),
  };
  return {
    ...plan,
    automatic: Boolean(building.autoDuesFrom),
    history: plans,
    types,
    thisCycle,
    next,
    nextAutomatic,
    gaps,
  };
}
