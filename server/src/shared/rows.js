import { found, refuse } from './refusals.js';

/** A row of this building. One of another building is as good as missing. */
export const findRow = async ({ store, building }, table, id) =>
  found(await store[table].findOne({ id, buildingId: building.id }));

export async function findLiveRow(ctx, table, id) {
  const row = await findRow(ctx, table, id);
  return row.voidReason ? refuse('already_voided') : row;
}

/** Voids a row, once, for the reason in the request, and gives it. */
export async function voidRow(ctx, table, id) {
  const row = await findLiveRow(ctx, table, id);
  const patch = { voidReason: ctx.body.reason };
  await ctx.store[table].update({ id }, patch);
  return { ...row, ...patch };
}
