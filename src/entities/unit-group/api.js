import { entryKind } from '../../shared/outbox';
import { addRows, dropRow, inRows, setFields } from '../../shared/outbox/changes';

const title = 'feePlan.group';

const saveNew = entryKind('unitGroup', {
  title,
  shows: ({ body }, at) => ({ [at.unitGroups()]: addRows([body], { last: true }) }),
  editIn: () => ['UnitGroup'],
});

const saveEdit = entryKind('unitGroupEdit', {
  title,
  shows: ({ body, about }, at) => ({ [at.unitGroups()]: inRows({ [about.id]: setFields(body) }) }),
  editIn: ({ about }) => ['UnitGroup', { groupId: about.id }],
});

const saveRemoval = entryKind('unitGroupRemoval', {
  title: 'feePlan.removeGroup',
  shows: ({ about }, at) => ({ [at.unitGroups()]: dropRow(about.id) }),
});

const toGroup = (paths, { id, name }) => ({ path: paths.unitGroups(id), about: { id, name } });

export const addUnitGroup = (paths, group) =>
  saveNew({ path: paths.unitGroups(), body: group, about: { name: group.name } });

export const changeUnitGroup = (paths, group, edit, entryId) =>
  saveEdit({ id: entryId, method: 'patch', body: edit, ...toGroup(paths, group) });

export const removeUnitGroup = (paths, group) =>
  saveRemoval({ method: 'delete', ...toGroup(paths, group) });
