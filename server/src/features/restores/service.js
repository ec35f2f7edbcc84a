import { dayIn } from '@sullam/ledger';
import { LATEST_FIRST } from '../../shared/paging.js';
import { inTransaction, withBuilding } from '../../shared/write.js';
import { endLinks } from '../links/service.js';

const MINUTE_MS = 60_000;
// More receipts than a building can have issued since its backup.
const RECEIPTS_SKIPPED = { always: 1000, perUnit: 12 };

const lastChangeIn = async (store, buildingId) =>
  (await store.activity.findOne({ buildingId }, LATEST_FIRST)).at;

async function recoverBuilding(ctx, minutesLost) {
  const { store, building, now } = ctx;
  const where = { buildingId: building.id };
  const at = await lastChangeIn(store, building.id);
  const details = { at, day: dayIn(building.timeZone, at) };
  // The minutes keep a second restore of the same backup clear of the numbers used after the first.
  const skipped =
    RECEIPTS_SKIPPED.always +
    RECEIPTS_SKIPPED.perUnit * (await store.units.count(where)) +
    minutesLost;
  building.receiptCount += skipped;
  building.clearanceCount += skipped;
  building.revision = Math.max(building.revision, now.getTime());
  // A code may have been used or revoked since. An admin can renew it.
  await store.invites.update({ ...where, expiresAt: { gt: now } }, { expiresAt: now });
  endLinks(ctx);
  ctx.log('books.restored', details);
  ctx.notify('books_restored', { to: 'keepBooks', details });
}

/**
 * A restored backup has forgotten whatever came after it. This makes sure that none of that comes
 * back to life or is handed out again, and tells the admins.
 */
async function recover(ctx) {
  const { store, clock, logger } = ctx;
  if (!(await store.settleIn())) return;
  await store.sessions.remove({});
  await store.signInCodes.remove({});
  // The clock is ahead of every cursor, also of those handed out after an earlier restore.
  await store.moveInboxesTo(clock.now());

  const buildings = await store.buildings.find({}, { fields: ['id'], order: ['id'] });
  let backedUpAt = 0;
  for (const { id } of buildings) backedUpAt = Math.max(backedUpAt, await lastChangeIn(store, id));
  const minutesLost = Math.max(0, Math.ceil((clock.now() - backedUpAt) / MINUTE_MS));
  for (const { id } of buildings)
    await withBuilding(ctx, id, (locked) => recoverBuilding(locked, minutesLost));
  logger.warn('the database is a restored copy: sessions are ended, and admins are told');
}

export async function recoverIfRestored(parts) {
  if (await parts.store.isRestoredCopy())
    await inTransaction(parts, recover, { onRestoredCopy: true });
}
