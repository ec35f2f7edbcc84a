import { PassThrough } from 'node:stream';
import { STANDARD_CATEGORIES } from '@sullam/ledger';
import { mapValues, pick } from 'es-toolkit';
import { cashAccountsOf } from '../../books/journal.js';
import { WORDING, decimalText } from '../../wording/index.js';
import { visibleUnits } from '../units/reading.js';
import { SHEETS } from './sheets.js';

const MONEY = /amount|balance|fund$/i;
const DAY = /^(date|dueDate|openedOn)$/;

// XML has no way to write these, and one of them makes the whole file unreadable.
const NOT_IN_XML = /[^\t\n\r\x20-\ufffd]/g;
const writable = (value) => (typeof value === 'string' ? value.replace(NOT_IN_XML, '') : value);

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
  if (MONEY.test(column)) return (value) => Number(decimalText(value, decimals));
  if (DAY.test(column)) return (value) => new Date(value);
  // Text is written as a text cell, so nothing that a user typed is ever a formula.
  return (value, { kind }) =>
    names[column === 'name' && kind === 'expenseShare' ? 'shareName' : column]?.get(value) ?? value;
}

/** Rows are read and zipped a unit at a time, so only the finished file is ever held whole. */
export async function writeWorkbook(ctx) {
  const { building, query, hungUp } = ctx;
  hungUp.throwIfAborted();
  const wording = WORDING[query.locale];
  // Loaded on first use: it is large, and most days nobody exports.
  const { default: Excel } = await import('exceljs');
  const stream = new PassThrough();
  const chunks = stream.toArray();
  const book = new Excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
  });
  const lists = { units: await visibleUnits(ctx), cashAccounts: await cashAccountsOf(ctx) };
  const names = namesFor(building, lists, wording);
  const formatOf = (column) =>
    MONEY.test(column)
      ? `#,##${decimalText(0, building.decimals)}`
      : DAY.test(column)
        ? 'yyyy-mm-dd'
        : undefined;

  for (const [name, { columns, batches }] of Object.entries(SHEETS)) {
    const sheet = book.addWorksheet(wording.sheets[name], {
      views: [{ state: 'frozen', ySplit: 1, rightToLeft: query.locale === 'ar' }],
    });
    const styles = columns.map((column) => ({ numFmt: formatOf(column) }));
    sheet.columns = columns.map((column) => ({ header: wording.columns[column], width: 20 }));
    sheet.getRow(1).font = { bold: true };
    const readers = columns.map((column) => cellReader(column, building, names));
    for await (const rows of batches(ctx, lists)) {
      hungUp.throwIfAborted();
      for (const row of rows) {
        const line = sheet.addRow();
        columns.forEach((column, i) => {
          if (row[column] == null) return;
          // Cells share their column's style object, which the library then encodes only once.
          Object.assign(line.getCell(i + 1), {
            value: writable(readers[i](row[column], row)),
            style: styles[i],
          });
        });
        line.commit();
      }
    }
    sheet.commit();
  }
  await book.commit();
  return Buffer.concat(await chunks);
}
