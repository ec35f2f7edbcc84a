import { editOf } from '../../shared/changes.js';
import { addNamedRow, checkNames, namedRows } from '../../shared/named-lists.js';
import { wholeList } from '../../shared/paging.js';
import { findRow } from '../../shared/rows.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';

export const listUnitGroups = async (ctx) => wholeList(await namedRows(ctx, 'unitGroups'));

export async function addUnitGroup(ctx) {
  checkUnitIds(await allUnits(ctx, ['id']), ctx.body);
  ctx.log('unitGroup.added', { name: ctx.body.name });
  return addNamedRow(ctx, 'unitGroups', ctx.body);
}

const changeItsRules = ({ store, building }, { id }, patch) =>
  store.recurringCharges.update({ buildingId: building.id, groupId: id }, patch);

/** The recurring charges that are split over the group follow it. */
export async function changeUnitGroup(ctx) {
  const group = await findRow(ctx, 'unitGroups', ctx.params.groupId);
  checkUnitIds(await allUnits(ctx, ['id']), ctx.body);
  const changes = editOf(group, ctx.body);
  if (!changes) return group;
  await ctx.store.unitGroups.update({ id: group.id }, changes.after);
  await checkNames(ctx, 'unitGroups');
  await changeItsRules(ctx, group, { unitIds: changes.after.unitIds });
  ctx.touchAll();
  ctx.log('unitGroup.changed', { name: group.name, ...changes });
  return { ...group, ...changes.after };
}

/** Its recurring charges keep their units. */
export async function removeUnitGroup(ctx) {
  const group = await findRow(ctx, 'unitGroups', ctx.params.groupId);
  await changeItsRules(ctx, group, { groupId: null });
  await ctx.store.unitGroups.remove({ id: group.id });
  ctx.log('unitGroup.removed', { name: group.name });
  return {};
}
