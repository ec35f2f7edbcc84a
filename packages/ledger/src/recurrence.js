import { addMonths, dayOfMonth, dueDateIn, firstDayOf, monthsBetween, periodOf } from './days.js';
import { splitByWeights } from './split.js';

export const MONTHS_APART = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };

export const FREQUENCIES = Object.keys(MONTHS_APART);

/** The date `count` months after a start. A `dueDay` outlasts a start in a month too short for it. */
const dateAfter = (start, count, dueDay) =>
  count === 0 ? start : dueDateIn(addMonths(start, count), dueDay ?? dayOfMonth(start));

/**
 * A rule's first date on or after `day`, or null past its end. Each date is counted from the
 * start, so that a rule from 31 January comes back to the 31st after February.
 */
function dateOnOrAfter({ startDate, endDate, frequency, dueDay }, day) {
  const step = MONTHS_APART[frequency];
  const months = Math.max(0, Math.floor(monthsBetween(startDate, day) / step)) * step;
  const date = [months, months + step]
    .map((count) => dateAfter(startDate, count, dueDay))
    .find((one) => one >= day);
  return endDate && date > endDate ? null : date;
}

/** The rule's `due` dates from `from` through today, and the `next` one after them. */
export function datesDue(rule, from, today) {
  const due = [];
  let next = dateOnOrAfter(rule, from);
  while (next && next <= today) {
    due.push(next);
    next = dateOnOrAfter(rule, firstDayOf(addMonths(next, 1)));
  }
  return { due, next };
}

/** The last month in which a rule can bill, or null if it has no end. */
export function lastPeriodOf({ startDate, endDate, dueDay }) {
  if (!endDate) return null;
  return addMonths(
    endDate,
    dateAfter(startDate, monthsBetween(startDate, endDate), dueDay) > endDate ? -1 : 0,
  );
}

/** Each unit's share cut into instalments that add up to it exactly. */
export function instalmentsOf(shares, firstDue, count, { everyMonths = 1, dueDay } = {}) {
  const dates = Array.from({ length: count }, (_, i) =>
    dateAfter(firstDue, i * everyMonths, dueDay),
  );
  return shares.flatMap(({ unitId, amount: share }) =>
    splitByWeights(share, Array(count).fill(1)).map((amount, i) => ({
      unitId,
      amount,
      period: periodOf(dates[i]),
      dueDate: dates[i],
    })),
  );
}
