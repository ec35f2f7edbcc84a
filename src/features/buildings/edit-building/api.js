import { pathsIn } from '../../../shared/api/paths';
import { save } from '../../../shared/outbox';

export const changeBuilding = (building, changes, entryId) =>
  save({
    id: entryId,
    kind: 'building',
    method: 'patch',
    path: pathsIn(building).building,
    body: changes,
    edit: ['BuildingDetails'],
  });
