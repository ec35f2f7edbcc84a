import { randomUUID } from 'node:crypto';

/** Makes the user a member who holds no unit yet. */
export const addMembership = ({ store, now }, { buildingId, userId, role }) =>
  store.memberships.insert({
    id: randomUUID(),
    buildingId,
    userId,
    role,
    unitIds: [],
    moveIns: {},
    createdAt: now,
  });
