import { notebookRow, periodsOfYear, sumOf } from '@sullam/ledger';
import { allUnits } from '../units/lookup.js';

export async function showNotebook(ctx) {
  const { store, building, params, today } = ctx;
  const periods = periodsOfYear(params.year);
  const [units, { byUnit, byPeriod }] = await Promise.all([
    allUnits(ctx, ['id', 'account']),
    store.billedInYear(building.id, periods[0], periods.at(-1)),
  ]);
  const rows = units.map(({ id, account }) => ({
    unitId: id,
    ...notebookRow(account, byUnit.get(id) ?? 0, periods, today),
  }));
  const months = periods.map((period, index) => {
    const charges = byPeriod.filter((charge) => charge.period === period);
    const expected = sumOf(charges);
    return {
      period,
      charges,
      expected,
      collected: expected - sumOf(rows, (row) => row.left[index] ?? 0),
    };
  });
  return { months, rows };
}
