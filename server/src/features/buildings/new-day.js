import { isExpired, takeWritersTurn, writeBuilding } from '../../shared/write.js';
import { followHouseholds } from '../households/turnover.js';
import { billWhatIsDue } from '../recurring/billing.js';

export const isNewDay = ({ building, today }) => building.settledOn !== today;

/** Ends tenancies, bills what has come due since the building's last day, and renews every unit's standing. */
export async function startDay(ctx) {
  if (!isNewDay(ctx)) return;
  await followHouseholds(ctx);
  if (!isExpired(ctx)) await billWhatIsDue(ctx);
  ctx.change({ settledOn: ctx.today });
  ctx.touchAll();
}

/** For a request that comes before the job does. The server, not its caller, is the one who acts. */
export const startDayNow = (parts, { id }) =>
  takeWritersTurn(() => writeBuilding(parts, id, startDay), id);
