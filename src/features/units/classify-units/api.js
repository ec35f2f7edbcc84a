import { entryKind } from '../../../shared/outbox';
import { addRows, dropRow, inRows, setFields } from '../../../shared/outbox/changes';

const TYPES = { list: 'types' };

/** These units get the type, and any others lose it. */
const withType = (typeId, unitIds) => (answer) => {
  const typeOf = (unit) =>
    unitIds.includes(unit.id) ? typeId : unit.typeId === typeId ? null : unit.typeId;
  return unitIds
    ? { ...answer, items: answer.items.map((unit) => ({ ...unit, typeId: typeOf(unit) })) }
    : answer;
};

const saveNew = entryKind('unitType', {
  title: 'activity.field.typeId',
  shows: ({ body }, at) => ({
    [at.feePlan]: addRows([body], { ...TYPES, last: true }),
    [at.units()]: withType(body.id, body.unitIds),
  }),
  editIn: () => ['UnitType'],
});

const saveEdit = entryKind('unitTypeEdit', {
  title: 'activity.field.typeId',
  shows: ({ body, about }, at) => ({
    [at.feePlan]: inRows({ [about.id]: setFields(body) }, TYPES),
    [at.units()]: withType(about.id, body.unitIds),
  }),
  editIn: ({ about }) => ['UnitType', { typeId: about.id }],
});

const saveRemoval = entryKind('unitTypeRemoval', {
  title: 'feePlan.removeType',
  shows: ({ about }, at) => ({ [at.feePlan]: dropRow(about.id, TYPES) }),
});

const toType = (paths, { id, name }) => ({ path: paths.unitTypes(id), about: { id, name } });

export const addUnitType = (paths, type) =>
  saveNew({ path: paths.unitTypes(), body: type, about: { name: type.name } });

export const changeUnitType = (paths, type, edit, entryId) =>
  saveEdit({ id: entryId, method: 'patch', body: edit, ...toType(paths, type) });

export const removeUnitType = (paths, type) =>
  saveRemoval({ method: 'delete', ...toType(paths, type) });
