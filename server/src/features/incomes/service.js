import { randomUUID } from 'node:crypto';
import { bookPage } from '../../shared/book-page.js';
import { voidRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { moveFund } from '../totals/service.js';

export const listIncomes = (ctx) =>
  bookPage(ctx, 'incomes', { fields: ['id', 'amount', 'date', 'source', 'note', 'voidReason'] });

export async function recordIncome(ctx) {
  const { store, building, user, body } = ctx;
  await checkCashDay(ctx, body.date);
  moveFund(ctx, body.amount);
  ctx.log('income.recorded', { amount: body.amount, name: body.source });
  return store.incomes.insert({
    id: randomUUID(),
    ...body,
    buildingId: building.id,
    createdBy: user.id,
  });
}

export async function voidIncome(ctx) {
  const income = await voidRow(ctx, 'incomes', ctx.params.incomeId);
  moveFund(ctx, -income.amount);
  ctx.log('income.voided', { amount: income.amount, name: income.source, reason: ctx.body.reason });
  return income;
}
