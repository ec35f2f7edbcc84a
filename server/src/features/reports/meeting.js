import { isListed, sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { closingOn } from './closing.js';
import { repairsOn } from './repairs.js';
import { daysOf } from './service.js';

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
  const [{ units }, effects, repairs] = await Promise.all([
    closingOn(ctx, asOf),
    store.unitEffects.sums(
      { buildingId: building.id, date, voidReason: null },
      { by: ['unitId', 'type'], of: ['effect'] },
    ),
    repairsOn(ctx, {}, asOf),
  ]);
  const effectsOn = groupBy(effects, ({ unitId }) => unitId);
  return {
    year: params.year,
    asOf,
    units: units
      .filter((unit) => isListed(unit) || effectsOn[unit.id])
      .map((unit) => yearOfUnit(unit, effectsOn[unit.id])),
    repairs: repairs.filter(({ activeOn }) => activeOn && activeOn >= from),
  };
}
