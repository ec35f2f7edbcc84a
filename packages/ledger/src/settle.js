import { keepsOwnMoney } from './households.js';
import { sumOf } from './money.js';
import { hasBegun, isInstalment, leftOf, lessCovered, openDebts } from './unit-book.js';

// A link says that from its `day` on, `amount` of some money covers a debt. One with no
// `paymentId` is from the opening credit, and one with no `chargeId` or `refundId` is to the
// opening debt. An instalment covered before its due date has that date as `earlyUntil`.

export const moneyKey = ({ paymentId }) => paymentId ?? 'opening';
export const debtKey = ({ chargeId, refundId }) => chargeId ?? `refund ${refundId ?? 'none'}`;

function link({ unitId }, { paymentId = null, householdId = null }, debt, amount, day) {
  const { chargeId = null, refundId = null, dueDate } = debt;
  const earlyUntil = isInstalment(debt) && day < dueDate ? dueDate : null;
  return { unitId, householdId, paymentId, chargeId, refundId, amount, day, earlyUntil };
}

/** What `amount` does to these open debts, in their order, and how much is left as `advance`. */
export function coverage(open, amount) {
  const covers = [];
  let advance = amount;
  for (const { chargeId, kind, period, months, name, left } of open) {
    if (advance === 0) break;
    const part = Math.min(left, advance);
    covers.push({ chargeId, kind, period, months, name, amount: part, settled: part === left });
    advance -= part;
  }
  return { covers, advance };
}

const spend = (book, money, open, day) =>
  coverage(open, money.left).covers.map(({ amount }, i) => link(book, money, open[i], amount, day));

/** The book once these links are added to it. */
export function withLinks(book, links) {
  const lessLinks = (items, keyOf) => {
    const sums = new Map();
    for (const one of links) sums.set(keyOf(one), (sums.get(keyOf(one)) ?? 0) + one.amount);
    const changed = new Map();
    for (const [key, amount] of sums) {
      const parts = items.filter((item) => keyOf(item) === key);
      lessCovered(parts, amount).forEach((part, i) => changed.set(parts[i], part));
    }
    return items.map((item) => changed.get(item) ?? item);
  };
  return {
    ...book,
    debts: lessLinks(book.debts, debtKey),
    money: lessLinks(book.money, moneyKey),
    links: [...book.links, ...links],
  };
}

/** The open debts that this money may cover: a tenant's own, or any for the owner. */
function openTo(book, { householdId }) {
  const isBound = book.households.some((one) => one.id === householdId && keepsOwnMoney(one));
  return openDebts(book).filter(({ tenantId }) => !isBound || tenantId === householdId);
}

/** The links that put spare money to the open debts that have begun, oldest first. */
export function settle(book, today) {
  const links = [];
  let rest = book;
  for (const money of book.money.filter(({ left }) => left > 0)) {
    const begun = openTo(rest, money).filter((debt) => hasBegun(debt, today));
    const spent = spend(rest, money, begun, today);
    links.push(...spent);
    rest = withLinks(rest, spent);
  }
  return links;
}

/** Gives a test for the debts that a payment says it is for. */
export const isChosenBy =
  ({ collectionId, chargeIds }) =>
  (debt) =>
    (isInstalment(debt) && debt.sourceId === collectionId) || chargeIds?.includes(debt.chargeId);

/** The open debts in the order that a payment covers them: what it is for, and then the oldest. */
export function payingOrder(open, payment, today) {
  const isChosen = isChosenBy(payment);
  const isLeftAlone = (debt) => payment.paysAhead && isInstalment(debt) && !hasBegun(debt, today);
  return [
    ...open.filter(isChosen),
    ...open.filter((debt) => !isChosen(debt) && !isLeftAlone(debt)),
  ];
}

/** What a form asks for a collection: its open instalments that have begun, or else the next. */
export function nextInstalments(open, collectionId, today) {
  const own = open.filter((debt) => isInstalment(debt) && debt.sourceId === collectionId);
  return sumOf(
    own.filter((debt, i) => i === 0 || hasBegun(debt, today)),
    leftOf,
  );
}

/** Confirms a payment: gives its `links`, the `book` after it, and its receipt's `coverage`. */
export function receive(book, payment, today) {
  const money = {
    paymentId: payment.id,
    householdId: payment.householdId,
    date: payment.date,
    left: payment.amount,
  };
  const open = payingOrder(openTo(book, money), payment, today);
  const links = spend(book, money, open, payment.date);
  return {
    links,
    book: withLinks({ ...book, money: [...book.money, money] }, links),
    coverage: coverage(open, payment.amount),
  };
}

/** The links by which a refund takes the newest spare money that was there on its day. */
export function takeSpare(book, { id: refundId, amount, date }) {
  const spare = book.money.filter(({ left }) => left > 0).reverse();
  const inOrder = [
    ...spare.filter((one) => one.date <= date),
    ...spare.filter((one) => one.date > date),
  ];
  return coverage(inOrder, amount).covers.map((part, i) =>
    link(book, inOrder[i], { refundId }, part.amount, date),
  );
}
