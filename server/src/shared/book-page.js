import { spanOf, sumOf } from '@sullam/ledger';
import { given } from './changes.js';
import { NEWEST_FIRST, pageOf } from './paging.js';

/** A page of expenses or of other income, with the `total` of all live rows that match. */
export async function bookPage(
  { store, building, viewer, query },
  table,
  { filters = {}, fields },
) {
  if (!viewer.can('seeExpenses')) return { items: [], next: null, total: null };
  const [gte, lte] = query.period ? spanOf(query.period) : [];
  const all = { buildingId: building.id, date: { gte, lte }, ...given(filters) };
  const live = { ...all, voidReason: null };
  const find = (options) =>
    store[table].find(query.withVoided ? all : live, { ...options, fields: ['seq', ...fields] });
  const page = await pageOf(find, NEWEST_FIRST, query);
  const isWhole = !page.next && !query.after;
  const counted = isWhole
    ? page.items.filter((row) => !row.voidReason)
    : await store[table].sums(live);
  return { ...page, total: sumOf(counted) };
}
