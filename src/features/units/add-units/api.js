import { saveNewUnits } from '../../../entities/unit/new-units';

export const addUnits = (paths, id, batch) =>
  saveNewUnits({
    id,
    path: paths.units('batch'),
    body: batch,
    creates: batch.units.map((unit) => unit.id),
    about: { count: batch.units.length + batch.changes.length },
  });
