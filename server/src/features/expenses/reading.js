import {
  STANDARD_CATEGORIES,
  cashAccountOf,
  parseAmount,
  searchText,
  searchWords,
} from '@sullam/ledger';
import { compact, pick } from 'es-toolkit';
import { bookPage } from '../../shared/book-page.js';
import { NEWEST_FIRST } from '../../shared/paging.js';
import { findRow } from '../../shared/rows.js';
import { WORDING } from '../../wording/index.js';
import { paymentOf } from './paid-by-unit.js';
import { sharesOf } from './shares.js';

const FOR_MEMBERS = [
  'id',
  'buildingId',
  'amount',
  'date',
  'category',
  'vendor',
  'note',
  'receiptFileId',
  'moreFileIds',
  'splitMode',
  'collectionId',
  'version',
  'voidReason',
];
// Who entered a row is for admins, like the activity log, and so is whose money paid it.
const FOR_READERS = [
  ...FOR_MEMBERS,
  'createdBy',
  'cashAccountId',
  'paidByUnitId',
  'advanceAccountId',
  'advanceAmount',
];
const LATEST = 5;

const shownTo = (viewer) => (viewer.can('readBooks') ? FOR_READERS : FOR_MEMBERS);

export const presentExpense = ({ viewer }, expense) =>
  pick({ ...expense, cashAccountId: cashAccountOf(expense) }, shownTo(viewer));

function categoriesNamed({ categories }, word) {
  const namesOf = (key) =>
    categories[key]
      ? [categories[key].name]
      : Object.values(WORDING).map(({ terms }) => terms[key]);
  return [...STANDARD_CATEGORIES, ...Object.keys(categories)].filter((key) =>
    searchText(...namesOf(key)).includes(word),
  );
}

/** A word is looked for in the vendor and note, as a category in either language, and as the amount. */
function filterFor(building, word) {
  const amount = parseAmount(word, building).value;
  return {
    anyOf: compact([
      { searchText: { holdsAll: [word] } },
      { category: categoriesNamed(building, word) },
      amount && { amount },
    ]),
  };
}

export function listExpenses(ctx) {
  const { category, search } = ctx.query;
  const allOf = search && searchWords(search).map((word) => filterFor(ctx.building, word));
  return bookPage(ctx, 'expenses', { filters: { category, allOf }, fields: shownTo(ctx.viewer) });
}

/** The live expenses that match, newest first, for someone who may see them. */
export function liveExpenses({ store, building, viewer }, where, limit) {
  if (!viewer.can('seeExpenses')) return [];
  return store.expenses.find(
    { ...where, buildingId: building.id, voidReason: null },
    { ...NEWEST_FIRST, limit, fields: shownTo(viewer) },
  );
}

export const latestExpenses = (ctx) => liveExpenses(ctx, {}, LATEST);

export async function showExpense(ctx) {
  const expense = await findRow(ctx, 'expenses', ctx.params.expenseId);
  const shown = { ...presentExpense(ctx, expense), ownersPay: Boolean(expense.split?.ownersPay) };
  if (!ctx.viewer.can('readBooks')) return { ...shown, shares: [] };
  return {
    ...shown,
    shares: await sharesOf(ctx, expense),
    leftOut: expense.split?.leftOut ?? null,
    paymentId: (expense.paidByUnitId && (await paymentOf(ctx, expense))?.id) ?? null,
  };
}
