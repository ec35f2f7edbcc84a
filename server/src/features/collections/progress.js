import { netOf, sumOf, unpaidOf } from '@sullam/ledger';
import { findRow } from '../../shared/rows.js';
import { inUnitOrder } from '../units/lookup.js';
import { instalmentsIn } from './service.js';

export async function showCollection(ctx) {
  const collection = await findRow(ctx, 'collections', ctx.params.collectionId);
  const shares = await ctx.store.charges.sums(
    { ...instalmentsIn(collection), buildingId: ctx.building.id, voidReason: null },
    { by: ['unitId'], of: ['amount', 'waived', 'covered'] },
  );
  const unpaid = shares
    .filter(unpaidOf)
    .map((share) => ({ unitId: share.unitId, amount: unpaidOf(share) }));
  return {
    ...collection,
    expected: sumOf(shares, netOf),
    collected: sumOf(shares, ({ covered }) => covered),
    unpaid: await inUnitOrder(ctx, unpaid),
  };
}
