import { PassThrough } from 'node:stream';
import { WORDING, decimalText } from '../../wording/index.js';
import { visibleUnits } from '../units/reading.js';

const SHEETS = {
  fund: ['name', 'currency', 'openedOn', 'openingFund', 'fundBalance'],
  units: ['label', 'ownerName', 'phone', 'areaM2', 'shares', 'openingBalance', 'balance'],
  charges: ['label', 'period', 'dueDate', 'kind', 'name', 'amount', 'voidedAmount', 'voidReason'],
  payments: [
    'label',
    'date',
    'receiptNo',
    'method',
    'status',
    'payerName',
    'note',
    'amount',
    'voidedAmount',
    'voidReason',
    'rejectReason',
  ],
  waivers: ['label', 'date', 'reason', 'amount', 'voidedAmount', 'voidReason'],
  refunds: ['label', 'date', 'reason', 'amount', 'voidedAmount', 'voidReason'],
  expenses: ['date', 'category', 'vendor', 'note', 'amount', 'voidedAmount', 'voidReason'],
  incomes: ['date', 'source', 'note', 'amount', 'voidedAmount', 'voidReason'],
};
const DERIVED = ['label', 'voidedAmount'];
const MONEY = /amount|balance|fund$/i;
const DAY = /^(date|dueDate|openedOn)$/;
const TERM = /^(kind|method|status|category)$/;

// XML has no way to write these, and one of them makes the whole file unreadable.
const NOT_IN_XML = /[^\t\n\r\x20-\ufffd]/g;
const writable = (value) => (typeof value === 'string' ? value.replace(NOT_IN_XML, '') : value);

function cellReader(column, { decimals }, { terms }) {
  if (MONEY.test(column)) return (value) => Number(decimalText(value, decimals));
  if (DAY.test(column)) return (value) => new Date(value);
  // Text is written as a text cell, so nothing that a user typed is ever a formula.
  return (value, row) =>
    TERM.test(column) || (column === 'name' && row.kind === 'expenseShare') ? terms[value] : value;
}

/** An amount that counts nowhere moves to its own column, so that summing "Amount" is right. */
function counted(row) {
  const counts = !row.voidReason && (!row.status || row.status === 'confirmed');
  return counts ? row : { ...row, amount: null, voidedAmount: row.amount };
}

async function* batchesOf(ctx, name, units) {
  const { store, building } = ctx;
  const fields = SHEETS[name].filter((column) => !DERIVED.includes(column));
  const order = [name === 'charges' ? 'dueDate' : 'date', 'seq'];
  if (name === 'fund') yield [building];
  else if (name === 'units') yield units;
  else if (!SHEETS[name].includes('label'))
    yield (await store[name].find({ buildingId: building.id }, { fields, order })).map(counted);
  else {
    const rowsOf = async ({ id, label }) =>
      (await store[name].find({ unitId: id }, { fields, order })).map((row) =>
        counted({ ...row, label }),
      );
    for (const unit of units) yield await rowsOf(unit);
  }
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
  const units = await visibleUnits(ctx);
  const formatOf = (column) =>
    MONEY.test(column)
      ? `#,##${decimalText(0, building.decimals)}`
      : DAY.test(column)
        ? 'yyyy-mm-dd'
        : undefined;

  for (const [name, columns] of Object.entries(SHEETS)) {
    const sheet = book.addWorksheet(wording.sheets[name], {
      views: [{ state: 'frozen', ySplit: 1, rightToLeft: query.locale === 'ar' }],
    });
    const styles = columns.map((column) => ({ numFmt: formatOf(column) }));
    sheet.columns = columns.map((column) => ({ header: wording.columns[column], width: 20 }));
    sheet.getRow(1).font = { bold: true };
    const readers = columns.map((column) => cellReader(column, building, wording));
    for await (const rows of batchesOf(ctx, name, units)) {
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
