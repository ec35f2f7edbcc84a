import { FLOWS, addMonths, firstDayOf, periodOf, periodsBetween, sumOf } from '@sullam/ledger';
import { firstDayOfBooks } from '../buildings/opening.js';

const MONTHS_BACK = 5;
const SOURCES = ['payment', 'income', 'expense', 'refund'];

/** The fund at the end of each of the last months since the books began, and today. */
export async function fundTrend(ctx) {
  const { store, building, viewer, today } = ctx;
  if (!viewer.can('readBooks')) return null;
  const first = addMonths(today, -MONTHS_BACK);
  const [beganOn, sums] = await Promise.all([
    firstDayOfBooks(ctx),
    store.movements.sums(
      { buildingId: building.id, source: SOURCES, day: { gte: firstDayOf(addMonths(first, 1)) } },
      { by: ['source', 'day'] },
    ),
  ]);
  const changeAfter = (period) =>
    sumOf(
      sums.filter(({ day }) => periodOf(day) > period),
      ({ source, amount }) => FLOWS[source] * amount,
    );
  return periodsBetween(first, periodOf(today))
    .filter((period) => period >= periodOf(beganOn))
    .map((period) => ({ period, balance: building.fundBalance - changeAfter(period) }));
}
