import { randomUUID } from 'node:crypto';
import {
  billableUnits,
  choicesOf,
  choicesWith,
  dueDateIn,
  periodOf,
  periodRuns,
  periodsBetween,
  periodsIn,
  previewOf,
  sumOf,
} from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { raiseCharges, sharesFor } from '../charges/service.js';
import { liveCharges, voidCharges } from '../corrections/charges.js';
import { allUnits } from '../units/lookup.js';

export const duesOf = ({ store, building }, period) =>
  store.charges.find(
    { buildingId: building.id, period, kind: 'dues', voidReason: null },
    { fields: ['unitId', 'amount'] },
  );

/** The newest run that billed a whole month and still stands, among these periods or all. */
export const lastRun = ({ store, building }, period = {}) =>
  store.duesRuns.findOne(
    { buildingId: building.id, period, voidReason: null, choices: { isSet: true } },
    { order: ['period', 'seq'], descending: true },
  );

export async function showDuesDraft(ctx) {
  const { period } = ctx.query;
  const [run, billed] = await Promise.all([lastRun(ctx), period ? duesOf(ctx, period) : []]);
  return { choices: run?.choices ?? null, billed: previewOf(billed) };
}

/** Next month repeats what the latest month came to in the end. */
async function enrol(ctx, charges) {
  const run = await lastRun(ctx, charges[0].period);
  if (run)
    await ctx.store.duesRuns.update({ id: run.id }, { choices: choicesWith(run.choices, charges) });
}

export async function billMonth(
  ctx,
  plan,
  { id = randomUUID(), period, dueDate, choices: kept, except = [] },
) {
  const { store, building } = ctx;
  const [units, existing] = await Promise.all([allUnits(ctx), duesOf(ctx, period)]);
  const billed = previewOf([...existing, ...except]);
  const shares = sharesFor(units, plan);
  const missing = shares.filter((share) => !billed[share.unitId]);
  const drafts = missing.map(({ unitId, amount }) => ({ unitId, amount, period, dueDate }));
  const charges = await raiseCharges(ctx, units, { kind: 'dues', sourceId: id }, drafts);

  if (charges.length > 0) {
    // A few units billed ahead of the rest say nothing about how the building is billed.
    const isAdvance =
      period > periodOf(ctx.today) && charges.length * 2 < billableUnits(units).length;
    const choices = kept ?? (existing.length > 0 || isAdvance ? null : choicesOf(units, plan));
    if (!choices) await enrol(ctx, charges);
    await store.duesRuns.insertMany([{ id, buildingId: building.id, period, dueDate, choices }]);
    building.billedRuns = periodRuns([...periodsIn(building.billedRuns), period]);
    ctx.touchAll();
    ctx.log('dues.generated', { period, count: charges.length, amount: sumOf(charges) });
  }
  return {
    created: charges.length,
    skipped: shares.length - missing.length,
    amount: sumOf(charges),
  };
}

export async function generateDues(ctx, plan) {
  const usualDate = (period) => dueDateIn(period, ctx.building.dueDay);
  const { id, period, through = period, dueDate = usualDate(period) } = plan;
  const results = [await billMonth(ctx, plan, { id, period, dueDate })];
  for (const later of periodsBetween(period, through).slice(1)) {
    results.push(await billMonth(ctx, plan, { period: later, dueDate: usualDate(later) }));
  }
  return {
    created: sumOf(results, (r) => r.created),
    skipped: sumOf(results, (r) => r.skipped),
    dueDate,
  };
}

export async function voidDues(ctx) {
  const {
    store,
    building,
    params: { period },
    body: { reason },
  } = ctx;
  const billed = periodsIn(building.billedRuns);
  if (!billed.includes(period)) refuse('already_voided');
  await store.duesRuns.update(
    { buildingId: building.id, period, voidReason: null },
    { voidReason: reason },
  );
  const charges = await voidCharges(ctx, await liveCharges(ctx, { kind: 'dues', period }), reason);
  ctx.touchAll();
  building.billedRuns = periodRuns(billed.filter((other) => other !== period));
  ctx.log('dues.voided', { period, amount: sumOf(charges), reason });
  return { voided: charges.length };
}
