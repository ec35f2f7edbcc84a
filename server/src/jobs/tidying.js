import { DAY_MS } from '@sullam/ledger';

const CLOSED_BUILDING_DAYS = 30;
const LOOSE_UPLOAD_DAYS = 7;
const NOTIFICATION_DAYS = 400;

export async function tidyingJob({ store, files, clock }) {
  const olderThan = (days) => ({ lt: new Date(clock.now() - days * DAY_MS) });
  // A day late, so that the count of wrong codes outlives the code and its lock.
  await store.signInCodes.remove({ expiresAt: olderThan(1) });
  await store.sessions.remove({ expiresAt: olderThan(0) });
  await store.rateLimits.remove({ resetsAt: olderThan(0) });
  await store.notifications.remove({ createdAt: olderThan(NOTIFICATION_DAYS) });
  // This leaves the building's files unattached, for the next step to delete.
  await store.buildings.remove({ closedAt: olderThan(CLOSED_BUILDING_DAYS) });

  const loose = { buildingId: null, createdAt: olderThan(LOOSE_UPLOAD_DAYS) };
  for (const { id, remoteId } of await store.files.find(loose)) {
    await store.transaction(async (locked) => {
      if (!(await locked.files.lock({ id, ...loose }))) return;
      await files.remove(remoteId);
      await locked.files.remove({ id });
    });
  }
}
