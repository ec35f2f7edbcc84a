import {
  addMonths,
  dayOfMonth,
  monthsBetween,
  periodOf,
  periodRuns,
  periodsBetween,
} from './days.js';
import { sumOf } from './money.js';
import { cycleOf, feesUnder, lastMonthOf } from './fee-plan.js';

/** Opening figures taken mid-month already hold that month's dues. */
export const firstDuesPeriod = (openedOn) =>
  addMonths(periodOf(openedOn), dayOfMonth(openedOn) === 1 ? 0 : 1);

/** The month to offer: the first of the first unbilled cycle, from now or from where billing stopped. */
export function nextDuesPeriod({ billedPeriods, openedOn, today, cycles = [] }) {
  const month = periodOf(today);
  const lastPast = billedPeriods
    .filter((period) => period <= month)
    .sort()
    .pop();
  let period =
    lastPast ?? [month, firstDuesPeriod(openedOn), cycles[0]?.from ?? month].sort().pop();
  while (billedPeriods.includes(period)) period = addMonths(period, 1);
  return cycleOf(cycles, period).period;
}

export const monthsOf = (charge) => periodsBetween(charge.period, lastMonthOf(charge));

export const hasAmounts = (request) => Boolean(request.amountPerUnit || request.total);

/** Each chosen unit's fee for a cycle: by the request's own amounts if it has any, or by the plan. */
export function feesAskedFor(units, plan, request) {
  const chosen = request.unitIds && new Set(request.unitIds);
  return feesUnder(units, hasAmounts(request) ? request : plan)
    .filter(({ unitId }) => !chosen || chosen.has(unitId))
    .map(({ unitId, amount }) => ({ unitId, amount: request.overrides?.[unitId] ?? amount }));
}

/**
 * The charges that these fees come to, as `{ unitId, amount, period, months }`. A unit pays for those
 * of the cycle's months that its `billed` dues do not hold, in proportion unless it has an override.
 */
export function duesDrafts(fees, cycle, billed, overrides = {}) {
  const taken = new Set(
    billed.flatMap((charge) => monthsOf(charge).map((period) => charge.unitId + period)),
  );
  const periods = monthsOf(cycle);
  return fees.flatMap(({ unitId, amount: fee }) => {
    const [run] = periodRuns(periods.filter((period) => !taken.has(unitId + period)));
    if (!run) return [];
    const months = monthsBetween(...run) + 1;
    const amount = overrides[unitId] ?? Math.floor((fee * months) / (cycle.plan?.cycleMonths ?? 1));
    return [{ unitId, amount, period: run[0], months }];
  });
}

/** A billed month as a correction names it. The version decides; the rest says how it has changed. */
export const monthAsSeen = ({ version, charges, dueDate }) => ({
  version,
  total: sumOf(charges),
  dueDate,
});
