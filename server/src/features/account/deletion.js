import { withBuilding } from '../../shared/write.js';
import { closeBuilding } from '../buildings/closing-down.js';
import { dropMember } from '../members/service.js';

const PERSONAL_TABLES = ['devices', 'sessions', 'notifications', 'messages', 'idempotencyKeys'];

async function leaveOrClose(ctx) {
  const { store, building, user } = ctx;
  const where = { buildingId: building.id };
  // Read under the building's lock: they may have left, or been removed, while waiting for it.
  const members = await store.memberships.find(where);
  const own = members.find(({ userId }) => userId === user.id);
  if (!own) return;
  if (members.length > 1) return dropMember(ctx, own.id);
  return closeBuilding(ctx);
}

/** The user's row stays, emptied, because the ledger's rows point at it. */
export async function deleteAccount(ctx) {
  const { store, user } = ctx;
  const where = { userId: user.id };
  // One order for everyone, so that two people leaving the same buildings cannot deadlock.
  for (const { buildingId } of await store.memberships.find(where, { order: ['buildingId'] })) {
    await withBuilding(ctx, buildingId, leaveOrClose);
  }
  for (const table of PERSONAL_TABLES) await store[table].remove(where);
  await store.users.update({ id: user.id }, { displayName: '', email: null, phone: null });
  return {};
}
