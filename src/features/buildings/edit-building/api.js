import { paths, pathsIn } from '../../../shared/api/paths';
import { entryKind } from '../../../shared/outbox';
import { inRows, setFields } from '../../../shared/outbox/changes';

const saveEdit = entryKind('building', {
  title: 'outbox.kind.building',
  shows: ({ path, body, building }) => ({
    [path]: setFields(body),
    [paths.buildings]: inRows({ [building.id]: setFields(body) }),
  }),
  editIn: () => ['BuildingDetails'],
  allowed: ({ can }) => can('manageBuilding'),
});

export const changeBuilding = (building, edit, entryId) =>
  saveEdit({ id: entryId, method: 'patch', path: pathsIn(building).building, body: edit });
