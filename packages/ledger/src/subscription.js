import { addDays, daysBetween, monthsAfter } from './days.js';

export const TRIAL_DAYS = 60;

/** The last writable day of a trial that starts today. */
export const trialEndFrom = (today) => addDays(today, TRIAL_DAYS - 1);

/** Both dates are last writable days. The status is derived, so no job has to flip it. */
export function subscriptionOf({ trialEndsAt, subscriptionExpiresAt }, today) {
  const daysThrough = (day) => (day ? Math.max(0, daysBetween(today, day) + 1) : 0);
  const trialDaysLeft = daysThrough(trialEndsAt);
  const paidDaysLeft = daysThrough(subscriptionExpiresAt);
  const unpaidStatus = trialDaysLeft > 0 ? 'trial' : 'expired';
  return {
    subscriptionStatus: paidDaysLeft > 0 ? 'active' : unpaidStatus,
    trialDaysLeft,
    daysLeft: Math.max(trialDaysLeft, paidDaysLeft),
  };
}

/** The new last writable day. A purchase starts where the days already held run out. */
export function extendedBy(months, building, today) {
  const start = addDays(today, subscriptionOf(building, today).daysLeft);
  return addDays(monthsAfter(start, months), -1);
}

/** Which of the warnings, 14, 7 and 1 days ahead, is the current one, if any. */
export const warningFor = (daysLeft) => daysLeft > 0 && [1, 7, 14].find((days) => daysLeft <= days);
