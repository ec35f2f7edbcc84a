import { searchWords } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { bookPage } from '../../shared/book-page.js';
import { NEWEST_FIRST } from '../../shared/paging.js';
import { findRow } from '../../shared/rows.js';
import { sharesOf } from './shares.js';

const SHOWN = [
  'id',
  'buildingId',
  'amount',
  'date',
  'category',
  'vendor',
  'note',
  'receiptFileId',
  'splitMode',
  'createdBy',
  'version',
  'voidReason',
];
const LATEST = 5;

// Who entered a row is for admins, like the rest of the activity log.
const shownTo = (viewer) =>
  viewer.can('readBooks') ? SHOWN : SHOWN.filter((name) => name !== 'createdBy');

export const presentExpense = ({ viewer }, expense) => pick(expense, shownTo(viewer));

export function listExpenses(ctx) {
  const { category, search } = ctx.query;
  const filters = { category, searchText: search && { holdsAll: searchWords(search) } };
  return bookPage(ctx, 'expenses', { filters, fields: shownTo(ctx.viewer) });
}

export function latestExpenses({ store, building, viewer }) {
  if (!viewer.can('seeExpenses')) return [];
  return store.expenses.find(
    { buildingId: building.id, voidReason: null },
    { ...NEWEST_FIRST, limit: LATEST, fields: shownTo(viewer) },
  );
}

export async function showExpense(ctx) {
  const expense = await findRow(ctx, 'expenses', ctx.params.expenseId);
  return {
    ...presentExpense(ctx, expense),
    ownersPay: Boolean(expense.split?.ownersPay),
    shares: ctx.viewer.can('readBooks') ? await sharesOf(ctx, expense) : [],
  };
}
