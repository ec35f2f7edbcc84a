import { text } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { read } from '@e965/xlsx';
import { LIMITS, RuleError, sheetsOf } from '@sullam/ledger';
import yauzl from 'yauzl';
import { refuse } from '../../shared/refusals.js';

const READING = {
  raw: true,
  cellDates: true,
  UTC: true,
  dense: true,
  nodim: true,
  cellHTML: false,
  sheetStubs: true,
  // More than a list may have, so that one that is too long is refused and never cut short.
  sheetRows: LIMITS.importRows + 1000,
};

const ROW_OR_CELL = /<(?:\w+:)?table-(row|cell)(\s[^<>]*)?\/?>/g;
const timesIn = (attributes) => Number(/-repeated=["'](\d+)/.exec(attributes)?.[1] ?? 1);

/** An ods says how often each row and cell repeats. Empty ones pad every sheet, and cost nothing. */
function checkStatedCells(xml) {
  let [cells, rows] = [0, 1];
  for (const [tag, name, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
    if (name === 'row') rows = timesIn(attributes);
    else if (attributes.includes('value-type') || !tag.endsWith('/>'))
      cells += Math.min(rows, READING.sheetRows) * timesIn(attributes);
    if (cells > LIMITS.importCells) refuse('import_too_large');
  }
}

/** A few kilobytes can inflate to gigabytes. yauzl fails an entry that outgrows its stated size. */
async function checkStatedSize(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > LIMITS.importInflatedBytes) refuse('import_too_large');
    const stream = await zip.openReadStreamPromise(entry);
    if (/^content\.xml$/i.test(entry.fileName)) checkStatedCells(await text(stream));
    else await finished(stream.resume());
  }
}

function textOf(cell) {
  if (!cell) return '';
  const { t: type, v: value, w: shown, f: formula } = cell;
  // A formula that was never worked out must not pass for an empty cell.
  if (type === 'z') return formula ? `=${formula}` : '';
  if (type === 'e') return shown ?? '#N/A';
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#N/A';
  if (type !== 'n') return String(value ?? '');
  // As text, 1.125 could also be a thousand and more; 1.1250 cannot.
  return /^0\d+$/.test(shown) ? shown : String(value).replace(/\.\d{3}$/, '$&0');
}

/** The sheets that a workbook shows, with every cell as text. */
export async function readWorkbook(bytes) {
  let book;
  try {
    if (bytes.toString('latin1', 0, 2) === 'PK') await checkStatedSize(bytes);
    // The library writes into its options.
    book = read(bytes, { ...READING });
  } catch (error) {
    throw error instanceof RuleError ? error : new RuleError('import_unreadable');
  }
  const shown = book.SheetNames.filter((_, i) => !book.Workbook?.Sheets?.[i]?.Hidden);
  return sheetsOf(
    shown.map((name) => ({
      name,
      data: Array.from(book.Sheets[name]?.['!data'] ?? [], (row) => {
        const texts = Array.from(row ?? [], textOf);
        return texts.slice(0, texts.findLastIndex(Boolean) + 1);
      }),
    })),
  );
}
