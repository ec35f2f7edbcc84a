import { save } from '../../../shared/outbox';

export const changeUnit = (paths, unit, changes, entryId) =>
  save({
    id: entryId,
    kind: 'unit',
    method: 'patch',
    path: paths.units(unit.id),
    body: changes,
    about: { label: unit.label },
    edit: ['EditUnit', { unitId: unit.id }],
  });
