import { DAY_MS, dayIn } from '@sullam/ledger';
import { writeBuilding } from '../shared/write.js';

/** No building's today is later than this, whatever its time zone. */
export const latestToday = ({ clock }) => dayIn('UTC', clock.now() + DAY_MS);

/**
 * Runs `work` in each open building that matches `where` and `isDue`, one transaction each, so
 * that one building's failure holds up no other. `work` must check again: another server process
 * may have done it first.
 */
export async function inEachBuilding(parts, where, isDue, work) {
  for (const building of await parts.store.buildings.find({ ...where, closedAt: null })) {
    const now = parts.clock.now();
    if (!isDue({ building, now, today: dayIn(building.timeZone, now) })) continue;
    await writeBuilding(parts, building.id, work).catch(({ stack }) =>
      parts.logger.error({ building: building.id, stack }, 'job failed'),
    );
  }
}
