import { randomUUID } from 'node:crypto';
import { LIMITS, labelKey } from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';

// Unit types and unit groups: short lists in which each row has a name of its own.

export const namedRows = ({ store, building }, table) =>
  store[table].find({ buildingId: building.id }, { order: ['seq'] });

export async function checkNames(ctx, table) {
  const names = (await namedRows(ctx, table)).map(({ name }) => labelKey(name));
  if (names.length > LIMITS[table]) refuse('list_full');
  if (new Set(names).size < names.length) refuse('name_taken', { field: 'name' });
}

export async function addNamedRow(ctx, table, { id = randomUUID(), ...fields }) {
  const row = await ctx.store[table].insert({ id, ...fields, buildingId: ctx.building.id });
  await checkNames(ctx, table);
  return row;
}
