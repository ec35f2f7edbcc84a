import { renewStandings, standingsHold } from '../features/totals/service.js';
import { inEachBuilding, latestToday } from './each-building.js';

/** Only for speed: until it has run, a read works the standings out for itself. */
export const standingsJob = (parts) =>
  inEachBuilding(
    parts,
    { standingsUntil: { lte: latestToday(parts) } },
    (ctx) => !standingsHold(ctx),
    renewStandings,
  );
