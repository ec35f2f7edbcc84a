import { RuleError, dayIn, subscriptionOf } from '@sullam/ledger';
import { EVERY_UNIT, settleTouched } from '../books/settling.js';
import { deliverNotices } from '../features/notifications/deliver.js';
import { changesTo } from './changes.js';
import { found } from './refusals.js';
import { turnsAt } from './turns.js';

/** Writes for one lock wait here, so that a busy building cannot take every connection. */
export const takeWritersTurn = turnsAt('writing', { atOnce: 1, waitSeconds: 12 });

export const isExpired = ({ building, today }) =>
  subscriptionOf(building, today).subscriptionStatus === 'expired';

/**
 * Runs `work` in one transaction. What it hands to `afterCommit` starts only if that succeeds, and
 * is given the context outside it.
 */
export async function inTransaction(ctx, work, options) {
  const followUps = [];
  const afterCommit = (followUp) => followUps.push(followUp);
  const wake = (topics) => afterCommit(async ({ store }) => store.signals.send(topics));
  const result = await ctx.store.transaction(
    (store) => work({ ...ctx, store, afterCommit, wake }),
    options,
  );
  for (const followUp of followUps)
    followUp(ctx).catch(({ stack }) => ctx.logger.error({ stack }, 'follow-up failed'));
  return result;
}

/** The one way to change an account, inside a transaction. A user is locked before any building. */
export async function withUser(ctx, id, work) {
  await ctx.store.users.lock({ id });
  return work(ctx);
}

export const writeUser = (ctx, id, work) =>
  inTransaction(ctx, (inner) => withUser(inner, id, work));

/**
 * The one way to change a building, inside a transaction. Its row is locked first, so writes
 * queue and cannot deadlock. `work` is given these, and all that they gather is saved after it:
 *   change(patch)          changes the building's own row
 *   touch(ids), touchAll() marks units whose money, or whose coming bills, have changed
 *   log(action, details)   one line of the activity log, about the request's `subject` or its own
 *   notify(kind, notice)   for those who should hear of it
 */
export async function withBuilding(outer, buildingId, work) {
  const { store, clock, user } = outer;
  const stored = found(await store.buildings.lock({ id: buildingId }));
  const building = { ...stored };
  const now = new Date(clock.now());
  const [activity, notices, touched] = [[], [], new Set()];
  const ctx = {
    ...outer,
    building,
    now,
    today: dayIn(building.timeZone, now),
    activity,
    notices,
    touched,
    postings: [],
    change: (patch) => Object.assign(building, patch),
    touch: (unitIds) => unitIds.forEach((id) => touched.add(id)),
    touchAll: () => touched.add(EVERY_UNIT),
    log(action, { reason = null, subject = outer.subject ?? null, ...details } = {}) {
      building.revision = Math.max(building.revision, stored.revision + 1);
      const actorId = user?.id ?? null;
      activity.push({ buildingId, actorId, at: now, action, subject, reason, details });
    },
    notify: (kind, notice) => notices.push({ kind, ...notice }),
  };

  const result = await work(ctx);
  await settleTouched(ctx);
  if (activity.length > 0) ctx.wake([buildingId]);
  await Promise.all([
    store.buildings.update({ id: buildingId }, changesTo(stored, building)?.after ?? {}),
    store.activity.insertMany(activity),
    deliverNotices(ctx, notices),
  ]);
  return result;
}

/** Runs one step of a write. If a rule refuses it, all that it did is undone, and this gives the code. */
export async function refusalIn(ctx, step) {
  const { building, activity, notices, touched } = ctx;
  const before = {
    building: { ...building },
    logged: activity.length,
    told: notices.length,
    touched: [...touched],
  };
  try {
    await ctx.store.step(step);
    return null;
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    ctx.change(before.building);
    ctx.touch(before.touched);
    activity.length = before.logged;
    notices.length = before.told;
    return error.code;
  }
}

/** A whole write to one building, for callers that have no request: jobs and commands. */
export const writeBuilding = (ctx, buildingId, work) =>
  inTransaction(ctx, (inner) => withBuilding(inner, buildingId, work));
