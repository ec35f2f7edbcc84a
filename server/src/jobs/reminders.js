import { hourIn } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { sendScheduledReminders } from '../features/reminders/service.js';
import { isExpired } from '../shared/write.js';
import { inEachBuilding, latestToday } from './each-building.js';

const DAYTIME = { from: 9, until: 20 };

export async function remindersJob(parts) {
  const unsent = await parts.store.reminders.find({
    sent: false,
    day: { lte: latestToday(parts) },
  });
  const daysOf = groupBy(unsent, (reminder) => reminder.buildingId);

  function isDue({ building, now, today }) {
    const hour = hourIn(building.timeZone, now);
    return (
      hour >= DAYTIME.from &&
      hour < DAYTIME.until &&
      daysOf[building.id].some(({ day }) => day <= today)
    );
  }
  // In a read-only building nobody could record the payment that a reminder asks for.
  await inEachBuilding(parts, { id: Object.keys(daysOf) }, isDue, (ctx) =>
    sendScheduledReminders(ctx, { silently: isExpired(ctx) }),
  );
}
