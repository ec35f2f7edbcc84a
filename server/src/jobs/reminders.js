import { groupBy } from 'es-toolkit';
import { isDaytime } from '../features/reminders/schedule.js';
import { sendScheduledReminders } from '../features/reminders/service.js';
import { isExpired } from '../shared/write.js';
import { inEachBuilding, latestToday } from './each-building.js';

export async function remindersJob(parts) {
  const unsent = await parts.store.reminders.find({
    sent: false,
    day: { lte: latestToday(parts) },
  });
  const daysOf = groupBy(unsent, ({ buildingId }) => buildingId);
  const isDue = ({ building, now, today }) =>
    isDaytime(building, now) && daysOf[building.id].some(({ day }) => day <= today);
  // In a read-only building nobody could record the payment that a reminder asks for.
  await inEachBuilding(parts, { id: Object.keys(daysOf) }, isDue, (ctx) =>
    sendScheduledReminders(ctx, { silently: isExpired(ctx) }),
  );
}
