import { compact, keyBy, uniq } from 'es-toolkit';
import { LATEST_FIRST, mapPage, pageOf } from '../../shared/paging.js';

export async function listActivity({ store, building, query }) {
  const fields = ['seq', 'actorId', 'at', 'action', 'reason', 'details'];
  const page = await pageOf(
    (options) => store.activity.find({ buildingId: building.id }, { ...options, fields }),
    LATEST_FIRST,
    query,
  );
  // Names are looked up, never logged, so that deleting an account takes them out of the log too.
  const userIds = uniq(compact(page.items.flatMap((row) => [row.actorId, row.details.userId])));
  const users = keyBy(
    await store.users.find({ id: userIds }, { fields: ['id', 'displayName'] }),
    ({ id }) => id,
  );
  const nameOf = (id) => users[id]?.displayName ?? null;
  return mapPage(page, (row) => ({
    ...row,
    actorName: nameOf(row.actorId),
    memberName: nameOf(row.details.userId),
  }));
}
