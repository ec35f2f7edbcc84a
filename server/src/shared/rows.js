import { checkSeen } from './changes.js';
import { found, refuse } from './refusals.js';

/** A row of this building. One of another building is as good as missing. */
export const findRow = async ({ store, building }, table, id) =>
  found(await store[table].findOne({ id, buildingId: building.id }));

export async function findLiveRow(ctx, table, id) {
  const row = await findRow(ctx, table, id);
  return row.voidReason ? refuse('already_voided', { reason: row.voidReason }) : row;
}

/** A live row that is still as the request's author saw it. */
export async function findRowToVoid(ctx, table, id) {
  const row = await findLiveRow(ctx, table, id);
  checkSeen(row, ctx.body);
  return row;
}
