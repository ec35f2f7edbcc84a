import { isExpired, takeWritersTurn, writeBuilding } from '../../shared/write.js';
import { billWhatIsDue } from '../recurring/billing.js';

export const isNewDay = ({ building, today }) => building.settledOn !== today;

/** Bills what has come due since the building's last day, and renews every unit's standing. */
export async function startDay(ctx) {
  if (!isNewDay(ctx)) return;
  if (!isExpired(ctx)) await billWhatIsDue(ctx);
  ctx.change({ settledOn: ctx.today });
  ctx.touchAll();
}

/** For a request that comes before the job does. The server, not its caller, is the one who acts. */
export const startDayNow = (parts, { id }) =>
  takeWritersTurn(() => writeBuilding(parts, id, startDay), id);
