import Papa from 'papaparse';
import { withoutMarks } from '../digits.js';
import { LIMITS } from '../limits.js';
import { RuleError } from '../rule-error.js';

const DELIMITERS = ['\t', ';', ',', '،', '|'];
const MAX_COLUMNS = 100;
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

/** Pasted or saved spreadsheet text as `{ line, cells }` rows, without the empty ones. */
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

  const rows = [];
  data.forEach((row, index) => {
    const cells = row.map((cell) => cell.replace(/\s+/g, ' ').trim());
    const width = cells.findLastIndex(Boolean) + 1;
    if (width > MAX_COLUMNS) throw new RuleError('import_too_wide', { line: index + 1 });
    // A row of dashes or other punctuation is a ruling, not a unit.
    if (cells.some((cell) => /[\p{L}\p{N}#]/u.test(cell)))
      rows.push({ line: index + 1, cells: cells.slice(0, width) });
  });
  if (rows.length === 0) throw new RuleError('import_empty');
  return rows;
}
