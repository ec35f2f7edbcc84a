import { closedThrough, dayIn, subscriptionOf, viewerOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';

const FOR_EVERY_MEMBER = [
  'id',
  'name',
  'currency',
  'decimals',
  'country',
  'timeZone',
  'dueDay',
  'openedOn',
  'yearStart',
  'monthNames',
  'showsHijri',
  'closings',
  'howToPay',
  'visibility',
  'categories',
  'billedRuns',
  'cycles',
  'trialEndsAt',
  'subscriptionExpiresAt',
  'planId',
  'revision',
];
const FOR_READERS = ['createdBy', 'subscriptionOwnerId', 'pendingCount', 'autoDuesFrom'];

export function presentBuilding({ building, membership, now }) {
  const viewer = viewerOf(membership, building);
  return {
    ...pick(building, FOR_EVERY_MEMBER),
    ...Object.fromEntries(
      FOR_READERS.map((key) => [key, viewer.can('readBooks') ? building[key] : null]),
    ),
    ...subscriptionOf(building, dayIn(building.timeZone, now)),
    fundBalance: viewer.can('seeFund') ? building.fundBalance : null,
    openingFund: viewer.can('seeReports') ? building.openingFund : null,
    closedThrough: closedThrough(building),
    hasFeePlan: building.cycles.length > 0,
    membershipId: membership.id,
    role: membership.role,
    unitIds: membership.unitIds,
    households: membership.households,
    cashAccountId: membership.cashAccountId,
  };
}
