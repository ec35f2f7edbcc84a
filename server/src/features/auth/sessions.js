import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@sullam/ledger';
import { digest } from '../../shared/hash.js';
import { refuse } from '../../shared/refusals.js';
import { writeUser } from '../../shared/write.js';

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
export async function findCaller({ store, now }, authorization, buildingId) {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1] ?? refuse('signed_out');
  const tokenHash = digest(token);
  const caller = await store.callerOf(tokenHash, buildingId ?? null);
  if (!caller || caller.expiresAt <= now) refuse('signed_out');
  const expiresAt = expiryFrom(now);
  if (expiresAt - caller.expiresAt > RENEW_EVERY_MS)
    await store.sessions.update({ tokenHash }, { expiresAt });
  return { tokenHash, user: caller.user, membership: caller.membership, building: caller.building };
}

async function endSessions(ctx, where) {
  await writeUser(ctx, ctx.user.id, ({ store }) => store.sessions.remove(where));
  return {};
}

export const endSession = (ctx) => endSessions(ctx, { tokenHash: ctx.tokenHash });

export const endAllSessions = (ctx) => endSessions(ctx, { userId: ctx.user.id });
