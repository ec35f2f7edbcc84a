import { addMonths, monthsBetween, periodOf } from './days.js';
import { cycleOf, lastMonthOf } from './fee-plan.js';
import { netOf, sumOf } from './money.js';
import { coverage, isChosenBy } from './settle.js';
import { leftOf } from './unit-book.js';

/** The months that the notebook opens with: a year back, and half a year on. */
export const latestMonths = (today) => ({
  first: addMonths(today, -11),
  last: addMonths(today, 6),
});

/** Spare money shows on the coming months that it will cover once they begin. */
export function isPaidAhead(coming, period) {
  const place = monthsBetween(coming.from, period);
  return place >= 0 && place < coming.covered;
}

function stateOf(debts, period, coming, today) {
  if (debts.length === 0) return isPaidAhead(coming, period) ? 'ahead' : 'none';
  if (sumOf(debts, netOf) === 0) return 'waived';
  const due = debts.filter(({ dueDate }) => dueDate <= today);
  const left = sumOf(debts, leftOf);
  if (left === 0) return due.length > 0 || period < periodOf(today) ? 'paid' : 'ahead';
  if (sumOf(due, leftOf) === 0) return 'notDue';
  return left < sumOf(debts, netOf) ? 'partial' : 'owed';
}

/**
 * A unit's line of the notebook, from its `debts` of these periods. A state is `paid`, `ahead`,
 * `owed`, `partial`, `notDue`, `waived` or `none`. A cycle's dues give their state to all its
 * months. `left` is what is unpaid under each month, if anything is.
 */
export function notebookRow(debts, { coming }, periods, today) {
  const months = periods.map((period) => debts.filter((debt) => debt.period === period));
  const cycles = debts.filter((debt) => debt.months > 1);
  return {
    states: months.map((own, i) =>
      stateOf(
        [
          ...own,
          ...cycles.filter((debt) => debt.period < periods[i] && periods[i] <= lastMonthOf(debt)),
        ],
        periods[i],
        coming,
        today,
      ),
    ),
    left: debts.some(leftOf) ? months.map((own) => sumOf(own, leftOf)) : [],
  };
}

/** What a row owes from before its first month through the month at `index`. */
export const owedThrough = ({ earlier, left }, index) =>
  left.slice(0, index + 1).reduce((sum, amount) => sum + amount, earlier);

/**
 * At most `slots` columns of a page that ends at the month `last`, each from its `period` `through` a
 * month. A billed cycle that would take over half of them leaves out its empty months. When something is owed
 * from before the page, the first column `isEarlier`.
 */
export function notebookColumns({ months, rows }, cycles, last, slots) {
  function columnsOf({ period, charges }, index) {
    const cycle = cycleOf(cycles ?? [], period);
    const through = lastMonthOf(cycle);
    const start = months[index - monthsBetween(cycle.period, period)];
    const isFolded =
      cycle.months > slots / 2 && (!start || start.charges.some((one) => one.months > 1));
    if (isFolded && charges.length === 0) return [];
    const filed = months.filter(
      (one) => one.charges.length > 0 && cycle.period <= one.period && one.period <= through,
    );
    const isWhole = isFolded && period === cycle.period && filed.length === 1;
    return [{ index, period, through: isWhole ? through : period }];
  }
  const columns = months
    .filter(({ period }) => period <= last)
    .flatMap(columnsOf)
    .slice(-slots);
  const [first, ...others] = columns;
  if (!rows.some((row) => owedThrough(row, first.index - 1) > 0)) return columns;
  return columns.length < slots
    ? [{ index: first.index - 1, period: addMonths(first.period, -1), isEarlier: true }, ...columns]
    : [{ ...first, isEarlier: true }, ...others];
}

/** What is open of a row's later instalments in this month. */
export const instalmentsIn = ({ instalments = [] }, period) =>
  sumOf(
    instalments.filter((one) => one.period === period),
    leftOf,
  );

/** The parts of a unit's waiting payments that are for the row's later instalments, by `period`. */
export function waitingForLater({ instalments = [] }, { waitingPayments = [] }) {
  const open = instalments.map((one) => ({ ...one }));
  return waitingPayments.flatMap((payment) => {
    const chosen = open.filter(isChosenBy(payment));
    const { covers } = coverage(chosen, payment.amount);
    covers.forEach(({ amount }, index) => (chosen[index].left -= amount));
    return covers.map((part) => ({ ...part, householdId: payment.householdId }));
  });
}

const UNPAID = ['owed', 'partial', 'notDue'];

/**
 * The `state` of one cell and what is `left` in it. One that `isEarlier` sums all through `index`.
 * Money that is `waiting` to sync or `pending` shows where it will land, so nobody is asked twice.
 */
export function notebookCell({ row, unit }, { index, period, isEarlier }) {
  const { waitingAmount = 0, pending = 0, coming } = unit;
  const owed = owedThrough(row, index);
  const left = isEarlier ? owed : (row.left[index] ?? 0);
  const state = isEarlier ? (left > 0 ? 'owed' : 'none') : (row.states[index] ?? 'none');
  if (!UNPAID.includes(state)) return { state, left };
  if (state === 'notDue' && isPaidAhead(coming, period) && instalmentsIn(row, period) === 0)
    return { state: 'ahead', left: 0 };
  const later = waitingForLater(row, unit);
  const reaching = waitingAmount - sumOf(later.filter((part) => part.period > period));
  const rest = Math.max(0, owed - reaching);
  const own = Math.min(rest, left - sumOf(later.filter((part) => part.period === period)));
  if (own < left || rest === 0) return { state: 'waiting', left: own };
  return { state: rest <= pending ? 'pending' : state, left };
}
