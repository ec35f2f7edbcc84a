import { randomUUID } from 'node:crypto';
import { addEntry, voidEntry } from '../../books/entries.js';
import { bookPage } from '../../shared/book-page.js';
import { checkCashDay } from '../buildings/opening.js';

export const listIncomes = (ctx) =>
  bookPage(ctx, 'incomes', { fields: ['id', 'amount', 'date', 'source', 'note', 'voidReason'] });

export async function recordIncome(ctx) {
  const { user, body } = ctx;
  await checkCashDay(ctx, body.date);
  ctx.log('income.recorded', { amount: body.amount, name: body.source });
  return addEntry(ctx, 'incomes', { id: randomUUID(), ...body, createdBy: user.id });
}

export async function voidIncome(ctx) {
  const income = await voidEntry(ctx, 'incomes', ctx.params.incomeId);
  ctx.log('income.voided', { amount: income.amount, name: income.source, reason: ctx.body.reason });
  return income;
}
