import { FIRST_DAY, lastDayOf } from './days.js';
import { roleCan } from './roles.js';

/** An archived unit stays in view, and in the totals, until its balance is settled. */
export const isListed = (unit) => !unit.archived || unit.balance !== 0;

/** What one member may see of one building. Every route, file and notification asks this. */
export function viewerOf({ role, unitIds, moveIns }, { visibility }) {
  const can = (capability) => roleCan(role, capability, visibility);
  const holds = (unitId) => unitIds.includes(unitId);
  const movedInOn = (unitId) => (!can('seeHistory') && moveIns?.[unitId]) || null;
  const seesFrom = (unitId) => movedInOn(unitId) ?? FIRST_DAY;
  return {
    can,
    holds,
    movedInOn,
    seesFrom,
    seesPayment: ({ unitId, date, recordedBy }, userId) =>
      can('readBooks') || (holds(unitId) && (recordedBy === userId || date >= seesFrom(unitId))),
    /** The dues of the month that they moved in are theirs to hear of, whatever the due day. */
    hearsOfCharge: ({ unitId, kind, period, dueDate }) =>
      (kind === 'dues' ? lastDayOf(period) : dueDate) >= seesFrom(unitId),
    seesProof: ({ recordedBy }, userId) => can('readBooks') || recordedBy === userId,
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
