import { addMonths, periodOf } from './days.js';
import { cycleOf } from './fee-plan.js';
import { roleCan } from './roles.js';

export const HOUSEHOLD_ROLES = ['owner', 'tenant'];

export const isTenancy = ({ role }) => role === 'tenant';

export const isPresentOwner = (one) => !isTenancy(one) && one.state === 'present';

/** A tenant's money covers only their own charges, unless they have left it to the unit. */
export const keepsOwnMoney = (one) => isTenancy(one) && !one.leftSpare;

/** The role in which a household's people join the building. */
export const memberRoleOf = (one) => (isTenancy(one) ? 'resident' : 'owner');

/** A unit's households from its stored `rows`. The present owner's name and phone are the unit's. */
export function householdsOf({ id, ownerName, phone }, rows = []) {
  const first = { id, unitId: id, role: 'owner', firstDay: null, lastDay: null, state: 'present' };
  return (rows.every(isTenancy) ? [first, ...rows] : rows).map((one) =>
    isPresentOwner(one) ? { ...one, name: ownerName, phone } : one,
  );
}

export const householdOn = (households, role, day) =>
  households.findLast(
    (one) =>
      one.role === role &&
      (!one.firstDay || one.firstDay <= day) &&
      (!one.lastDay || day <= one.lastDay),
  );

export const occupantOn = (households, day) =>
  householdOn(households, 'tenant', day) ?? householdOn(households, 'owner', day);

// These are for a month, whenever they fall due, and go to its first tenant.
const BY_MONTH = ['dues', 'meter'];

/** The id of the tenant whose charge this is, or null for the owner's. */
export function tenantOf({ kind, period, dueDate, ownersPay }, tenancies) {
  const isWithin = ({ firstDay, lastDay, inherits }) => {
    if (kind === 'opening') return inherits;
    if (!BY_MONTH.includes(kind))
      return (inherits || firstDay <= dueDate) && (!lastDay || dueDate <= lastDay);
    return (inherits || periodOf(firstDay) <= period) && (!lastDay || period <= periodOf(lastDay));
  };
  return (!ownersPay && tenancies.find(isWithin)?.id) || null;
}

/** The month in which a new tenant's dues start: that of the first cycle that is not begun, nor the tenant's `before`. */
export function firstDuesOf(firstDay, before, cycles = []) {
  const sharesMonth = before && !firstDay.endsWith('-01') && !(before.lastDay < periodOf(firstDay));
  const month = addMonths(periodOf(firstDay), sharesMonth ? 1 : 0);
  const { period, months } = cycleOf(cycles, month);
  return period === month ? month : addMonths(period, months);
}

/** Whether people of this role are the ones that a new owner, or a new tenant, takes the place of. */
export const isOnSideOf = (household, role) => isTenancy(household) !== roleCan(role, 'seeHistory');

/** Whether a member loses the unit as this household comes or goes. `staying` are its side's ids that do not. */
export function losesUnit({ role, unitIds, households }, household, staying = []) {
  const { unitId } = household;
  const { id = unitId, isTenant } = households?.[unitId] ?? {};
  const isAffected = isTenant
    ? isTenancy(household)
    : isOnSideOf(household, role) || id === household.id;
  return unitIds.includes(unitId) && isAffected && !staying.includes(id);
}

/** The same for an open invite. */
export const losesCode = ({ role, unitIds, householdId }, household, staying = []) =>
  unitIds.includes(household.unitId) &&
  roleCan(role, 'sendMoney') &&
  isOnSideOf(household, role) &&
  !staying.includes(householdId);
