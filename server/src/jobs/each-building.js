import { DAY_MS, dayIn } from '@sullam/ledger';
import { writeBuilding } from '../shared/write.js';

/** No building's today is later than this, whatever its time zone. */
export const latestToday = ({ clock }) => dayIn('UTC', clock.now() + DAY_MS);

/** Logs the failure of one piece of a job, so that the rest of it goes on. */
export const passOver =
  ({ logger }, piece) =>
  ({ stack }) =>
    logger.error({ ...piece, stack }, 'job failed');

/**
 * Runs `work` in each open building that matches `where` and `isDue`, one transaction each, so
 * that one which fails or is stuck holds up no other.
 */
export async function inEachBuilding(parts, where, isDue, work) {
  // Asked again under the lock: another write, or another server process, may have got in first.
  const ifStillDue = (ctx) => !ctx.building.closedAt && isDue(ctx) && work(ctx);
  for (const building of await parts.store.buildings.find({ ...where, closedAt: null })) {
    if (parts.stopping?.aborted) return;
    const now = parts.clock.now();
    if (!isDue({ building, now, today: dayIn(building.timeZone, now) })) continue;
    await writeBuilding(parts, building.id, ifStillDue).catch(
      passOver(parts, { building: building.id }),
    );
  }
}
