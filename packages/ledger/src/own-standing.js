import { isPresentOwner, isTenancy, keepsOwnMoney } from './households.js';
import { sumOf } from './money.js';
import { standingOf } from './standing.js';

/** A unit's book with only the money that this household may spend or be refunded. */
export function withMoneyOf(book, household) {
  const isTenants = (money) =>
    book.households.some((one) => one.id === money.householdId && keepsOwnMoney(one));
  const sharesOwners =
    !isTenancy(household) || (household.inherits && household.state !== 'former');
  const isOwn = (money) => (isTenants(money) ? money.householdId === household.id : sharesOwners);
  return { ...book, money: book.money.filter(isOwn), links: book.links.filter(isOwn) };
}

/** A tenant's own book: the charges of the tenancy, and their own money. */
export function tenantBookOf(book, tenancy, today) {
  const own = withMoneyOf(book, tenancy);
  const paidOn = ({ links }, { chargeId }) =>
    sumOf(links.filter((link) => link.chargeId === chargeId));
  // What others have paid of a charge that is not due yet is no credit of the tenant's.
  const lessOthers = (debt) =>
    debt.dueDate > today
      ? { ...debt, amount: debt.amount - paidOn(book, debt) + paidOn(own, debt) }
      : debt;
  return {
    ...book,
    money: own.money,
    debts: book.debts.filter(({ tenantId }) => tenantId === tenancy.id).map(lessOthers),
    pending: book.pending.filter(({ householdId }) => householdId === tenancy.id),
    bills: tenancy.lastDay ? [] : book.bills.filter(({ ownersPay }) => !ownersPay),
  };
}

/** In a unit that changes hands, what each owner has sent in. */
function pendingByOwner({ households, pending }) {
  const owners = households.filter((one) => !isTenancy(one));
  const sentBy = ({ id }) => [id, sumOf(pending.filter(({ householdId }) => householdId === id))];
  return owners.length > 1 && { pendingByOwner: Object.fromEntries(owners.map(sentBy)) };
}

/** A unit's standing, with that of each of its `tenants` who is still there or not yet settled. */
export function standingWithTenants(book, today) {
  const tenants = book.households
    .filter(isTenancy)
    .map((one) => ({
      householdId: one.id,
      name: one.name,
      phone: one.phone,
      state: one.state,
      ...standingOf(tenantBookOf(book, one, today), today),
    }))
    .filter(
      ({ state, balance, toPay, pending }) => state !== 'former' || balance || toPay || pending,
    );
  const ownerId = book.households.find(isPresentOwner)?.id;
  return {
    ...standingOf(book, today),
    ...pendingByOwner(book),
    ...(tenants.length > 0 && { tenants, ownerId }),
  };
}

/** The standing that speaks to the household with this id: a tenant's own, or else the unit's. */
export function standingFor(
  { tenants = [], ownerId, pendingByOwner: sent, ...whole },
  householdId,
) {
  const own = tenants.find((tenant) => tenant.householdId === householdId);
  const notTenants = whole.pending - sumOf(tenants, ({ pending }) => pending);
  if (!own) return { ...whole, pending: sent?.[householdId] ?? notTenants };
  return Object.fromEntries(Object.keys(whole).map((key) => [key, own[key]]));
}

/** A payment that awaits confirmation is the first thing to say of a unit. */
export const captionWithPending = ({ pending, caption }) =>
  pending ? { kind: 'pending', amount: pending } : caption;

/** What a reminder asks for: the arrears, less the money that awaits confirmation or is on its way. */
export const amountToRemindOf = ({ balance, pending }, onItsWay = 0) =>
  Math.max(0, -balance - pending - onItsWay);
