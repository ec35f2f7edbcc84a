import { randomUUID } from 'node:crypto';
import {
  choicesOf,
  dueDateIn,
  periodRuns,
  periodsBetween,
  periodsIn,
  previewOf,
  sumOf,
} from '@sullam/ledger';
import { raiseCharges, sharesFor } from '../charges/service.js';
import { allUnits } from '../units/lookup.js';

const FOR_BILLING = ['id', 'areaM2', 'shares', 'archived', 'account'];

const duesOf = ({ store, building }, period) =>
  store.charges.find(
    { buildingId: building.id, period, kind: 'dues', voidReason: null },
    { fields: ['unitId', 'amount'] },
  );

/** The newest run that billed a whole month and still stands. */
export const lastRun = ({ store, building }) =>
  store.duesRuns.findOne(
    { buildingId: building.id, voidReason: null, choices: { isSet: true } },
    { order: ['period', 'seq'], descending: true },
  );

export async function showDuesDraft(ctx) {
  const { period } = ctx.query;
  const [run, billed] = await Promise.all([lastRun(ctx), period ? duesOf(ctx, period) : []]);
  return { choices: run?.choices ?? null, billed: previewOf(billed) };
}

async function billMonth(ctx, plan, { id = randomUUID(), period, dueDate }) {
  const { store, building } = ctx;
  const [units, existing] = await Promise.all([allUnits(ctx, FOR_BILLING), duesOf(ctx, period)]);
  const billed = previewOf(existing);
  const shares = sharesFor(units, plan);
  const missing = shares.filter((share) => !billed[share.unitId]);
  const drafts = missing.map(({ unitId, amount }) => ({ unitId, amount, period, dueDate }));
  const charges = await raiseCharges(ctx, units, { kind: 'dues', sourceId: id }, drafts);

  if (charges.length > 0) {
    const choices = existing.length === 0 ? choicesOf(units, plan) : null;
    await store.duesRuns.insertMany([{ id, buildingId: building.id, period, dueDate, choices }]);
    building.billedRuns = periodRuns([...periodsIn(building.billedRuns), period]);
    ctx.log('dues.generated', { period, count: charges.length, amount: sumOf(charges) });
  }
  return { created: charges.length, skipped: shares.length - missing.length };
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
