import { addMonths, monthsAfter, monthsBetween, periodOf } from './days.js';
import { splitByWeights } from './split.js';

export const MONTHS_APART = { monthly: 1, yearly: 12 };

export const FREQUENCIES = Object.keys(MONTHS_APART);

/**
 * A rule's first date on or after `day`, or null past its end. Each date is counted from the
 * start, so that a rule from 31 January comes back to the 31st after February.
 */
function dateOnOrAfter({ startDate, endDate, frequency }, day) {
  const step = MONTHS_APART[frequency];
  const months = Math.max(0, Math.floor(monthsBetween(startDate, day) / step)) * step;
  const date = [months, months + step]
    .map((count) => monthsAfter(startDate, count))
    .find((one) => one >= day);
  return endDate && date > endDate ? null : date;
}

/** The rule's `due` dates from `from` through today, and the `next` one after them. */
export function datesDue(rule, from, today) {
  const due = [];
  let next = dateOnOrAfter(rule, from);
  while (next && next <= today) {
    due.push(next);
    next = dateOnOrAfter(rule, monthsAfter(`${periodOf(next)}-01`, 1));
  }
  return { due, next };
}

/** The last month in which a rule can bill, or null if it has no end. */
export function lastPeriodOf({ startDate, endDate }) {
  if (!endDate) return null;
  return addMonths(
    endDate,
    monthsAfter(startDate, monthsBetween(startDate, endDate)) > endDate ? -1 : 0,
  );
}

/** Each unit's share cut into monthly instalments that add up to it exactly. */
export function instalmentsOf(shares, firstDue, count) {
  const dates = Array.from({ length: count }, (_, i) => monthsAfter(firstDue, i));
  return shares.flatMap(({ unitId, amount: share }) =>
    splitByWeights(share, Array(count).fill(1)).map((amount, i) => ({
      unitId,
      amount,
      period: periodOf(dates[i]),
      dueDate: dates[i],
    })),
  );
}
