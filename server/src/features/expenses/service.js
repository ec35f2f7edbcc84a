import { randomUUID } from 'node:crypto';
import { SHARE_REASONS, searchText } from '@sullam/ledger';
import { addEntry, changeEntries, changeEntry, voidEntry } from '../../books/entries.js';
import { editOf } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { findLiveRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { voidCharges } from '../corrections/charges.js';
import { attachFile } from '../files/service.js';
import { presentExpense } from './reading.js';
import { chargesOf, resplitExpense, splitExpense } from './shares.js';

const logged = ({ id, amount, category }) => ({ expenseId: id, amount, category });

export async function recordExpense(ctx) {
  const { user, body } = ctx;
  const { id = randomUUID(), unitIds, customAmounts, previewed, dueDate, ...details } = body;
  if (!body.splitMode && (unitIds?.length || customAmounts))
    refuse('invalid_input', { fields: { splitMode: 'required' } });
  await checkCashDay(ctx, body.date);
  await attachFile(ctx, body.receiptFileId, 'receiptFileId');
  const expense = await addEntry(ctx, 'expenses', {
    ...details,
    id,
    createdBy: user.id,
    version: 1,
    searchText: searchText(body.vendor, body.note),
    split: body.splitMode ? await splitExpense(ctx, { ...body, id }) : null,
  });
  ctx.log('expense.recorded', logged(expense));
  return presentExpense(ctx, expense);
}

export async function changeExpense(ctx) {
  const { version, ...patch } = ctx.body;
  const expense = await findLiveRow(ctx, 'expenses', ctx.params.expenseId);
  if (!patch.seen && version !== expense.version)
    refuse('edit_conflict', { current: presentExpense(ctx, expense) });
  const changes = editOf(expense, patch);
  if (!changes) return presentExpense(ctx, expense);

  const { amount, date, category, receiptFileId } = changes.after;
  const edited = { ...expense, ...changes.after };
  if (date) await checkCashDay(ctx, date);
  await attachFile(ctx, receiptFileId, 'receiptFileId');
  if (expense.split && category)
    await changeEntries(ctx, 'charges', await chargesOf(ctx, expense), () => ({ name: category }));
  const saved = await changeEntry(ctx, 'expenses', expense, {
    ...changes.after,
    version: expense.version + 1,
    searchText: searchText(edited.vendor, edited.note),
    split: expense.split && amount ? await resplitExpense(ctx, edited) : expense.split,
  });
  ctx.log('expense.changed', { ...logged(saved), ...changes });
  return presentExpense(ctx, saved);
}

export async function voidExpense(ctx) {
  const { reason } = ctx.body;
  const expense = await voidEntry(ctx, 'expenses', ctx.params.expenseId);
  if (expense.split)
    await voidCharges(ctx, await chargesOf(ctx, expense), SHARE_REASONS.expenseVoided);
  ctx.log('expense.voided', { ...logged(expense), reason });
  return presentExpense(ctx, expense);
}
