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

/** A few kilobytes can inflate to gigabytes. yauzl fails an entry that outgrows its stated size. */
async function checkInflatedSize(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > LIMITS.importInflatedBytes) refuse('import_too_large');
    await finished((await zip.openReadStreamPromise(entry)).resume());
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
    if (bytes.toString('latin1', 0, 2) === 'PK') await checkInflatedSize(bytes);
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
