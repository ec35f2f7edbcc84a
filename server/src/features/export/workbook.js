import { STANDARD_CATEGORIES } from '@sullam/ledger';
import { findKey, mapValues, pick } from 'es-toolkit';
import { cashAccountsOf } from '../../books/journal.js';
import { WORDING, decimalText } from '../../wording/index.js';
import { visibleUnits } from '../units/reading.js';
import { SHEETS } from './sheets.js';

const TYPES = {
  money: /amount|balance|fund$/i,
  day: /^(date|dueDate|openedOn)$/,
  number: /^(areaM2|shares)$/,
};
const typeOf = (column) => findKey(TYPES, (pattern) => pattern.test(column)) ?? 'text';

/** For each column that holds keys or ids, what they are called. */
function namesFor({ categories }, { units, cashAccounts }, { terms, reasons, cashKinds }) {
  const names = {
    kind: terms,
    method: terms,
    status: terms,
    timing: terms,
    cashKind: cashKinds,
    voidReason: reasons,
    category: { ...terms, ...mapValues(categories, ({ name }) => name) },
    shareName: pick(terms, STANDARD_CATEGORIES),
    paidByUnitId: Object.fromEntries(units.map(({ id, label }) => [id, label])),
    cashAccountId: Object.fromEntries(
      cashAccounts.map(({ id, name, kind }) => [id, name ?? cashKinds[kind]]),
    ),
  };
  return mapValues(names, (table) => new Map(Object.entries(table)));
}

function cellReader(column, { decimals }, names) {
  const whole = 10 ** decimals;
  const called = names[column];
  if (typeOf(column) === 'money') return (value) => value / whole;
  if (column === 'name')
    return (value, { kind }) => (kind === 'expenseShare' && names.shareName.get(value)) || value;
  return (value) => called?.get(value) ?? value;
}

/** The ledger as `writeXlsx` takes it. A sheet's rows are read only as it is written. */
export async function workbookOf(ctx) {
  const { building, query, hungUp } = ctx;
  hungUp.throwIfAborted();
  const wording = WORDING[query.locale];
  const lists = { units: await visibleUnits(ctx), cashAccounts: await cashAccountsOf(ctx) };
  const names = namesFor(building, lists, wording);

  async function* valuesOf({ columns, batches }) {
    const readers = columns.map((column) => cellReader(column, building, names));
    const cellsOf = (row) =>
      columns.map((column, i) => (row[column] == null ? null : readers[i](row[column], row)));
    for await (const rows of batches(ctx, lists)) {
      hungUp.throwIfAborted();
      yield rows.map(cellsOf);
    }
  }
  const sheets = Object.entries(SHEETS).map(([name, sheet]) => ({
    name: wording.sheets[name],
    columns: sheet.columns.map((column) => ({
      title: wording.columns[column],
      type: typeOf(column),
    })),
    batches: valuesOf(sheet),
  }));
  return {
    sheets,
    moneyFormat: `#,##${decimalText(0, building.decimals)}`,
    rightToLeft: query.locale === 'ar',
  };
}
