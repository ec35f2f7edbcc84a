import { randomUUID } from 'node:crypto';
import { cashAccountOf, entrySearchFor } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { addEntry, changeEntry, voidEntry } from '../../books/entries.js';
import { bookPage } from '../../shared/book-page.js';
import { editOf } from '../../shared/changes.js';
import { findLiveRow, findRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';

const SHOWN = ['id', 'amount', 'date', 'source', 'category', 'note', 'voidReason'];

const shownTo = (viewer) => (viewer.can('readBooks') ? [...SHOWN, 'cashAccountId'] : SHOWN);

/** A building has few of these, so they are searched here. */
async function matchingIds({ store, building, query }) {
  const incomes = await store.incomes.find({ buildingId: building.id }, { fields: SHOWN });
  const matches = entrySearchFor(query.search, building);
  return incomes.filter((one) => matches(one.amount, one.source, one.note)).map(({ id }) => id);
}

export async function listIncomes(ctx) {
  const id = ctx.query.search && (await matchingIds(ctx));
  return bookPage(ctx, 'incomes', { filters: { id }, fields: shownTo(ctx.viewer) });
}

export async function showIncome(ctx) {
  const income = await findRow(ctx, 'incomes', ctx.params.incomeId);
  return pick({ ...income, cashAccountId: cashAccountOf(income) }, shownTo(ctx.viewer));
}

export async function earn(ctx, { id = randomUUID(), ...fields }) {
  await checkCashDay(ctx, fields.date);
  ctx.log('income.recorded', { amount: fields.amount, name: fields.source });
  return addEntry(ctx, 'incomes', { id, ...fields, createdBy: ctx.user.id });
}

export const recordIncome = (ctx) => earn(ctx, ctx.body);

export async function changeIncome(ctx) {
  const income = await findLiveRow(ctx, 'incomes', ctx.params.incomeId);
  const changes = editOf({ ...income, cashAccountId: cashAccountOf(income) }, ctx.body);
  if (!changes) return income;
  if (changes.after.date) await checkCashDay(ctx, changes.after.date);
  const saved = await changeEntry(ctx, 'incomes', income, changes.after);
  ctx.log('income.changed', { amount: saved.amount, name: saved.source, ...changes });
  return saved;
}

export async function voidIncome(ctx) {
  const income = await voidEntry(ctx, 'incomes', ctx.params.incomeId);
  ctx.log('income.voided', { amount: income.amount, name: income.source, reason: ctx.body.reason });
  return income;
}
