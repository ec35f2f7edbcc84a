import { isYear, periodOf, spanIn } from '@sullam/ledger';

export const periodName = (f, period) => (isYear(period) ? f.yearName(period) : f.month(period));

/** The months of a year that is not the calendar's. */
export function yearMonths(f, building, period) {
  const first = periodOf(spanIn(building, period)[0]);
  const isShifted = isYear(period) && !first.endsWith('-01');
  return isShifted && f.with({ year: null }).cycle({ period: first, months: 12 });
}

/** An amount of the fund, which may be below zero, with no currency. */
export const signedAmount = (f, value) =>
  value < 0 ? f.t('common.deficit', { amount: f.amount(value) }) : f.amount(value);

export const feeTitle = (f, { cycleMonths, splitMode }) =>
  f.t(splitMode ? `budget.totalEvery.${cycleMonths}` : `budget.feeEvery.${cycleMonths}`);
