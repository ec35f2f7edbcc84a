import { addMonths, monthsBetween, periodOf } from './days.js';
import { inProportion, lastMonthOf } from './fee-plan.js';
import { isTenancy } from './households.js';
import { sumOf } from './money.js';
import { hasBegun, isInstalment, leftOf } from './unit-book.js';

// A bill is something that a unit will go on being charged: `{ kind, sourceId, amount }`, in the
// month `from` and `every` so many months after it, up to the month `until` if it has one.

const MONTHS_SHOWN = 12;
const MOST_MONTHS = 120;

/** What a bill asks in a month. Dues are for the months of their cycle that are still to bill. */
function amountIn({ kind, amount, from, until, every }, period, isBilled) {
  const isOpen = (month) => month >= from && (!until || month <= until) && !isBilled(month);
  if (!isOpen(period)) return 0;
  const into = monthsBetween(from, period) % every;
  if (kind !== 'dues') return into === 0 ? amount : 0;
  if (into > 0 && isOpen(addMonths(period, -1))) return 0;
  let months = 1;
  while (into + months < every && isOpen(addMonths(period, months))) months += 1;
  return inProportion(amount, every, months);
}

function unbilledIn({ bills, debts }, period) {
  const holds = ({ kind, sourceId }, month) =>
    debts.some(
      (debt) =>
        debt.kind === kind &&
        debt.period <= month &&
        month <= lastMonthOf(debt) &&
        (!sourceId || debt.sourceId === sourceId),
    );
  return bills
    .map((bill) => ({ ...bill, amount: amountIn(bill, period, (month) => holds(bill, month)) }))
    .filter(({ amount }) => amount > 0);
}

/** The spare money of tenants who have left, which is theirs and pays no coming bill. */
const heldForFormer = ({ households, money }) =>
  sumOf(
    households
      .filter((one) => isTenancy(one) && one.state === 'former' && !one.leftSpare)
      .flatMap(({ id }) => money.filter(({ householdId }) => householdId === id)),
    leftOf,
  );

/**
 * What the unit will be asked for next, instalments aside: the `amounts` of twelve months `from` a
 * first, and how many months its spare money covers, less what is `held` for former tenants.
 */
export function comingBills(book, today) {
  const month = periodOf(today);
  const billedAhead = book.debts.filter((debt) => !hasBegun(debt, today) && !isInstalment(debt));
  const askedIn = (period) =>
    sumOf(unbilledIn(book, period)) +
    sumOf(
      billedAhead.filter((debt) => debt.period === period),
      leftOf,
    );
  // This month is one of them only until its dues are billed. What is left of it joins the next.
  const from = unbilledIn(book, month).some(({ kind }) => kind === 'dues')
    ? month
    : addMonths(month, 1);
  const amountAt = (index) =>
    askedIn(addMonths(from, index)) + (index === 0 && from > month ? askedIn(month) : 0);

  const held = heldForFormer(book);
  let spare = sumOf(book.money, leftOf) - held;
  let covered = 0;
  for (let index = 0; index < MOST_MONTHS && (spare > 0 || covered > 0); index += 1) {
    const amount = amountAt(index);
    if (amount > spare) {
      // The months between two bills are paid for with the first.
      covered &&= index;
      break;
    }
    spare -= amount;
    if (amount > 0) covered = index + 1;
  }
  return {
    from,
    amounts: Array.from({ length: MONTHS_SHOWN }, (_, index) => amountAt(index)),
    covered,
    ...(held > 0 && { held }),
  };
}

export const spareForComing = ({ spare, coming }) => spare - (coming?.held ?? 0);

/** What settles a unit and pays this many months ahead, beyond its spare money and what is on its way. */
export const amountAhead = ({ toPay, spare, coming }, months, onItsWay = 0) =>
  Math.max(
    0,
    toPay +
      sumOf(coming.amounts.slice(0, months), Number) -
      spareForComing({ spare, coming }) -
      onItsWay,
  );
