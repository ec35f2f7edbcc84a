import { rolesThatCan, totalsOf } from '@sullam/ledger';
import { wholeList } from '../../shared/paging.js';

/** The totals of each building whose books the caller reads. One at a time, to bound memory. */
export async function listPortfolio({ store, user }) {
  const kept = await store.memberships.find(
    { userId: user.id, role: rolesThatCan('readBooks') },
    { order: ['buildingId'] },
  );
  const items = [];
  for (const { buildingId } of kept) {
    const units = await store.units.find({ buildingId }, { fields: ['standing'] });
    items.push({ id: buildingId, ...totalsOf(units.map(({ standing }) => standing)) });
  }
  return wholeList(items);
}
