import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@sullam/ledger';
import { digest } from '../../shared/hash.js';
import { refuse } from '../../shared/refusals.js';

// Longer than a year, for owners who open the app only for the yearly report.
const SESSION_MS = 400 * DAY_MS;
const RENEW_EVERY_MS = 30 * DAY_MS;

const expiryFrom = (now) => new Date(now.getTime() + SESSION_MS);

export async function openSession({ store, now }, userId) {
  const token = randomBytes(32).toString('base64url');
  await store.sessions.insert({ tokenHash: digest(token), userId, expiresAt: expiryFrom(now) });
  return token;
}

/** The token's user and, if they belong to it, the building and their membership. */
export async function findCaller({ store, now }, authorization, buildingId, brief) {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1] ?? refuse('signed_out');
  const tokenHash = digest(token);
  const caller = await store.callerOf(tokenHash, buildingId ?? null, brief);
  if (!caller || caller.expiresAt <= now) refuse('signed_out');
  const expiresAt = expiryFrom(now);
  if (expiresAt - caller.expiresAt > RENEW_EVERY_MS)
    await store.sessions.update({ tokenHash }, { expiresAt });
  return { tokenHash, user: caller.user, membership: caller.membership, building: caller.building };
}

export async function endSession({ store, tokenHash }) {
  await store.sessions.remove({ tokenHash });
  return {};
}

export async function endAllSessions({ store, user }) {
  await store.sessions.remove({ userId: user.id });
  return {};
}
