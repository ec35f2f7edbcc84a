import {
  isYear,
  owedToPeople,
  periodAway,
  periodOf,
  periodsBetween,
  spanIn,
  sumOf,
  totalsOf,
  yearOf,
} from '@sullam/ledger';
import { mapValues, partition } from 'es-toolkit';
import { againstBudget } from '../budgets/service.js';
import { firstDayOfBooks } from '../buildings/opening.js';
import { closingOn } from './closing.js';
import { TERMS, changeBy, otherIncomeIn, repairIncomeIn, spendingIn, termsIn } from './sums.js';

/** The units that the viewer may see whose balances have this sign. */
function balancesFor(viewer, units, asOf, sign) {
  const wasTheirs = (id) => viewer.owesFor(id) && asOf >= viewer.seesFrom(id);
  return units
    .filter(
      ({ id, balance }) => sign * balance > 0 && (viewer.can('seeOtherUnits') || wasTheirs(id)),
    )
    .map(({ id, label, ownerName, balance }) => ({
      unitId: id,
      label,
      ownerName: viewer.opens(id) ? ownerName : null,
      balance,
      amount: sign * balance,
    }));
}

/** A period's first and `last` day, and the day that its figures are `asOf`. */
export function daysOf({ building, today }, period) {
  const [from, last] = spanIn(building, period);
  return { from, last, asOf: last < today ? last : today };
}

/** What only those who see expenses are told. */
async function detailsOf(ctx, days) {
  const { building, viewer, params } = ctx;
  if (!viewer.can('seeExpenses'))
    return { repairIncome: null, bySource: [], byCategory: [], budget: null };
  const [repairs, bySource, byCategory] = await Promise.all(
    [repairIncomeIn, otherIncomeIn, spendingIn].map((sums) => sums(ctx, days)),
  );
  const year = yearOf(building, days.gte);
  const yearSoFar = () =>
    isYear(params.period)
      ? byCategory
      : spendingIn(ctx, { ...days, gte: spanIn(building, year)[0] });
  return {
    repairIncome: viewer.seesTotals(repairs.map(({ unitId }) => ({ id: unitId })))
      ? sumOf(repairs, ({ forRepairs }) => forRepairs)
      : null,
    bySource,
    byCategory,
    budget: await againstBudget(ctx, year, yearSoFar),
  };
}

export async function showReport(ctx) {
  const { building, viewer } = ctx;
  const { period } = ctx.params;
  const { from, last, asOf } = daysOf(ctx, period);
  const periodBefore = periodAway(period, -1);
  const day = { gte: spanIn(building, periodBefore)[0], lte: asOf };
  const [closing, beganOn, sums, details] = await Promise.all([
    closingOn(ctx, asOf),
    firstDayOfBooks(ctx),
    termsIn(ctx, day),
    detailsOf(ctx, { gte: from, lte: asOf }),
  ]);
  const [cash, earlier] = partition(sums, (sum) => sum.day >= from);
  const { totalArrears = null, totalCredit = null } = viewer.seesTotals(closing.units)
    ? totalsOf(closing.units)
    : {};
  function termsOf(some) {
    const terms = mapValues(TERMS, (source) => sumOf(some.filter((sum) => sum.source === source)));
    // Other income is hidden along with the expenses, and the report must still add up.
    return viewer.can('seeExpenses')
      ? terms
      : {
          ...terms,
          income: terms.income + terms.otherIncome,
          otherIncome: 0,
          hidesOtherIncome: true,
        };
  }

  return {
    period,
    asOf,
    beganOn,
    openingBalance: closing.fund - changeBy(cash),
    ...termsOf(cash),
    closingBalance: closing.fund,
    before: beganOn < from ? { period: periodBefore, change: changeBy(earlier) } : null,
    cashAccounts: viewer.can('readBooks') ? closing.cashAccounts : null,
    owedToPeople: viewer.can('readBooks') ? owedToPeople(closing.cashAccounts) : null,
    totalArrears,
    totalCredit,
    ...details,
    byMonth: periodsBetween(periodOf(from), periodOf(last)).map((month) => ({
      period: month,
      ...termsOf(cash.filter((sum) => periodOf(sum.day) === month)),
    })),
    arrears: balancesFor(viewer, closing.units, asOf, -1),
    credits: balancesFor(viewer, closing.units, asOf, 1),
  };
}
