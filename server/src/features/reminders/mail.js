import { TOPIC_OF, dayIn } from '@sullam/ledger';
import { isExpired } from '../../shared/write.js';
import { WORDING, moneyText } from '../../wording/index.js';
import { isDaytime } from './schedule.js';

// A reminder that an admin has just asked for goes at any hour. A late one waits for the morning.
const FRESH_MS = 60 * 60 * 1000;

export const wantsReminders = ({ mutedTopics }) => !mutedTopics.includes(TOPIC_OF.reminder);

/** What a reminder asks for: nothing, if the payments that are pending cover the debt. */
export const amountToRemindOf = ({ balance, pending }) => (balance + pending < 0 ? -balance : 0);

/** A stored reminder in words, with what is owed by now, if its member still holds the unit. */
export async function reminderMail({ store, clock, settings }, { userId, unitId, createdAt }) {
  const now = clock.now();
  const user = await store.users.findOne({ id: userId });
  const unit = await store.units.findOne({ id: unitId });
  const building = await store.buildings.findOne({ id: unit.buildingId });
  const member = await store.memberships.findOne({ userId, buildingId: building.id });
  const amount = amountToRemindOf(unit.standing);
  const isHeard = member?.unitIds.includes(unitId) && user.email && wantsReminders(user);
  if (!isHeard || amount === 0 || isExpired({ building, today: dayIn(building.timeZone, now) }))
    return null;
  return {
    to: user.email,
    notNow: now - createdAt > FRESH_MS && !isDaytime(building, now),
    ...WORDING[user.locale].reminder({
      building: building.name,
      label: unit.label,
      amount: moneyText(amount, building),
      howToPay: building.howToPay,
      link: settings.publicUrl,
    }),
  };
}
