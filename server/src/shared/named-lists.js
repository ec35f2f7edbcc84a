import { randomUUID } from 'node:crypto';
import { LIMITS, labelKey } from '@sullam/ledger';
import { refuse } from './refusals.js';

// Short lists in which each row has a name of its own.

export const namedRows = ({ store, building }, table) =>
  store[table].find({ buildingId: building.id }, { order: ['seq'] });

/** A `list` is within its limit, and no two of its names, or of the `reserved` ones, are alike. */
export function checkList(list, rows, reserved = []) {
  const names = [...reserved, ...rows.map(({ name }) => name)].map(labelKey);
  if (rows.length > LIMITS[list]) refuse('list_full');
  if (new Set(names).size < names.length) refuse('name_taken', { field: 'name' });
}

export const checkNames = async (ctx, table) => checkList(table, await namedRows(ctx, table));

export async function addNamedRow(ctx, table, { id = randomUUID(), ...fields }) {
  const row = await ctx.store[table].insert({ id, ...fields, buildingId: ctx.building.id });
  await checkNames(ctx, table);
  return row;
}
