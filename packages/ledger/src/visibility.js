import { FIRST_DAY, lastDayOf } from './days.js';

export const ROLES = ['admin', 'owner', 'resident'];

const ROLE_DEFAULT = { showAllExpenses: true, showOtherUnits: false, showReports: true };
const EVERYTHING = { showAllExpenses: true, showOtherUnits: true, showReports: true };

export const DEFAULT_VISIBILITY = { owner: ROLE_DEFAULT, resident: ROLE_DEFAULT };

/** An archived unit stays in view, and in the totals, until its balance is settled. */
export const isListed = (unit) => !unit.archived || unit.balance !== 0;

/** What one member may see of one building. Every route, file and notification asks this. */
export function viewerOf({ role, unitIds, moveIns }, { visibility }) {
  const isAdmin = role === 'admin';
  const toggles = isAdmin ? EVERYTHING : visibility[role];
  const holds = (unitId) => unitIds.includes(unitId);
  const movedInOn = (unitId) => (role === 'resident' && moveIns?.[unitId]) || null;
  const seesFrom = (unitId) => movedInOn(unitId) ?? FIRST_DAY;
  return {
    isAdmin,
    seesExpenses: toggles.showAllExpenses,
    seesOtherUnits: toggles.showOtherUnits,
    seesReports: toggles.showReports,
    holds,
    movedInOn,
    seesFrom,
    seesPayment: ({ unitId, date, recordedBy }, userId) =>
      isAdmin || (holds(unitId) && (recordedBy === userId || date >= seesFrom(unitId))),
    /** The dues of the month that they moved in are theirs to hear of, whatever the due day. */
    hearsOfCharge: ({ unitId, kind, period, dueDate }) =>
      (kind === 'dues' ? lastDayOf(period) : dueDate) >= seesFrom(unitId),
    seesProof: ({ recordedBy }, userId) => isAdmin || recordedBy === userId,
    /** The unit's rows and details, beyond its label, status and balance. */
    opens: (unitId) => isAdmin || holds(unitId),
    /** A total over one or two hidden units would give a neighbour's balance away. */
    seesTotals(units) {
      if (!toggles.showReports) return false;
      if (toggles.showOtherUnits) return true;
      const hidden = units.filter((unit) => isListed(unit) && !holds(unit.id)).length;
      return hidden === 0 || hidden > 2;
    },
  };
}
