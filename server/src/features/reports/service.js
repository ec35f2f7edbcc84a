import {
  FLOWS,
  owedToPeople,
  periodOf,
  periodsBetween,
  spanOf,
  sumOf,
  totalsOf,
} from '@sullam/ledger';
import { mapValues } from 'es-toolkit';
import { closingOn } from './closing.js';

/** The four terms of the fund, each with the source of its movements. */
const TERMS = { income: 'payment', otherIncome: 'income', expenses: 'expense', refunds: 'refund' };

function arrearsFor(viewer, units, asOf) {
  const wasTheirs = (id) => viewer.owesFor(id) && asOf >= viewer.seesFrom(id);
  return units
    .filter(({ id, balance }) => balance < 0 && (viewer.can('seeOtherUnits') || wasTheirs(id)))
    .map(({ id, label, ownerName, balance }) => ({
      unitId: id,
      label,
      ownerName: viewer.opens(id) ? ownerName : null,
      balance,
      amount: -balance,
    }));
}

export async function showReport(ctx) {
  const { store, building, viewer, params, today } = ctx;
  const [from, last] = spanOf(params.period);
  const asOf = last < today ? last : today;
  const where = { buildingId: building.id, day: { gte: from, lte: asOf } };
  const [closing, cash, categories] = await Promise.all([
    closingOn(ctx, asOf),
    store.movements.sums({ ...where, source: Object.values(TERMS) }, { by: ['source', 'day'] }),
    viewer.can('seeExpenses')
      ? store.movements.sums({ ...where, source: 'expense' }, { by: ['category'] })
      : [],
  ]);
  const { totalArrears = null, totalCredit = null } = viewer.seesTotals(closing.units)
    ? totalsOf(closing.units)
    : {};
  function termsIn(period) {
    const terms = mapValues(TERMS, (source) =>
      sumOf(cash.filter((sum) => sum.source === source && sum.day.startsWith(period))),
    );
    // Other income is hidden along with the expenses, and the report must still add up.
    return viewer.can('seeExpenses')
      ? terms
      : { ...terms, income: terms.income + terms.otherIncome, otherIncome: null };
  }

  return {
    period: params.period,
    asOf,
    openingBalance: closing.fund - sumOf(cash, ({ source, amount }) => FLOWS[source] * amount),
    ...termsIn(params.period),
    closingBalance: closing.fund,
    cashAccounts: viewer.can('readBooks') ? closing.cashAccounts : null,
    owedToPeople: viewer.can('readBooks') ? owedToPeople(closing.cashAccounts) : null,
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
