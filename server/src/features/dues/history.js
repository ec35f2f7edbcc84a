import {
  MONTHLY_KINDS,
  billableUnits,
  netOf,
  periodsOfYear,
  previewOf,
  sumOf,
} from '@sullam/ledger';
import { attempt, groupBy, omit } from 'es-toolkit';
import { wholeList } from '../../shared/paging.js';
import { found } from '../../shared/refusals.js';
import { billingOf } from '../fee-plan/plans.js';
import { inUnitOrder } from '../units/lookup.js';
import { readBilledMonth } from './correcting.js';
import { stillToBill } from './month.js';

async function monthsOf(ctx, first, last) {
  const { store, building } = ctx;
  const where = { buildingId: building.id, period: { gte: first, lte: last } };
  const monthly = { ...where, kind: MONTHLY_KINDS };
  const [runs, billed, open] = await Promise.all([
    store.duesRuns.find(where, {
      order: ['period', 'seq'],
      descending: true,
      fields: ['period', 'months', 'dueDate', 'voidReason'],
    }),
    store.charges.sums(
      { ...monthly, voidReason: null },
      { by: ['period'], of: ['amount', 'waived'] },
    ),
    store.openCharges.sums(monthly, { by: ['period', 'unitId'] }),
  ]);
  const [runsIn, billedIn, openIn] = [runs, billed, open].map((rows) =>
    groupBy(rows, ({ period }) => period),
  );

  return Object.entries(runsIn).map(([period, own]) => {
    const expected = sumOf(billedIn[period] ?? [], netOf);
    const unpaid = (openIn[period] ?? []).map(({ unitId, amount }) => ({ unitId, amount }));
    const run = own.findLast(({ voidReason }) => !voidReason) ?? own[0];
    return { ...run, expected, collected: expected - sumOf(unpaid), unpaid };
  });
}

export async function listDuesMonths(ctx) {
  const periods = periodsOfYear(ctx.query.year);
  const months = await monthsOf(ctx, periods[0], periods.at(-1));
  return wholeList(
    months.map(({ unpaid, ...month }) => ({ ...month, unpaidCount: unpaid.length })),
  );
}

export async function showDuesMonth(ctx) {
  const billing = await billingOf(ctx);
  const billed = await readBilledMonth(ctx, billing.plans, ctx.params.period);
  const month = found((await monthsOf(ctx, billed.cycle.period, billed.cycle.period))[0]);
  const amounts = previewOf(billed.charges);
  return {
    ...month,
    version: billed.version,
    charges: billed.charges.map((charge) =>
      omit(charge, ['sourceId', 'kind', 'name', 'voidReason']),
    ),
    unpaid: await inUnitOrder(ctx, month.unpaid),
    unbilled: billableUnits(billing.units)
      .map(({ id }) => id)
      .filter((id) => !amounts[id]),
    missing: attempt(() => stillToBill(billing, billed))[1] ?? [],
    voidedAmounts: previewOf(billed.lastVoided),
  };
}
