import { isNewDay, startDay } from '../features/buildings/new-day.js';
import { isExpired } from '../shared/write.js';
import { inEachBuilding, latestToday } from './each-building.js';

/** A read-only building has nothing to bill, so its day starts only if someone opens it. */
export const newDayJob = (parts) =>
  inEachBuilding(
    parts,
    { settledOn: { lt: latestToday(parts) } },
    (ctx) => isNewDay(ctx) && !isExpired(ctx),
    startDay,
  );
