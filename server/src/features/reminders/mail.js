import {
  TOPIC_OF,
  amountToRemindOf,
  dayIn,
  standingFor,
  viewerOf,
  withNumbersInOrder,
} from '@sullam/ledger';
import { isExpired } from '../../shared/write.js';
import { WORDING, moneyText } from '../../wording/index.js';
import { isDaytime } from './schedule.js';

// A reminder that an admin has just asked for goes at any hour. A late one waits for the morning.
const FRESH_MS = 60 * 60 * 1000;

export const wantsReminders = ({ mutedTopics }) => !mutedTopics.includes(TOPIC_OF.reminder);

/** What a member is asked for: a tenant's own arrears, or the unit's, less all the money that is coming. */
export function amountAskedOf(viewer, { id, standing }, onItsWay) {
  const tenancy = viewer.tenancyIn(id);
  return amountToRemindOf(tenancy ? standingFor(standing, tenancy) : standing, onItsWay);
}

/** A stored reminder in words, with what is owed by now, if its member still holds the unit. */
export async function reminderMail(
  { store, clock, settings },
  { userId, unitId, createdAt, details },
) {
  const now = clock.now();
  const user = await store.users.findOne({ id: userId });
  const unit = await store.units.findOne({ id: unitId });
  const building = await store.buildings.findOne({ id: unit.buildingId });
  const member = await store.memberships.findOne({ userId, buildingId: building.id });
  const isHeard = member?.unitIds.includes(unitId) && user.email && wantsReminders(user);
  if (!isHeard || isExpired({ building, today: dayIn(building.timeZone, now) })) return null;
  // Money that was waiting to sync may have arrived by now, and must not come off twice.
  const amount = Math.min(
    amountAskedOf(viewerOf(member, building), unit),
    details?.atMost ?? Infinity,
  );
  if (amount === 0) return null;
  return {
    to: user.email,
    notNow: now - createdAt > FRESH_MS && !isDaytime(building, now),
    ...WORDING[user.locale].reminder({
      building: building.name,
      label: unit.label,
      amount: moneyText(amount, building),
      howToPay: withNumbersInOrder(building.howToPay),
      link: settings.publicUrl,
    }),
  };
}
