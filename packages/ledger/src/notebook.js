import { finalBalanceOf, unpaidIn } from './account.js';
import { monthsBetween, periodOf } from './days.js';

/**
 * A unit's line of the notebook. `billed` has a bit for each of `periods` with a live charge.
 * A state is `paid`, `ahead`, `owed`, `partial`, `notDue` or `none`, and `left` is what is unpaid.
 */
export function notebookRow(account, billed, periods, today) {
  const { months, earlier } = unpaidIn(account, periods[0], periods.at(-1));
  const thisMonth = periodOf(today);
  const [lastBilled = thisMonth, usual] = account.usual ?? [];
  // Spare credit shows on the coming months that it will cover once they are billed.
  const spareMonths = usual ? Math.floor(finalBalanceOf(account) / usual) : 0;

  function stateOf(period, index) {
    if (!(billed & (1 << index))) {
      const place =
        spareMonths > 0 &&
        Math.min(monthsBetween(lastBilled, period), monthsBetween(thisMonth, period) + 1);
      return place > 0 && place <= spareMonths ? 'ahead' : 'none';
    }
    const rows = account.recent.filter((row) => row[1] === period);
    const isDue = rows.length === 0 || rows[0][0] <= today;
    const left = months.get(period)?.left;
    if (!left) return isDue || period < thisMonth ? 'paid' : 'ahead';
    const sum = (list) => list.reduce((total, row) => total + row[2], 0);
    if (left <= sum(rows.filter(([dueDate]) => dueDate > today))) return 'notDue';
    return left < sum(rows) || period === account.paidTo ? 'partial' : 'owed';
  }

  const left = months.size > 0 ? periods.map((period) => months.get(period)?.left ?? 0) : [];
  return { earlier, states: periods.map(stateOf), left };
}

/** What a row owes from before its year through the month at `index`. */
export const owedThrough = ({ earlier, left }, index) =>
  left.slice(0, index + 1).reduce((sum, amount) => sum + amount, earlier);
