import { addDays, hourIn } from '@sullam/ledger';
import { uniq } from 'es-toolkit';

/** Days after a due date on which its reminder goes out. */
export const REMINDER_OFFSETS = [0, 7];

export function isDaytime({ timeZone }, now) {
  const hour = hourIn(timeZone, now);
  return hour >= 9 && hour < 20;
}

/** A charge entered after the day of its reminder does not get that reminder late. */
export async function scheduleReminders({ store, building, today }, charges) {
  const dueDates = uniq(charges.map(({ dueDate }) => dueDate));
  const days = dueDates.flatMap((dueDate) =>
    REMINDER_OFFSETS.map((offset) => addDays(dueDate, offset)),
  );
  const coming = uniq(days).filter((day) => day >= today);
  await Promise.all(
    coming.map((day) => store.reminders.insertIfNew({ buildingId: building.id, day, sent: false })),
  );
}
