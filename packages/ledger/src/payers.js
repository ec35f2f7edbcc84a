import { amountAhead } from './coming-bills.js';
import { monthsBetween, periodOf } from './days.js';
import { sumOf } from './money.js';
import { amountToRemindOf, standingFor } from './own-standing.js';
import { coverage, payingOrder } from './settle.js';
import { amountToSettle } from './standing.js';
import { hasBegun, isInstalment, leftOf, lessCovered } from './unit-book.js';

// What to ask of whom. A `unit` here is its standing, with its `open` debts if they are at hand,
// and the `waitingPayments` that the books do not have yet.

const SETTLED = { balance: 0, toPay: 0, spare: 0, pending: 0, usual: 0, coming: null };

/** What a payment is for. With none of these, it covers the oldest first. */
export const purposeOf = ({ collectionId, chargeIds, paysAhead }) => ({
  collectionId: collectionId ?? null,
  chargeIds: chargeIds?.length > 0 ? chargeIds : null,
  paysAhead: Boolean(paysAhead),
});

/** The present tenant, or else the owner. A unit with no tenants has nobody to tell apart. */
export const usualPayerOf = ({ tenants, ownerId }) =>
  tenants && (tenants.find(({ state }) => state === 'present')?.householdId ?? ownerId);

/** Whether this is one of the owners of a unit that has changed hands, or is about to. */
export const isInSaleOf = ({ pendingByOwner = {} }, householdId) => householdId in pendingByOwner;

const isTenantOf = (unit, householdId) =>
  Boolean(unit.tenants && householdId) &&
  householdId !== unit.ownerId &&
  !isInSaleOf(unit, householdId);

const debtsOf = (unit, householdId, open) =>
  isTenantOf(unit, householdId) ? open.filter(({ tenantId }) => tenantId === householdId) : open;

/** The open debts once the waiting payments have landed, and what each of them leaves spare. */
function afterWaiting(unit, waiting, today) {
  const open = unit.open.map((debt) => ({ ...debt }));
  const spare = waiting.map((payment) => {
    const order = payingOrder(debtsOf(unit, payment.householdId, open), payment, today);
    const { covers, advance } = coverage(order, payment.amount);
    covers.forEach(({ amount }, index) => (order[index].left -= amount));
    return { ...payment, amount: advance };
  });
  return { open: open.filter(leftOf), spare };
}

/**
 * One household's figures: a tenant's own, or else the unit's. `open` allows for waiting payments,
 * and `onItsWay` is as much of them as does not go to later instalments.
 */
export function accountOf(unit, householdId, today) {
  const isTenant = isTenantOf(unit, householdId);
  const figures = isTenant
    ? (unit.tenants.find((tenant) => tenant.householdId === householdId) ?? SETTLED)
    : { ...unit, name: unit.ownerName };
  const waiting = unit.waitingPayments ?? [];
  const own = (payments) => payments.filter((one) => !isTenant || one.householdId === householdId);
  const account = { ...figures, householdId, isTenant };
  if (!unit.open) return { ...account, onItsWay: sumOf(own(waiting)) };

  const after = afterWaiting(unit, waiting, today);
  const askedOf = (open) =>
    sumOf(
      debtsOf(unit, householdId, open).filter(
        (debt) => !isInstalment(debt) || hasBegun(debt, today),
      ),
      leftOf,
    );
  return {
    ...account,
    open: debtsOf(unit, householdId, after.open),
    onItsWay: askedOf(unit.open) - askedOf(after.open) + sumOf(own(after.spare)),
  };
}

/** Every household's account: the present tenant's, the other tenants', and then the owner's. */
export const accountsOf = (unit, today) =>
  [
    ...new Set([
      ...(unit.tenants ?? []).filter(({ state }) => state === 'present'),
      ...(unit.tenants ?? []),
      { householdId: unit.ownerId },
    ]),
  ].map(({ householdId }) => accountOf(unit, householdId, today));

