import { randomUUID } from 'node:crypto';
import { SHARE_REASONS, cashAccountOf, categoryNameIn, periodOf, searchText } from '@sullam/ledger';
import { omit, pick } from 'es-toolkit';
import { addEntry, changeEntry } from '../../books/entries.js';
import { editOf, given } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { findLiveRow, findRowToVoid } from '../../shared/rows.js';
import { voidCharges } from '../corrections/charges.js';
import { checkFields, checkRepairsOpen, checkUnpaid, payerFields } from './checks.js';
import { matchPayment } from './paid-by-unit.js';
import { presentExpense } from './reading.js';
import { chargesOf, followExpense, replanOf, splitExpense } from './shares.js';

const SPLIT_PLAN = ['unitIds', 'customAmounts', 'previewed', 'dueDate', 'ownersPay'];

const logged = ({ building }, { id, amount, category }) => ({
  expenseId: id,
  amount,
  category: categoryNameIn(building, category),
});

/** The request's part that is stored on the expense itself. */
const fieldsIn = async (ctx, request) => ({
  ...omit(request, [...SPLIT_PLAN, 'owedTo', 'version']),
  ...(await payerFields(ctx, request)),
});

export async function spend(
  ctx,
  { id = randomUUID(), usualBillId, usualPeriod, householdId, ...request },
) {
  if (!request.splitMode && (request.unitIds?.length || request.customAmounts))
    refuse('invalid_input', { fields: { splitMode: 'required' } });
  const usual = usualBillId && { usualBillId, usualPeriod: usualPeriod ?? periodOf(request.date) };
  const fields = { ...(await fieldsIn(ctx, request)), ...usual, id };
  await checkFields(ctx, fields);
  await checkRepairsOpen(ctx, { after: fields });
  if (usual) await checkUnpaid(ctx, usual);
  const split = request.splitMode ? await splitExpense(ctx, { ...request, id }) : null;
  if (fields.paidByUnitId) await matchPayment(ctx, fields, householdId);
  const expense = await addEntry(ctx, 'expenses', {
    ...fields,
    createdBy: ctx.user.id,
    version: 1,
    searchText: searchText(fields.vendor, fields.note),
    split,
  });
  ctx.log('expense.recorded', logged(ctx, expense));
  return presentExpense(ctx, expense);
}

export const recordExpense = (ctx) => spend(ctx, ctx.body);

async function saveChanges(ctx, expense, changes, newSplit) {
  const { previewed, ...after } = changes.after;
  const edited = { ...expense, ...after };
  await checkFields(ctx, after, expense);
  await checkRepairsOpen(ctx, { before: expense, after: edited });
  const split = await followExpense(ctx, expense, edited, newSplit);
  if (expense.paidByUnitId || edited.paidByUnitId) await matchPayment(ctx, edited);
  const saved = await changeEntry(ctx, 'expenses', expense, {
    ...after,
    version: expense.version + 1,
    searchText: searchText(edited.vendor, edited.note),
    split,
  });
  ctx.log('expense.changed', { ...logged(ctx, saved), ...changes });
  return saved;
}

export async function changeExpense(ctx) {
  const { body } = ctx;
  const expense = await findLiveRow(ctx, 'expenses', ctx.params.expenseId);
  if (!body.seen && body.version !== expense.version)
    refuse('edit_conflict', { current: presentExpense(ctx, expense) });
  const replan = await replanOf(
    ctx,
    expense,
    given(pick(body, [...SPLIT_PLAN, 'splitMode', 'amount'])),
  );
  const changes = editOf(
    { ...expense, cashAccountId: cashAccountOf(expense), previewed: replan?.before },
    { ...(await fieldsIn(ctx, body)), previewed: replan?.after },
  );
  return presentExpense(
    ctx,
    changes ? await saveChanges(ctx, expense, changes, replan?.split) : expense,
  );
}

/** Voids an expense, with its shares and the payment of a unit that paid it. */
export async function unspend(ctx, live, reason) {
  await checkRepairsOpen(ctx, { before: live });
  const expense = await changeEntry(ctx, 'expenses', live, { voidReason: reason });
  if (expense.split)
    await voidCharges(ctx, await chargesOf(ctx, expense), SHARE_REASONS.expenseVoided);
  if (expense.paidByUnitId) await matchPayment(ctx, expense);
  ctx.log('expense.voided', { ...logged(ctx, expense), reason });
  return presentExpense(ctx, expense);
}

export const voidExpense = async (ctx) =>
  unspend(ctx, await findRowToVoid(ctx, 'expenses', ctx.params.expenseId), ctx.body.reason);

/** Makes a service that voids or reissues a payment do the same to an expense that it paid. */
export const withItsExpense = (correctPayment) => async (ctx) => {
  const payment = await correctPayment(ctx);
  if (!payment.expenseId) return payment;
  const expense = await findLiveRow(ctx, 'expenses', payment.expenseId);
  const { unitId: paidByUnitId, amount, date, cashAccountId, voidReason } = payment;
  const changes = editOf(expense, { paidByUnitId, amount, date, cashAccountId });
  if (voidReason) await unspend(ctx, expense, voidReason);
  else if (changes) await saveChanges(ctx, expense, changes);
  return payment;
};
