import { FLOWS, cashAccountOf, netFlow } from '@sullam/ledger';
import { compact } from 'es-toolkit';
import { inPages } from '../../shared/in-pages.js';
import { describer } from '../cash/lines.js';

const COUNTED = ['amount', 'voidedAmount', 'voidReason'];
const DERIVED = ['label', 'voidedAmount', 'timing'];

/** An amount that counts nowhere moves to its own column, so that summing "Amount" is right. */
function counted({ building, today }, row) {
  const counts = !row.voidReason && (!row.status || row.status === 'confirmed');
  if (!counts) return { ...row, amount: null, voidedAmount: row.amount, cashAccountId: null };
  return {
    ...row,
    cashAccountId: row.paidByUnitId ? null : cashAccountOf({ buildingId: building.id, ...row }),
    timing: row.dueDate > today ? 'notDue' : 'due',
  };
}

/** A sheet of one table's rows: unit by unit if it has a `label`, and otherwise by date. */
function entries(table, columns) {
  const fields = columns.filter((column) => !DERIVED.includes(column));
  const order = [columns.includes('date') ? 'date' : 'dueDate', 'seq'];
  async function* batches(ctx, { units }) {
    const groups = columns.includes('label')
      ? units.map(({ id, label }) => ({ where: { unitId: id }, label }))
      : [{ where: { buildingId: ctx.building.id } }];
    for (const { where, label } of groups)
      yield (await ctx.store[table].find(where, { fields, order })).map((row) =>
        counted(ctx, { ...row, label }),
      );
  }
  return { columns, batches };
}

/** The journal from the opening fund on. A transfer is a row for each of its two accounts. */
async function* cashBook(ctx) {
  const describe = await describer(ctx);
  const balances = {};
  let fundBalance = 0;
  function rowsOf(line) {
    fundBalance += netFlow([line]);
    return compact([line.fromId, line.toId]).map((id) => ({
      ...line,
      date: line.day,
      kind: line.source,
      details: line.name ?? line.note,
      cashAccountId: id,
      [id === line.toId ? 'amountIn' : 'amountOut']: line.amount,
      cashBalance: (balances[id] = (balances[id] ?? 0) + netFlow([line], id)),
      fundBalance,
    }));
  }
  for (const source of ['opening', Object.keys(FLOWS).filter((one) => one !== 'opening')]) {
    const where = { buildingId: ctx.building.id, source };
    for await (const movements of inPages(ctx.store.movements, where, ['day', 'seq']))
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
