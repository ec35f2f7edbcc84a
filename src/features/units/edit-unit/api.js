import { save } from '../../../shared/outbox';

export const changeUnit = (paths, unit, changes) =>
  save({
    kind: 'unit',
    method: 'patch',
    path: paths.units(unit.id),
    body: changes,
    about: { label: unit.label },
  });
