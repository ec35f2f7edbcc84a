import { finalBalanceOf, monthsAfter, netOf, openCharges, sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { findRow } from '../../shared/rows.js';
import { allUnits } from '../units/lookup.js';

export async function showCollection(ctx) {
  const { store, building } = ctx;
  const collection = await findRow(ctx, 'collections', ctx.params.collectionId);
  const lastDue = monthsAfter(collection.dueDate, collection.instalments - 1);
  const live = { buildingId: building.id, voidReason: null };
  const [units, during, later] = await Promise.all([
    allUnits(ctx, ['id', 'account']),
    store.charges.find(
      { ...live, dueDate: { gte: collection.dueDate, lte: lastDue } },
      { order: ['dueDate', 'seq'], fields: ['unitId', 'sourceId', 'amount', 'waived'] },
    ),
    store.charges.sums(
      { ...live, dueDate: { gt: lastDue } },
      { by: ['unitId'], of: ['amount', 'waived'] },
    ),
  ]);
  const isOwn = ({ sourceId }) => sourceId === collection.id;
  const byUnit = groupBy([...during, ...later], ({ unitId }) => unitId);

  const unpaid = units.flatMap(({ id, account }) => {
    const charges = byUnit[id] ?? [];
    // Oldest charges are paid first, so the final balance tells what was left for these.
    const openingBalance = finalBalanceOf(account) + sumOf(charges, netOf);
    const open = openCharges({ openingBalance, paid: 0, refunded: 0, charges }).filter(isOwn);
    return open.length > 0 ? [{ unitId: id, amount: sumOf(open, ({ left }) => left) }] : [];
  });
  const expected = sumOf(during.filter(isOwn), netOf);
  return { ...collection, expected, collected: expected - sumOf(unpaid), unpaid };
}
