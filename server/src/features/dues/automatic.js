import {
  addMonths,
  dueDateIn,
  periodOf,
  periodsBetween,
  splitAmong,
  sumOf,
  undecidedUnits,
} from '@sullam/ledger';
import { refusalIn, refuse } from '../../shared/refusals.js';
import { presentBuilding } from '../buildings/present.js';
import { allUnits } from '../units/lookup.js';
import { billMonth, lastRun } from './service.js';

const NAMED_AT_MOST = 5;

async function setNextMonth({ store, building }, autoDuesFrom) {
  building.autoDuesFrom = autoDuesFrom;
  await store.buildings.update({ id: building.id }, { autoDuesFrom });
}

const choicesToRepeat = async (ctx) => (await lastRun(ctx))?.choices ?? refuse('no_dues_to_repeat');

async function repeatIn(ctx, period) {
  const { store, building } = ctx;
  // Any run counts, so that a month which an admin voided is never billed again by the job.
  if (await store.duesRuns.findOne({ buildingId: building.id, period }, { fields: ['id'] })) return;
  const choices = await choicesToRepeat(ctx);
  const units = await allUnits(ctx, ['id', 'label', 'areaM2', 'shares', 'archived']);
  await billMonth(ctx, choices, { period, dueDate: dueDateIn(period, building.dueDay), choices });
  const leftOut = undecidedUnits(units, choices).map(({ label }) => label);
  const amount = sumOf(splitAmong(units, choices));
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
    if (enabled) await choicesToRepeat(ctx);
    // It starts next month: flipping a switch never bills anyone on the spot.
    await setNextMonth(ctx, enabled ? addMonths(periodOf(ctx.today), 1) : null);
    ctx.log(enabled ? 'autoDues.on' : 'autoDues.off');
  }
  return presentBuilding(ctx);
}
