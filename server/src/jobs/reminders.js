import { groupBy } from 'es-toolkit';
import { startDay } from '../features/buildings/new-day.js';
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
  await inEachBuilding(parts, { id: Object.keys(daysOf) }, isDue, async (ctx) => {
    await startDay(ctx);
    // In a read-only building nobody could record the payment that a reminder asks for.
    await sendScheduledReminders(ctx, { silently: isExpired(ctx) });
  });
}
