import { sumOf } from '@sullam/ledger';

const LIVE = { voidReason: null };

/** The four terms of the fund, each with its table, the rows that count, and its sign. */
const TERMS = {
  income: ['payments', { status: 'confirmed' }, 1],
  otherIncome: ['incomes', LIVE, 1],
  expenses: ['expenses', LIVE, -1],
  refunds: ['refunds', LIVE, -1],
};

const TERM_NAMES = Object.keys(TERMS);

export function sumsOfTerm({ store, building }, term, date, by) {
  const [table, counted] = TERMS[term];
  return store[table].sums({ buildingId: building.id, date, ...counted }, { by });
}

/** Each term's sums over these days, as `{ income: rows, … }`. */
export async function cashSums(ctx, date, by) {
  return Object.fromEntries(
    await Promise.all(
      TERM_NAMES.map(async (term) => [term, await sumsOfTerm(ctx, term, date, by?.(term))]),
    ),
  );
}

export const netCash = (sums) => sumOf(TERM_NAMES, (term) => TERMS[term][2] * sumOf(sums[term]));
