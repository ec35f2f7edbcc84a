import { save } from '../../../shared/outbox';

export const addUnits = (paths, id, batch) =>
  save({
    id,
    kind: 'units',
    path: paths.units('batch'),
    body: batch,
    creates: batch.units.map((unit) => unit.id),
    about: { count: batch.units.length + batch.changes.length },
    edit: ['AddUnits'],
  });
