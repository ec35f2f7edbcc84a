import { firstDayOf, periodOf } from './days.js';
import { householdsOf, isTenancy, tenantOf } from './households.js';
import { netOf } from './money.js';

// A unit's book is all that settling and its standing need to know of it:
//   debts    charges, an opening debt and refunds, oldest first, each with what is `left` to cover
//   money    payments and an opening credit, oldest first, each with what is `left` as spare
//   links    those to its instalments and, if it has tenants, to what is not due yet; see settle.js
//   pending  its payments that await confirmation
//   households  its owners and tenants. A debt has the `tenantId` that owes it, or null.
//   bills    what it will go on being billed; see coming-bills.js
// `left` is negative after a correction, until the excess has been released.

/** The charges that are part of a month's "collected against expected". */
export const MONTHLY_KINDS = ['dues', 'recurring'];

export const isInstalment = ({ kind }) => kind === 'collection';

/** Whether a debt is asked for yet: it is due, or its month has begun. */
export const hasBegun = ({ period, dueDate }, today) =>
  dueDate <= today || period <= periodOf(today);

/** Money that covers a charge before it is due is still credit, unless that is an instalment. */
export const holdsCredit = (debt, today) => debt.dueDate > today && !isInstalment(debt);

export const leftOf = ({ left }) => left;

export const unpaidOf = (charge) => (charge.voidReason ? 0 : netOf(charge)) - charge.covered;

export const openDebts = (book) => book.debts.filter(({ left }) => left > 0);

export const oldBalanceOf = (left) => ({ kind: 'opening', period: null, name: null, left });

const oldestFirst = (day) => (a, b) =>
  a[day] === b[day] ? a.seq - b.seq : a[day] < b[day] ? -1 : 1;

/** The opening debt in parts, oldest first: what is known of no month, and then month by month. */
export function openingDebtsOf({ openingBalance, openingMonths, openingDebtCovered }, openedOn) {
  let undated = Math.max(0, -openingBalance);
  const dated = [];
  for (const month of [...(openingMonths ?? [])].sort(oldestFirst('period')).reverse()) {
    const amount = Math.min(month.amount, undated);
    const dueDate = [firstDayOf(month.period), openedOn].sort()[0];
    if (amount > 0)
      dated.unshift({ kind: 'dues', name: null, period: month.period, dueDate, amount });
    undated -= amount;
  }
  const parts = [
    { ...oldBalanceOf(), amount: undated, dueDate: dated[0]?.dueDate ?? openedOn },
    ...dated,
  ];
  return lessCovered(
    parts.map((part) => ({ ...part, left: part.amount })),
    openingDebtCovered,
  );
}

/** These parts of one debt or sum of money, once `amount` more is covered, the first of them first. */
export function lessCovered(parts, amount) {
  let rest = amount;
  return parts.map((part, i) => {
    const taken = i < parts.length - 1 ? Math.min(part.left, rest) : rest;
    rest -= taken;
    return { ...part, left: part.left - taken };
  });
}

/** `rows` are the unit's `{ charges, payments, refunds, links, households }`. Those long settled may be left out. */
export function unitBookOf(
  unit,
  { charges = [], payments = [], refunds = [], links = [], households = [] },
  openedOn,
) {
  const { id: unitId, openingBalance, openingCreditUsed, bills } = unit;
  const tenancies = households.filter(isTenancy);
  const debts = [
    ...charges.map(({ id, ...charge }) => ({ ...charge, chargeId: id, left: unpaidOf(charge) })),
    // A refund is covered by the money that it paid back. If that is voided, it is owed.
    ...refunds.map((refund) => ({
      refundId: refund.id,
      tenantId: tenancies.find(({ id }) => id === refund.householdId)?.id ?? null,
      seq: refund.seq,
      kind: 'refund',
      name: null,
      period: periodOf(refund.date),
      dueDate: refund.date,
      amount: refund.amount,
      left: unpaidOf(refund),
    })),
  ];
  const money = payments
    .filter(({ status }) => status === 'confirmed')
    .map(({ id, seq, householdId, date, amount, used }) => ({
      paymentId: id,
      seq,
      householdId,
      date,
      left: amount - used,
    }));
  return {
    unitId,
    bills,
    links,
    households: householdsOf(unit, households),
    debts: [...openingDebtsOf(unit, openedOn), ...debts.sort(oldestFirst('dueDate'))].map(
      (debt) => ({ tenantId: tenantOf(debt, tenancies), ...debt }),
    ),
    money: [
      { date: openedOn, left: Math.max(0, openingBalance) - openingCreditUsed },
      ...money.sort(oldestFirst('date')),
    ],
    pending: payments.filter(({ status }) => status === 'pending'),
  };
}
