import { editOf } from '../../shared/changes.js';
import { addNamedRow, checkNames, namedRows } from '../../shared/named-lists.js';
import { wholeList } from '../../shared/paging.js';
import { findRow } from '../../shared/rows.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';

const withUnits =
  (units) =>
  ({ seq, ...type }) => ({
    ...type,
    unitIds: units.filter(({ typeId }) => typeId === type.id).map(({ id }) => id),
  });

async function giveTypeTo(ctx, typeId, unitIds) {
  const { store, building } = ctx;
  checkUnitIds(await allUnits(ctx, ['id']), { unitIds });
  await store.units.update({ buildingId: building.id, typeId }, { typeId: null });
  await store.units.update({ id: unitIds }, { typeId });
  ctx.touchAll();
}

const findType = async (ctx, id = ctx.params.typeId) =>
  withUnits(await allUnits(ctx))(await findRow(ctx, 'unitTypes', id));

export const listUnitTypes = async (ctx) =>
  wholeList((await namedRows(ctx, 'unitTypes')).map(withUnits(await allUnits(ctx))));

export async function addUnitType(ctx, { unitIds = [], ...fields }) {
  const { id, name } = await addNamedRow(ctx, 'unitTypes', fields);
  await giveTypeTo(ctx, id, unitIds);
  ctx.log('unitType.added', { name });
  return findType(ctx, id);
}

export async function changeUnitType(ctx) {
  const type = await findType(ctx);
  const changes = editOf(type, ctx.body);
  if (!changes) return type;
  const { unitIds = type.unitIds, ...fields } = changes.after;
  await ctx.store.unitTypes.update({ id: type.id }, fields);
  await checkNames(ctx, 'unitTypes');
  await giveTypeTo(ctx, type.id, unitIds);
  ctx.log('unitType.changed', { name: type.name, ...changes });
  return findType(ctx);
}

/** Its units go back to the plain fee. */
export async function removeUnitType(ctx) {
  const { id, name } = await findType(ctx);
  await giveTypeTo(ctx, id, []);
  await ctx.store.unitTypes.remove({ id });
  ctx.log('unitType.removed', { name });
  return {};
}
