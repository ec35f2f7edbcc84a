import { hourIn } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { resendReminders, sendScheduledReminders } from '../features/reminders/service.js';
import { isExpired } from '../shared/write.js';
import { inEachBuilding, latestToday } from './each-building.js';

const DAYTIME = { from: 9, until: 20 };

/** Calls `send` in each building where it is daytime, and one of the rows' days has come. */
function inDaytime(parts, rows, send) {
  const daysOf = groupBy(rows, ({ buildingId }) => buildingId);

  function isDue({ building, now, today }) {
    const hour = hourIn(building.timeZone, now);
    return (
      hour >= DAYTIME.from &&
      hour < DAYTIME.until &&
      daysOf[building.id].some(({ day }) => day <= today)
    );
  }
  // In a read-only building nobody could record the payment that a reminder asks for.
  return inEachBuilding(parts, { id: Object.keys(daysOf) }, isDue, (ctx) =>
    send(ctx, { silently: isExpired(ctx) }),
  );
}

export async function remindersJob(parts) {
  const unsent = { sent: false, day: { lte: latestToday(parts) } };
  await inDaytime(parts, await parts.store.reminders.find(unsent), sendScheduledReminders);
}

export async function resendingJob(parts) {
  await inDaytime(parts, await parts.store.undeliveredReminders.find({}), resendReminders);
}
