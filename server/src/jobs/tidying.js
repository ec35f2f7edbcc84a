import { DAY_MS, LIMITS } from '@sullam/ledger';
import { chunk } from 'es-toolkit';
import { passOver } from './each-building.js';

const LOOSE_UPLOAD_DAYS = 7;
const MESSAGE_DAYS = 30;
const NOTIFICATION_DAYS = 400;
const UNITS_AT_ONCE = 50;

/** This leaves the building's files unattached, for the next step to delete. */
async function purge(store, where) {
  const building = await store.buildings.lock(where);
  if (!building) return;
  // In parts, since ten years of a large building would outlast one statement's time limit.
  const units = await store.units.find({ buildingId: building.id }, { fields: ['id'] });
  for (const some of chunk(units, UNITS_AT_ONCE))
    await store.units.remove({ id: some.map(({ id }) => id) });
  await store.buildings.remove({ id: building.id });
}

export async function tidyingJob(parts) {
  const { store, files, clock } = parts;
  const tidy = (piece, work) => store.transaction(work).catch(passOver(parts, piece));
  const olderThan = (days) => ({ lt: new Date(clock.now() - days * DAY_MS) });
  const expired = {
    // A day late, so that the count of wrong codes outlives the code and its lock.
    signInCodes: { expiresAt: olderThan(1) },
    sessions: { expiresAt: olderThan(0) },
    rateLimits: { resetsAt: olderThan(0) },
    notifications: { createdAt: olderThan(NOTIFICATION_DAYS) },
    messages: { createdAt: olderThan(MESSAGE_DAYS) },
  };
  for (const [table, where] of Object.entries(expired))
    await tidy({ table }, (locked) => locked[table].remove(where));

  const closed = { closedAt: olderThan(LIMITS.closedDays) };
  for (const { id } of await store.buildings.find(closed))
    await tidy({ building: id }, (locked) => purge(locked, { id, ...closed }));

  const loose = { buildingId: null, createdAt: olderThan(LOOSE_UPLOAD_DAYS) };
  for (const { id, remoteId } of await store.files.find(loose)) {
    await tidy({ file: id }, async (locked) => {
      if (!(await locked.files.lock({ id, ...loose }))) return;
      await files.remove(remoteId);
      await locked.files.remove({ id });
    });
  }
  await files.removeDraftsBefore(olderThan(1).lt);
}
