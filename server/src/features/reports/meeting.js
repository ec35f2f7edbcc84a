import { sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { closingOn } from './closing.js';
import { repairsOn } from './repairs.js';
import { daysOf } from './service.js';

/** The repairs that had an instalment due, a payment or an expense on these days. */
async function activeRepairIds({ store, building }, days) {
  const live = { buildingId: building.id, voidReason: null };
  const filed = { ...live, date: days, collectionId: { isSet: true } };
  const sums = await Promise.all([
    store.charges.sums({ ...live, kind: 'collection', dueDate: days }, { by: ['sourceId'] }),
    store.expenses.sums(filed, { by: ['collectionId'] }),
    store.payments.sums({ ...filed, forRepairs: { isSet: true } }, { by: ['collectionId'] }),
  ]);
  return sums.flat().map(({ sourceId, collectionId }) => sourceId ?? collectionId);
}

function yearOfUnit({ id, label, ownerName, balance }, effects = []) {
  const effectOf = (...types) =>
    sumOf(effects, ({ type, effect }) => (types.includes(type) ? effect : 0));
  const [billed, paid] = [0 - effectOf('charge', 'waiver'), effectOf('payment', 'refund')];
  return { unitId: id, label, ownerName, opening: balance + billed - paid, billed, paid, balance };
}

/** What the annual meeting is told beyond the year's report. */
export async function showMeeting(ctx) {
  const { store, building, params } = ctx;
  const { from, asOf } = daysOf(ctx, params.year);
  const date = { gte: from, lte: asOf };
  const [{ units }, effects, id] = await Promise.all([
    closingOn(ctx, asOf),
    store.unitEffects.sums(
      { buildingId: building.id, date, voidReason: null },
      { by: ['unitId', 'type'], of: ['effect'] },
    ),
    activeRepairIds(ctx, date),
  ]);
  const effectsOn = groupBy(effects, ({ unitId }) => unitId);
  return {
    year: params.year,
    asOf,
    units: units
      .filter((unit) => !unit.archived || unit.balance !== 0 || effectsOn[unit.id])
      .map((unit) => yearOfUnit(unit, effectsOn[unit.id])),
    repairs: await repairsOn(ctx, { id }, asOf),
  };
}
