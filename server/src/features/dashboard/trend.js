import { addMonths, firstDayOf, periodOf, periodsBetween } from '@sullam/ledger';
import { firstDayOfBooks } from '../buildings/opening.js';
import { changeBy, termsIn } from '../reports/sums.js';

const MONTHS_BACK = 5;

/** The fund at the end of each of the last months since the books began, and today. */
export async function fundTrend(ctx) {
  const { building, viewer, today } = ctx;
  if (!viewer.can('readBooks')) return null;
  const first = addMonths(today, -MONTHS_BACK);
  const [beganOn, sums] = await Promise.all([
    firstDayOfBooks(ctx),
    termsIn(ctx, { gte: firstDayOf(addMonths(first, 1)) }),
  ]);
  const changeAfter = (period) => changeBy(sums.filter(({ day }) => periodOf(day) > period));
  return periodsBetween(first, periodOf(today))
    .filter((period) => period >= periodOf(beganOn))
    .map((period) => ({ period, balance: building.fundBalance - changeAfter(period) }));
}
