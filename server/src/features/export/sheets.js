import { FLOWS, cashAccountOf, netFlow } from '@sullam/ledger';
import { chunk, compact, groupBy } from 'es-toolkit';
import { inPages } from '../../shared/in-pages.js';
import { describer } from '../cash/lines.js';

const COUNTED = ['amount', 'voidedAmount', 'voidReason'];
const DERIVED = ['label', 'voidedAmount', 'timing'];
const JOURNAL = {
  order: ['day', 'seq'],
  fields: ['day', 'seq', 'fromId', 'toId', 'amount', 'source', 'sourceId', 'unitId', 'category'],
};
const UNITS_AT_ONCE = 8;

// Rows are changed in place here, since a large building has half a million of them.

/** An amount that counts nowhere moves to its own column, so that summing "Amount" is right. */
function counted({ building, today }, row) {
  const counts = !row.voidReason && (!row.status || row.status === 'confirmed');
  if (!counts)
    return Object.assign(row, { amount: null, voidedAmount: row.amount, cashAccountId: null });
  row.buildingId = building.id;
  row.cashAccountId = row.paidByUnitId ? null : cashAccountOf(row);
  row.timing = row.dueDate > today ? 'notDue' : 'due';
  return row;
}

/** A sheet of one table's rows: unit by unit if it has a `label`, and otherwise by date. */
function entries(table, columns) {
  const fields = ['unitId', ...columns.filter((column) => !DERIVED.includes(column))];
  const order = [columns.includes('date') ? 'date' : 'dueDate', 'seq'];
  async function* byDate(ctx) {
    for await (const rows of inPages(ctx.store[table], { buildingId: ctx.building.id }))
      yield rows.map((row) => counted(ctx, row));
  }
  async function* byUnit(ctx, { units }) {
    for (const some of chunk(units, UNITS_AT_ONCE)) {
      const where = { unitId: some.map(({ id }) => id) };
      const rows = await ctx.store[table].find(where, { fields, order });
      const rowsOf = groupBy(rows, ({ unitId }) => unitId);
      yield some.flatMap(({ id, label }) =>
        (rowsOf[id] ?? []).map((row) => Object.assign(counted(ctx, row), { label })),
      );
    }
  }
  return { columns, batches: columns.includes('label') ? byUnit : byDate };
}

/** The journal from the opening fund on. A transfer is a row for each of its two accounts. */
async function* cashBook(ctx) {
  const describe = await describer(ctx);
  const balances = {};
  let fundBalance = 0;
  function rowsOf(line) {
    fundBalance += netFlow([line]);
    return compact([line.fromId, line.toId]).map((id) => ({
      date: line.day,
      kind: line.source,
      label: line.label,
      receiptNo: line.receiptNo,
      category: line.category,
      details: line.name ?? line.note,
      cashAccountId: id,
      amountIn: id === line.toId ? line.amount : null,
      amountOut: id === line.fromId ? line.amount : null,
      cashBalance: (balances[id] = (balances[id] ?? 0) + netFlow([line], id)),
      fundBalance,
    }));
  }
  for (const source of ['opening', Object.keys(FLOWS).filter((one) => one !== 'opening')]) {
    const where = { buildingId: ctx.building.id, source };
    for await (const movements of inPages(ctx.store.movements, where, JOURNAL))
      yield (await describe(movements)).flatMap(rowsOf);
  }
}

/** Each sheet's `columns`, and its rows in `batches(ctx, { units, cashAccounts })`. */
export const SHEETS = {
  fund: {
    columns: ['name', 'currency', 'openedOn', 'openingFund', 'fundBalance'],
    batches: ({ building }) => [[building]],
  },
  units: {
    columns: ['label', 'ownerName', 'phone', 'areaM2', 'shares', 'openingBalance', 'balance'],
    batches: (_, { units }) => [units],
  },
  charges: entries('charges', ['label', 'period', 'dueDate', 'kind', 'name', ...COUNTED, 'timing']),
  payments: entries('payments', [
    'label',
    'date',
    'receiptNo',
    'method',
    'status',
    'payerName',
    'note',
    ...COUNTED,
    'rejectReason',
    'cashAccountId',
  ]),
  waivers: entries('waivers', ['label', 'date', 'reason', ...COUNTED]),
  refunds: entries('refunds', ['label', 'date', 'reason', ...COUNTED, 'cashAccountId']),
  expenses: entries('expenses', [
    'date',
    'category',
    'vendor',
    'note',
    ...COUNTED,
    'cashAccountId',
    'paidByUnitId',
  ]),
  incomes: entries('incomes', ['date', 'source', 'note', ...COUNTED, 'cashAccountId']),
  cashAccounts: {
    columns: ['cashAccountId', 'cashKind', 'cashBalance'],
    batches: (_, { cashAccounts }) => [
      cashAccounts.map((one) => ({
        cashAccountId: one.id,
        cashKind: one.kind,
        cashBalance: one.balance,
      })),
    ],
  },
  cashBook: {
    columns: [
      'date',
      'cashAccountId',
      'kind',
      'label',
      'receiptNo',
      'category',
      'details',
      'amountIn',
      'amountOut',
      'cashBalance',
      'fundBalance',
    ],
    batches: cashBook,
  },
};
