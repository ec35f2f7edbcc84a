import { addMonths, dueDateIn, periodOf, periodsBetween, overlookedUnits } from '@sullam/ledger';
import { refusalIn, refuse } from '../../shared/refusals.js';
import { presentBuilding } from '../buildings/present.js';
import { allUnits } from '../units/lookup.js';
import { billMonth, lastRun } from './service.js';

const NAMED_AT_MOST = 5;

async function setNextMonth({ store, building }, autoDuesFrom) {
  building.autoDuesFrom = autoDuesFrom;
  await store.buildings.update({ id: building.id }, { autoDuesFrom });
}

const choicesToRepeat = async (ctx, period) =>
  (await lastRun(ctx, { lte: period }))?.choices ?? refuse('no_dues_to_repeat');

async function repeatIn(ctx, period) {
  const { store, building } = ctx;
  const runs = await store.duesRuns.find({ buildingId: building.id, period });
  // A month that an admin has billed in full, or voided, is theirs.
  if (runs.some((run) => run.choices || run.voidReason)) return;
  const choices = await choicesToRepeat(ctx, period);
  const units = await allUnits(ctx, ['id', 'label', 'areaM2', 'shares', 'archived']);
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
    details: { period, amount, leftOut: leftOut.slice(0, NAMED_AT_MOST), count: leftOut.length },
  });
}

/** Bills each month that has come. If the last run can no longer be repeated, it switches off. */
export async function billAutoDues(ctx) {
  const { autoDuesFrom } = ctx.building;
  const thisMonth = periodOf(ctx.today);
  if (!autoDuesFrom || autoDuesFrom > thisMonth) return;
  const cause = await refusalIn(async () => {
    for (const period of periodsBetween(autoDuesFrom, thisMonth)) await repeatIn(ctx, period);
  });
  await setNextMonth(ctx, cause ? null : addMonths(thisMonth, 1));
  if (!cause) return;
  ctx.log('autoDues.off');
  ctx.notify('auto_dues_stopped', { details: { cause } });
}

export async function switchAutoDues(ctx) {
  const { enabled } = ctx.body;
  if (enabled !== Boolean(ctx.building.autoDuesFrom)) {
    // It starts next month: flipping a switch never bills anyone on the spot.
    const from = enabled ? addMonths(ctx.today, 1) : null;
    if (enabled) await choicesToRepeat(ctx, from);
    await setNextMonth(ctx, from);
    ctx.log(enabled ? 'autoDues.on' : 'autoDues.off');
  }
  return presentBuilding(ctx);
}
