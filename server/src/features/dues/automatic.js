import {
  addMonths,
  billableUnits,
  cycleOf,
  feesUnder,
  openDayFrom,
  periodOf,
  periodsBetween,
  sumOf,
} from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { refusalIn } from '../../shared/write.js';
import { presentBuilding } from '../buildings/present.js';
import { billingOf } from '../fee-plan/plans.js';
import { dueToBill, readMonth } from './month.js';
import { dueDateOf, saveRun } from './runs.js';

const NAMED_AT_MOST = 5;

async function billWhatBegins(ctx, period) {
  const billing = await billingOf(ctx);
  const cycle = cycleOf(billing.plans, period);
  const month = await readMonth(ctx, cycle);
  const drafts = dueToBill(billing, month, period);
  if (drafts.length === 0) return;
  const dueDate = openDayFrom(ctx.building, dueDateOf(ctx, month));
  await saveRun(ctx, billing.units, month, { drafts, dueDate });

  const billed = new Set([...month.charges, ...drafts].map(({ unitId }) => unitId));
  const leftOut = billableUnits(billing.units)
    .filter(({ id, factor }) => factor > 0 && !billed.has(id))
    .map(({ label }) => label);
  ctx.notify('auto_dues_billed', {
    to: 'keepBooks',
    details: {
      period: cycle.period,
      months: cycle.months,
      amount: sumOf(drafts),
      leftOut: leftOut.slice(0, NAMED_AT_MOST),
      count: leftOut.length,
    },
  });
}

/** Bills each cycle that has begun. If the plan can no longer be billed, it switches off. */
export async function billAutoDues(ctx) {
  const { autoDuesFrom } = ctx.building;
  const thisMonth = periodOf(ctx.today);
  if (!autoDuesFrom || autoDuesFrom > thisMonth) return;
  let cause = null;
  for (const period of periodsBetween(autoDuesFrom, thisMonth))
    cause ??= await refusalIn(ctx, () => billWhatBegins(ctx, period));
  ctx.change({ autoDuesFrom: cause ? null : addMonths(thisMonth, 1) });
  if (!cause) return;
  ctx.log('autoDues.off');
  ctx.notify('auto_dues_stopped', { to: 'keepBooks', details: { cause } });
}

export async function setAutoDues(ctx, enabled) {
  if (enabled === Boolean(ctx.building.autoDuesFrom)) return;
  // It starts next month: flipping a switch never bills anyone on the spot.
  const from = enabled ? addMonths(ctx.today, 1) : null;
  if (enabled) {
    const { plans, units } = await billingOf(ctx);
    feesUnder(units, cycleOf(plans, from).plan ?? plans[0] ?? refuse('no_dues_to_repeat'));
  }
  ctx.change({ autoDuesFrom: from });
  ctx.log(enabled ? 'autoDues.on' : 'autoDues.off');
}

export async function switchAutoDues(ctx) {
  await setAutoDues(ctx, ctx.body.enabled);
  return presentBuilding(ctx);
}
