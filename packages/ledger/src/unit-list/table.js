import Papa from 'papaparse';
import { withoutMarks } from '../digits.js';
import { LIMITS } from '../limits.js';
import { sumOf } from '../money.js';
import { RuleError } from '../rule-error.js';

const DELIMITERS = ['\t', ';', ',', '،', '|'];
const MAX_COLUMNS = 200;
const SAMPLE_ROWS = 50;

/** The delimiter that cuts the most rows to one width. A comma loses ties: it is also in numbers. */
function delimiterOf(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, { delimiter, preview: SAMPLE_ROWS });
    const widths = data.map((cells) => cells.length).filter((width) => width > 1);
    return Math.max(0, ...widths.map((width) => widths.filter((w) => w === width).length));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

function rowsOf(data) {
  const rows = [];
  data.forEach((row, index) => {
    const cells = row.map((cell) => withoutMarks(cell).replace(/\s+/g, ' ').trim());
    const width = cells.findLastIndex(Boolean) + 1;
    if (width > MAX_COLUMNS) throw new RuleError('import_too_wide', { line: index + 1 });
    // A row of dashes or other punctuation is a ruling, not a unit.
    if (cells.some((cell) => /[\p{L}\p{N}#]/u.test(cell)))
      rows.push({ line: index + 1, cells: cells.slice(0, width) });
  });
  return rows;
}

/** Each table's `data`, which is rows of texts, as `rows` of `{ line, cells }`. Empty ones go. */
export function sheetsOf(tables) {
  const cells = sumOf(
    tables.flatMap(({ data }) => data),
    (row) => row.length,
  );
  if (cells > LIMITS.importCells) throw new RuleError('import_too_large');
  const sheets = tables
    .map(({ data, ...sheet }) => ({ ...sheet, rows: rowsOf(data) }))
    .filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new RuleError('import_empty');
  return sheets;
}

/** Whether a file starts as xlsx, ods, xls, "Unicode text" or a web table does. */
export const isWorkbook = (bytes) =>
  /^(PK\x03|\xd0\xcf|\xff\xfe|<[?!a-z])/i.test(String.fromCharCode(...bytes.subarray(0, 3)));

/** Pasted or saved spreadsheet text, as a list of one sheet. */
export function readTable(raw) {
  if (new TextEncoder().encode(raw.slice(0, LIMITS.importBytes + 1)).length > LIMITS.importBytes) {
    throw new RuleError('import_too_large');
  }
  // Bytes in another encoding decode to replacement characters or NULs.
  if (/[\0\ufffd]/.test(raw)) throw new RuleError('import_not_utf8');

  const text = withoutMarks(raw)
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.$/m, '');
  const { data, errors } = Papa.parse(text, { delimiter: delimiterOf(text), newline: '\n' });
  if (errors.length > 0) throw new RuleError('import_quotes', { line: errors[0].row + 1 });

  return sheetsOf([{ name: '', data }]);
}
