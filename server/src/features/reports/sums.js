import { FLOWS, sumOf } from '@sullam/ledger';

// Each query takes the days to sum, as `{ gte, lte }`.

const largestFirst = (sums, key) =>
  sums
    .map((sum) => ({ [key]: sum[key], amount: sum.amount }))
    .sort((a, b) => b.amount - a.amount || a[key].localeCompare(b[key]));

export async function spendingIn({ store, building }, day) {
  const where = { buildingId: building.id, day, source: 'expense' };
  return largestFirst(await store.movements.sums(where, { by: ['category'] }), 'category');
}

export async function otherIncomeIn({ store, building }, date) {
  const where = { buildingId: building.id, date, voidReason: null };
  return largestFirst(await store.incomes.sums(where, { by: ['source'] }), 'source');
}

/** Each unit's payments `forRepairs`. It is what their receipts name, and so never changes. */
export const repairIncomeIn = ({ store, building }, date) =>
  store.payments.sums(
    { buildingId: building.id, date, status: 'confirmed', forRepairs: { isSet: true } },
    { by: ['unitId'], of: ['forRepairs'] },
  );

/** The four terms of the fund, each with the source of its movements. */
export const TERMS = {
  income: 'payment',
  otherIncome: 'income',
  expenses: 'expense',
  refunds: 'refund',
};

/** The terms' sums for each `source` and `day`. */
export const termsIn = ({ store, building }, day) =>
  store.movements.sums(
    { buildingId: building.id, day, source: Object.values(TERMS) },
    { by: ['source', 'day'] },
  );

/** What some of those sums add to the fund. */
export const changeBy = (sums) => sumOf(sums, ({ source, amount }) => FLOWS[source] * amount);
