import {
  billableUnits,
  isMonthly,
  netOf,
  periodsOfYear,
  previewOf,
  sumOf,
  unpaidIn,
} from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { wholeList } from '../../shared/paging.js';
import { found } from '../../shared/refusals.js';
import { allUnits } from '../units/lookup.js';
import { duesOf } from './service.js';

async function monthsOf(ctx, first, last) {
  const { store, building } = ctx;
  const where = { buildingId: building.id, period: { gte: first, lte: last } };
  const [units, runs, billed] = await Promise.all([
    allUnits(ctx, ['id', 'archived', 'account']),
    store.duesRuns.find(where, {
      order: ['period', 'seq'],
      descending: true,
      fields: ['period', 'dueDate', 'voidReason'],
    }),
    store.charges.sums(
      { ...where, voidReason: null },
      { by: ['period', 'kind'], of: ['amount', 'waived'] },
    ),
  ]);
  const debts = units.map(({ id, account }) => [id, unpaidIn(account, first, last).months]);

  const months = Object.entries(groupBy(runs, (run) => run.period)).map(([period, own]) => {
    const expected = sumOf(
      billed.filter((sum) => sum.period === period && isMonthly(sum.kind)),
      netOf,
    );
    const unpaid = debts
      .map(([unitId, months]) => ({ unitId, amount: months.get(period)?.monthly }))
      .filter(({ amount }) => amount > 0);
    const run = own.findLast(({ voidReason }) => !voidReason) ?? own[0];
    return { ...run, expected, collected: expected - sumOf(unpaid), unpaid };
  });
  return { units, months };
}

export async function listDuesMonths(ctx) {
  const periods = periodsOfYear(ctx.query.year);
  const { months } = await monthsOf(ctx, periods[0], periods.at(-1));
  return wholeList(
    months.map(({ unpaid, ...month }) => ({ ...month, unpaidCount: unpaid.length })),
  );
}

export async function showDuesMonth(ctx) {
  const { period } = ctx.params;
  const [{ units, months }, dues] = await Promise.all([
    monthsOf(ctx, period, period),
    duesOf(ctx, period),
  ]);
  const billed = previewOf(dues);
  return {
    ...found(months[0]),
    unbilled: billableUnits(units)
      .map(({ id }) => id)
      .filter((id) => !billed[id]),
  };
}
