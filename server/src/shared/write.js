import { dayIn, subscriptionOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { found } from './refusals.js';

const KEPT = ['fundBalance', 'pendingCount', 'billedRuns', 'receiptCount', 'revision'];

export const isExpired = ({ building, today }) =>
  subscriptionOf(building, today).subscriptionStatus === 'expired';

/** Runs `work` in one transaction. */
export function inTransaction(ctx, work) {
  return ctx.store.transaction((store) => work({ ...ctx, store }));
}

/**
 * The one way to change a building, inside a transaction. Its row is locked first, so writes
 * queue and cannot deadlock. `work` calls `log` for each thing that it does, and moves the kept
 * totals on `building`; both are saved with its rows.
 */
export async function withBuilding(ctx, buildingId, work) {
  const { store, clock, user } = ctx;
  const building = found(await store.buildings.lock({ id: buildingId }));
  const now = new Date(clock.now());
  const activity = [];
  const log = (action, { reason = null, ...details } = {}) =>
    activity.push({ buildingId, actorId: user?.id ?? null, at: now, action, reason, details });

  building.revision += 1;
  const result = await work({ ...ctx, building, now, today: dayIn(building.timeZone, now), log });
  if (activity.length > 0) {
    await Promise.all([
      store.activity.insertMany(activity),
      store.buildings.update({ id: buildingId }, pick(building, KEPT)),
    ]);
  }
  return result;
}

/** A whole write to one building, for callers that have no request: jobs and commands. */
export const writeBuilding = (ctx, buildingId, work) =>
  inTransaction(ctx, (inner) => withBuilding(inner, buildingId, work));
