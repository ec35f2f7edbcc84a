import { FIRST_DAY, lastDayOf } from './days.js';
import { roleCan } from './roles.js';

/** An archived unit stays in view, and in the totals, until its balance is settled. */
export const isListed = (unit) => !unit.archived || unit.balance !== 0;

/** What one member may see of one building. Every route, file and notification asks this. */
export function viewerOf({ role, unitIds, moveIns, households, cashAccountId }, { visibility }) {
  const can = (capability) => roleCan(role, capability, visibility);
  const holds = (unitId) => unitIds.includes(unitId);
  const movedInOn = (unitId) => (!can('readBooks') && moveIns?.[unitId]) || null;
  const seesFrom = (unitId) => movedInOn(unitId) ?? FIRST_DAY;
  const householdIn = (unitId) => households?.[unitId]?.id ?? unitId;
  const tenancyIn = (unitId) => (households?.[unitId]?.isTenant ? householdIn(unitId) : null);
  const isForThem = ({ unitId, tenantId }) =>
    holds(unitId) && [null, tenantId].includes(tenancyIn(unitId));

  /** Of a payment, refund or waiver: `all`, only the `outline` that an owner sees of a tenant's, or nothing. */
  function sightOf(entry, userId) {
    const { unitId, householdId, byTenant, date, recordedBy, status } = entry;
    if (can('readBooks')) return 'all';
    if (can('collectCash'))
      return recordedBy === userId && entry.cashAccountId === cashAccountId ? 'all' : null;
    if (!holds(unitId)) return null;
    if (householdId === householdIn(unitId))
      return date >= seesFrom(unitId) || recordedBy === userId ? 'all' : null;
    const hasCounted = !['pending', 'rejected', 'withdrawn'].includes(status);
    return can('seeHistory') && byTenant && hasCounted && date >= seesFrom(unitId)
      ? 'outline'
      : null;
  }

  return {
    can,
    holds,
    movedInOn,
    seesFrom,
    householdIn,
    tenancyIn,
    sightOf,
    /** The tenancy that their view of the unit is cut to. A tenant who reads the books sees it whole. */
    viewCutTo: (unitId) => (can('readBooks') ? null : tenancyIn(unitId)),
    /** Whether the unit's whole balance is theirs, and not only a tenancy's part of it. */
    owesFor: (unitId) =>
      holds(unitId) && (!tenancyIn(unitId) || Boolean(households[unitId].inherits)),
    seesCharge: (charge) =>
      can('readBooks') || (isForThem(charge) && charge.dueDate >= seesFrom(charge.unitId)),
    /** The dues of the month that they moved in are theirs to hear of, whatever the due day. */
    hearsOfCharge: (charge) =>
      isForThem(charge) &&
      (charge.kind === 'dues' ? lastDayOf(charge.period) : charge.dueDate) >=
        seesFrom(charge.unitId),
    /** A transfer's photo, and why it was rejected, are for its sender alone. */
    seesProof: (payment, userId) =>
      can('readBooks') ||
      (payment.recordedBy === userId && (can('holdUnits') || Boolean(sightOf(payment, userId)))),
    seesCash: can('readBooks') || can('collectCash'),
    seesCashAccount: (id) => can('readBooks') || (can('collectCash') && id === cashAccountId),
    /** The unit's rows and details, beyond its label, status and balance. */
    opens: (unitId) => can('readBooks') || holds(unitId),
    /** A total over one or two hidden units would give a neighbour's balance away. */
    seesTotals(units) {
      if (!can('seeReports')) return false;
      if (can('seeOtherUnits')) return true;
      const hidden = units.filter((unit) => isListed(unit) && !holds(unit.id)).length;
      return hidden === 0 || hidden > 2;
    },
  };
}
