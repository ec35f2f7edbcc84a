import { found, refuse } from './refusals.js';

/** A row of this building. One of another building is as good as missing. */
export const findRow = async ({ store, building }, table, id) =>
  found(await store[table].findOne({ id, buildingId: building.id }));

export async function findLiveRow(ctx, table, id) {
  const row = await findRow(ctx, table, id);
  return row.voidReason ? refuse('already_voided') : row;
}
