import { sortBy } from 'es-toolkit';
import { entryKind } from '../../../shared/outbox';

function inOrder(unitIds, list, key) {
  const places = new Map(unitIds.map((id, place) => [id, place]));
  const placeOf = (row) => places.get(row[key]) ?? places.size;
  return (answer) => ({ ...answer, [list]: answer[list] && sortBy(answer[list], [placeOf]) });
}

const saveOrder = entryKind('unitOrder', {
  title: 'unitOrder.title',
  shows: ({ body: { unitIds } }, at) => ({
    [at.units()]: inOrder(unitIds, 'items', 'id'),
    [at.notebook()]: inOrder(unitIds, 'rows', 'unitId'),
  }),
});

const idsOf = (units) => units.map(({ id }) => id);

export const reorderUnits = (paths, before, after) =>
  saveOrder({
    method: 'put',
    path: paths.units('order'),
    body: { unitIds: idsOf(after), seen: { version: idsOf(before) } },
  });
