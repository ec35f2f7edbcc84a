import { save } from '../../../shared/outbox';

export const addUnits = (paths, id, units) =>
  save({
    id,
    kind: 'units',
    path: paths.units('batch'),
    body: { units },
    creates: units.map((unit) => unit.id),
    about: { count: units.length },
    edit: ['AddUnits'],
  });