/** The unit's households that owe more than the money that is coming, each with that `amount`. */
export const debtorsOf = (unit, today) =>
  accountsOf(unit, today)
    .map((account) => ({ ...account, amount: amountToRemindOf(account, account.onItsWay) }))
    .filter(({ amount }) => amount > 0);

/** Whom a round of reminders writes to. The owner is left alone while all of the debt is tenants'. */
export function debtorsInRound(unit, today) {
  const debtors = debtorsOf(unit, today);
  const tenantsOwe = sumOf(debtors.filter(({ isTenant }) => isTenant));
  return debtors.filter(({ isTenant, amount }) => isTenant || amount > tenantsOwe);
}

/**
 * The accounts that have anything to pay through a month, each with what stays `open` once its spare
 * and pending money has landed. A debt is in only one of them: its tenant's, or else the owner's.
 */
export function accountsThrough(unit, period, today) {
  const tenantsSpare = sumOf(unit.tenants ?? [], ({ spare }) => spare);
  function stillOpen({ isTenant, householdId, open, spare }) {
    const asked = open.filter((debt) => !(debt.period > period) && (isTenant || !debt.tenantId));
    const ownSpare = isTenant ? spare : Math.max(0, spare - tenantsSpare);
    const { pending } = standingFor(unit, householdId);
    return lessCovered(asked, ownSpare + pending).filter(({ left }) => left > 0);
  }
  return accountsOf(unit, today)
    .map((account) => ({ ...account, open: stillOpen(account) }))
    .filter(({ open }) => open.length > 0);
}

/**
 * The `amount` and purpose that pay everything through a month. `owed` is what the unit has open
 * through it, and `instalments` are its open ones of later months.
 */
export function askThrough(account, { period, owed, instalments = [] }, today) {
  const { coming, open, isTenant, householdId, onItsWay } = account;
  if (period <= periodOf(today) || !coming) {
    const amount = open
      ? sumOf(
          open.filter((debt) => !(debt.period > period)),
          leftOf,
        )
      : amountToSettle({ toPay: Math.min(owed, account.toPay) }, onItsWay);
    return { amount };
  }
  const months = Math.min(monthsBetween(coming.from, period) + 1, coming.amounts.length);
  const own = instalments.filter(
    (one) => one.period <= period && (!isTenant || one.tenantId === householdId),
  );
  const stillOpen =
    open?.filter((debt) => own.some((one) => one.chargeId === debt.chargeId)) ?? own;
  const toPay = account.toPay + sumOf(stillOpen, leftOf);
  return {
    amount: amountAhead({ ...account, toPay }, months, onItsWay),
    months,
    paysAhead: true,
    chargeIds: stillOpen.map(({ chargeId }) => chargeId),
  };
}

/** Who is asked to pay through a month: the usual payer, unless what is open is all another's. */
export function payerThrough(unit, through, today) {
  const usual = usualPayerOf(unit);
  const accounts = usual ? [accountOf(unit, usual, today), ...accountsOf(unit, today)] : [];
  return accounts.find((one) => askThrough(one, through, today).amount > 0)?.householdId ?? usual;
}

/** What the unit has to pay that this account's money cannot cover. */
export function othersOwe(unit, account, today) {
  const askedOf = (one) => amountToSettle(one, one.onItsWay);
  return Math.max(0, askedOf(accountOf(unit, unit.ownerId, today)) - askedOf(account));
}

/** What a round asks for: all that is asked by now, and what is already `billedNext` month. */
export function amountInRound(account, billedNext = 0) {
  const { toPay, spare, onItsWay, isTenant, coming } = account;
  const next = isTenant ? Math.min(billedNext, coming.amounts[0]) : billedNext;
  // With tenants about, spare money may be someone else's.
  return Math.max(0, toPay + Math.max(0, next - spare) - onItsWay);
}
