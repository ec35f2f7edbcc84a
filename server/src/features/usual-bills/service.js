import { periodOf } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { editOf } from '../../shared/changes.js';
import { addNamedRow, checkNames, namedRows } from '../../shared/named-lists.js';
import { wholeList } from '../../shared/paging.js';
import { findRow } from '../../shared/rows.js';
import { checkCategory } from '../categories/service.js';

export async function listUsualBills(ctx) {
  const { period = periodOf(ctx.today) } = ctx.query;
  const bills = await namedRows(ctx, 'usualBills');
  const expenses = await ctx.store.expenses.find(
    {
      buildingId: ctx.building.id,
      usualBillId: bills.map(({ id }) => id),
      usualPeriod: period,
      voidReason: null,
    },
    { fields: ['id', 'usualBillId', 'amount', 'date'] },
  );
  const expenseOf = keyBy(expenses, ({ usualBillId }) => usualBillId);
  return wholeList(bills.map((bill) => ({ ...bill, expense: expenseOf[bill.id] ?? null })));
}

async function checkFields(ctx, { category, advanceAccountId }) {
  if (category) checkCategory(ctx, category);
  if (advanceAccountId) await findRow(ctx, 'cashAccounts', advanceAccountId);
}

export async function addUsualBill(ctx) {
  await checkFields(ctx, ctx.body);
  ctx.log('usualBill.added', { name: ctx.body.name });
  return addNamedRow(ctx, 'usualBills', { ...ctx.body, firstPeriod: periodOf(ctx.today) });
}

export async function changeUsualBill(ctx) {
  const bill = await findRow(ctx, 'usualBills', ctx.params.usualBillId);
  const changes = editOf(bill, ctx.body);
  if (!changes) return bill;
  await checkFields(ctx, changes.after);
  await ctx.store.usualBills.update({ id: bill.id }, changes.after);
  await checkNames(ctx, 'usualBills');
  ctx.log('usualBill.changed', { name: bill.name, ...changes });
  return { ...bill, ...changes.after };
}

export async function removeUsualBill(ctx) {
  const { id, name } = await findRow(ctx, 'usualBills', ctx.params.usualBillId);
  await ctx.store.usualBills.remove({ id });
  ctx.log('usualBill.removed', { name });
  return {};
}
