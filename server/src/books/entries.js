import { movementsOf } from '@sullam/ledger';
import { compact } from 'es-toolkit';
import { findRowToVoid } from '../shared/rows.js';
import { checkOpen } from './closed.js';
import { unlink } from './coverage.js';
import { post } from './journal.js';

// Every money row is written through here, so that no writer has to remember what follows from it.

export const ENTRY_TYPES = {
  charges: 'charge',
  waivers: 'waiver',
  payments: 'payment',
  refunds: 'refund',
  expenses: 'expense',
  incomes: 'income',
  cashTransfers: 'transfer',
};

export const movementsIn = (table, rows) =>
  rows.flatMap((row) => movementsOf({ ...row, type: ENTRY_TYPES[table] }));

const isPending = ({ status }) => status === 'pending';

const mayCount = ({ voidReason, status }) =>
  !voidReason && !['rejected', 'withdrawn'].includes(status);

/** All that reports take from these rows, beside their cash. */
const figuresOf = (rows) =>
  rows.filter(mayCount).map(({ id, date, dueDate, amount, source, collectionId }) => ({
    id,
    day: date ?? dueDate,
    amount,
    filedUnder: source ?? collectionId ?? null,
  }));

async function followUp(ctx, table, before, after) {
  checkOpen(ctx, figuresOf(before), figuresOf(after), table === 'charges' ? 'dueDate' : 'date');
  await post(ctx, movementsIn(table, before), movementsIn(table, after));
  await unlink(
    ctx,
    table,
    after.filter(({ voidReason }) => voidReason),
  );
  ctx.building.pendingCount += after.filter(isPending).length - before.filter(isPending).length;
  ctx.touch(compact(after.map(({ unitId }) => unitId)));
}

/** Saves new rows of the building, which all have the same fields. */
export async function addEntries(ctx, table, drafts) {
  const rows = drafts.map((draft) => ({ ...draft, buildingId: ctx.building.id }));
  await ctx.store[table].insertMany(rows);
  await followUp(ctx, table, [], rows);
  return rows;
}

/** Saves one, and gives it as it is stored. */
export async function addEntry(ctx, table, draft) {
  const row = await ctx.store[table].insert({ ...draft, buildingId: ctx.building.id });
  await followUp(ctx, table, [], [row]);
  return row;
}

/** Changes each row by `patchOf(row)`, which gives the same fields for all. */
export async function changeEntries(ctx, table, rows, patchOf) {
  const patches = rows.map((row) => ({ id: row.id, ...patchOf(row) }));
  const changed = rows.map((row, i) => ({ ...row, ...patches[i] }));
  await ctx.store[table].updateEach(patches);
  await followUp(ctx, table, rows, changed);
  return changed;
}

export const changeEntry = async (ctx, table, row, patch) =>
  (await changeEntries(ctx, table, [row], () => patch))[0];

/** Voids a row, once, for the reason in the request. */
export const voidEntry = async (ctx, table, id) =>
  changeEntry(ctx, table, await findRowToVoid(ctx, table, id), { voidReason: ctx.body.reason });
