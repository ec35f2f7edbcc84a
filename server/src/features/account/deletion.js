import { withBuilding } from '../../shared/write.js';
import { saveBuilding } from '../buildings/service.js';
import { dropMember } from '../members/service.js';

const PERSONAL_TABLES = ['devices', 'sessions', 'notifications', 'messages', 'idempotencyKeys'];

async function leaveOrClose(ctx) {
  const { store, building, user, now } = ctx;
  const where = { buildingId: building.id };
  // Read under the building's lock: they may have left, or been removed, while waiting for it.
  const members = await store.memberships.find(where);
  const own = members.find(({ userId }) => userId === user.id);
  if (!own) return;
  if (members.length > 1) return dropMember(ctx, own.id);
  await Promise.all([store.memberships.remove(where), store.invites.remove(where)]);
  return saveBuilding(ctx, { closedAt: now }, 'building.closed');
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
