import { entryKind } from '../../../shared/outbox';
import { inRows, setFields } from '../../../shared/outbox/changes';

const unitIdOf = ({ path }) => path.split('/').at(-1);

const saveEdit = entryKind('unit', {
  title: 'outbox.kind.unit',
  shows(entry, at) {
    const changed = { [unitIdOf(entry)]: setFields(entry.body) };
    return {
      [entry.path]: setFields(entry.body),
      [at.units()]: inRows(changed),
      [at.dashboard]: inRows(changed, { list: 'myUnits' }),
    };
  },
  editIn: (entry) => ['EditUnit', { unitId: unitIdOf(entry) }],
});

export const changeUnit = (paths, unit, edit, entryId) =>
  saveEdit({
    id: entryId,
    method: 'patch',
    path: paths.units(unit.id),
    body: edit,
    about: { label: unit.label },
  });
