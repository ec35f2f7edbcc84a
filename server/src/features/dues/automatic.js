import { addMonths, dueDateIn, periodOf, periodsBetween, overlookedUnits } from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { refusalIn } from '../../shared/write.js';
import { presentBuilding } from '../buildings/present.js';
import { allUnits } from '../units/lookup.js';
import { billMonth, lastRun } from './service.js';

const NAMED_AT_MOST = 5;

const choicesToRepeat = async (ctx, period) =>
  (await lastRun(ctx, { lte: period }))?.choices ?? refuse('no_dues_to_repeat');

async function repeatIn(ctx, period) {
  const { store, building } = ctx;
  const runs = await store.duesRuns.find({ buildingId: building.id, period });
  // A month that an admin has billed in full, or voided, is theirs.
  if (runs.some((run) => run.choices || run.voidReason)) return;
  const choices = await choicesToRepeat(ctx, period);
  const units = await allUnits(ctx);
  const except = await store.charges.find({
    unitId: runs.length > 0 ? choices.unitIds : [],
    period,
    kind: 'dues',
  });
  const { amount } = await billMonth(ctx, choices, {
    period,
    dueDate: dueDateIn(period, building.dueDay),
    choices,
    except,
  });
  const leftOut = overlookedUnits(units, choices).map(({ label }) => label);
  ctx.notify('auto_dues_billed', {
    to: 'keepBooks',
    details: { period, amount, leftOut: leftOut.slice(0, NAMED_AT_MOST), count: leftOut.length },
  });
}

/** Bills each month that has come. If the last run can no longer be repeated, it switches off. */
export async function billAutoDues(ctx) {
  const { autoDuesFrom } = ctx.building;
  const thisMonth = periodOf(ctx.today);
  if (!autoDuesFrom || autoDuesFrom > thisMonth) return;
  let cause = null;
  for (const period of periodsBetween(autoDuesFrom, thisMonth))
    cause ??= await refusalIn(ctx, () => repeatIn(ctx, period));
  ctx.change({ autoDuesFrom: cause ? null : addMonths(thisMonth, 1) });
  if (!cause) return;
  ctx.log('autoDues.off');
  ctx.notify('auto_dues_stopped', { to: 'keepBooks', details: { cause } });
}

export async function switchAutoDues(ctx) {
  const { enabled } = ctx.body;
  if (enabled !== Boolean(ctx.building.autoDuesFrom)) {
    // It starts next month: flipping a switch never bills anyone on the spot.
    const from = enabled ? addMonths(ctx.today, 1) : null;
    if (enabled) await choicesToRepeat(ctx, from);
    ctx.change({ autoDuesFrom: from });
    ctx.log(enabled ? 'autoDues.on' : 'autoDues.off');
  }
  return presentBuilding(ctx);
}
