import { monthsBetween, periodOf } from './days.js';
import { lastMonthOf } from './fee-plan.js';
import { netOf, sumOf } from './money.js';
import { leftOf } from './unit-book.js';

function stateOf(debts, period, coming, today) {
  if (debts.length === 0) {
    // Spare money shows on the coming months that it will cover once they are billed.
    const place = monthsBetween(coming.from, period);
    return place >= 0 && place < coming.covered ? 'ahead' : 'none';
  }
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

/** What a row owes from before its year through the month at `index`. */
export const owedThrough = ({ earlier, left }, index) =>
  left.slice(0, index + 1).reduce((sum, amount) => sum + amount, earlier);
