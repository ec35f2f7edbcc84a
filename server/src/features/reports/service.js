import { periodOf, periodsBetween, spanOf, sumOf, totalsOf } from '@sullam/ledger';
import { mapValues } from 'es-toolkit';
import { closingOn } from './closing.js';
import { cashSums, netCash, sumsOfTerm } from './movements.js';

function arrearsFor(viewer, units, asOf) {
  const wasTheirs = (id) => viewer.holds(id) && asOf >= viewer.seesFrom(id);
  return units
    .filter(({ id, balance }) => balance < 0 && (viewer.seesOtherUnits || wasTheirs(id)))
    .map(({ id, label, ownerName, balance }) => ({
      unitId: id,
      label,
      ownerName: viewer.opens(id) ? ownerName : null,
      balance,
      amount: -balance,
    }));
}

export async function showReport(ctx) {
  const { viewer, params, today } = ctx;
  const [from, last] = spanOf(params.period);
  const asOf = last < today ? last : today;
  const days = { gte: from, lte: asOf };
  const [closing, cash, categories] = await Promise.all([
    closingOn(ctx, asOf),
    cashSums(ctx, days, () => ['date']),
    viewer.seesExpenses ? sumsOfTerm(ctx, 'expenses', days, ['category']) : [],
  ]);
  const { totalArrears = null, totalCredit = null } = viewer.seesTotals(closing.units)
    ? totalsOf(closing.units)
    : {};
  const termsIn = (period) =>
    mapValues(cash, (sums) => sumOf(sums.filter(({ date }) => date.startsWith(period))));

  return {
    period: params.period,
    asOf,
    openingBalance: closing.fund - netCash(cash),
    ...termsIn(params.period),
    closingBalance: closing.fund,
    totalArrears,
    totalCredit,
    byCategory: categories
      .map(({ category, amount }) => ({ category, amount }))
      .sort((a, b) => b.amount - a.amount || a.category.localeCompare(b.category)),
    byMonth: periodsBetween(periodOf(from), periodOf(last)).map((period) => ({
      period,
      ...termsIn(period),
    })),
    arrears: arrearsFor(viewer, closing.units, asOf),
  };
}
