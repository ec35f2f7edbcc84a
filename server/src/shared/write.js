import { dayIn, subscriptionOf } from '@sullam/ledger';
import { isEqual, pick } from 'es-toolkit';
import { deliverNotices } from '../features/notifications/deliver.js';
import { found } from './refusals.js';

const KEPT = [
  'fundBalance',
  'pendingCount',
  'billedRuns',
  'standingsFrom',
  'standingsUntil',
  'receiptCount',
  'revision',
];

export const isExpired = ({ building, today }) =>
  subscriptionOf(building, today).subscriptionStatus === 'expired';

/**
 * Runs `work` in one transaction. What it hands to `afterCommit` starts only if that succeeds, and
 * is given the context outside it.
 */
export async function inTransaction(ctx, work) {
  const followUps = [];
  const afterCommit = (followUp) => followUps.push(followUp);
  const wake = (topics) => afterCommit(async ({ store }) => store.signals.send(topics));
  const result = await ctx.store.transaction((store) => work({ ...ctx, store, afterCommit, wake }));
  for (const followUp of followUps)
    followUp(ctx).catch(({ stack }) => ctx.logger.error({ stack }, 'follow-up failed'));
  return result;
}

/** The one way to change an account, inside a transaction. A user is locked before any building. */
export async function withUser(ctx, id, work) {
  await ctx.store.users.lock({ id });
  return work(ctx);
}

/**
 * The one way to change a building, inside a transaction. Its row is locked first, so writes
 * queue and cannot deadlock. `work` calls `log` for each thing that it does and `notify` for
 * those who should hear of it, and moves the kept totals on `building`. All is saved together.
 */
export async function withBuilding(outer, buildingId, work) {
  const { store, clock, user } = outer;
  const building = found(await store.buildings.lock({ id: buildingId }));
  const now = new Date(clock.now());
  const activity = [];
  const notices = [];
  const ctx = {
    ...outer,
    building,
    now,
    today: dayIn(building.timeZone, now),
    log: (action, { reason = null, ...details } = {}) =>
      activity.push({ buildingId, actorId: user?.id ?? null, at: now, action, reason, details }),
    notify: (kind, notice) => notices.push({ kind, ...notice }),
  };

  const before = pick(building, KEPT);
  const result = await work(ctx);
  if (activity.length > 0) {
    building.revision += 1;
    ctx.wake([buildingId]);
  }
  const kept = pick(building, KEPT);
  if (!isEqual(kept, before)) await store.buildings.update({ id: buildingId }, kept);
  await store.activity.insertMany(activity);
  await deliverNotices(ctx, notices);
  return result;
}

/** A whole write to one building, for callers that have no request: jobs and commands. */
export const writeBuilding = (ctx, buildingId, work) =>
  inTransaction(ctx, (inner) => withBuilding(inner, buildingId, work));
