import { addDays, subscriptionOf, warningFor } from '@sullam/ledger';
import { inEachBuilding, latestToday } from './each-building.js';

/** The warning that is due and not yet sent, named by the day that it warns of and its step. */
function unsentWarning({ building, today }) {
  const { daysLeft } = subscriptionOf(building, today);
  const planWarning = `${addDays(today, daysLeft)} ${warningFor(daysLeft)}`;
  return warningFor(daysLeft) && planWarning !== building.planWarning
    ? { planWarning, daysLeft }
    : null;
}

export function planWarningsJob(parts) {
  const soon = { gte: addDays(latestToday(parts), -2), lte: addDays(latestToday(parts), 14) };
  return inEachBuilding(
    parts,
    { anyOf: [{ trialEndsAt: soon }, { subscriptionExpiresAt: soon }] },
    unsentWarning,
    (ctx) => {
      const { planWarning, daysLeft } = unsentWarning(ctx);
      ctx.change({ planWarning });
      ctx.notify('plan_ending', { to: 'manageBuilding', details: { count: daysLeft } });
    },
  );
}
