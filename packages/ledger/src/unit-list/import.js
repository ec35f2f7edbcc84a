import { LIMITS } from '../limits.js';
import { foldText } from '../search.js';
import { WEIGHT_SCALE } from '../typed-number.js';
import { CELL_READERS, isBlank } from './cells.js';
import { labelKey } from './label.js';

const TOTAL = /^((grand |sub-? ?)?totals?|sum|(ال)?(اجمالي|مجموع|جمله))(?![a-z\u0621-\u064a])/;

function isTotalsRow(cells, labelAt) {
  const lead = cells[labelAt] || cells.find(Boolean);
  return TOTAL.test(foldText(lead));
}

function readRow({ line, cells }, columns, building) {
  const values = {};
  const problems = [];
  columns.forEach((column, index) => {
    if (!column || isBlank(cells[index])) return;
    const { value, error } = CELL_READERS[column](cells[index], building);
    if (error) problems.push({ line, index, text: cells[index], code: error });
    else values[column] = value;
  });
  const { debt = 0, credit = 0, balance = 0, ...unit } = values;
  return { unit: { ...unit, openingBalance: balance + credit - debt }, problems };
}

/**
 * Reads table rows as units under a layout from `guessLayout`. A row with a problem gives no
 * unit, and each problem names its line, column index, text and cause.
 */
export function readUnits(rows, { headerRow, columns }, building, takenLabels = []) {
  const labelAt = columns.indexOf('label');
  if (labelAt < 0) return { units: [], problems: [{ code: 'import_no_label' }] };

  const header = rows[headerRow]?.cells;
  const body = rows
    .slice(headerRow + 1)
    .filter(({ cells }) => cells.join() !== header?.join() && !isTotalsRow(cells, labelAt));
  if (body.length === 0) return { units: [], problems: [{ code: 'import_empty' }] };
  if (body.length + takenLabels.length > LIMITS.units) {
    return { units: [], problems: [{ code: 'too_many_units' }] };
  }

  const seen = new Set(takenLabels.map(labelKey));
  const result = { units: [], problems: [] };
  for (const row of body) {
    const { unit, problems } = readRow(row, columns, building);
    const flag = (index, code) =>
      problems.push({ line: row.line, index, text: row.cells[index] ?? '', code });
    const last = row.cells.length - 1;
    // An unquoted "1,500" spills into the next cell, and would be read as 1.
    if (header && last >= header.length && !columns[last]) flag(last, 'extra_cell');
    if (isBlank(row.cells[labelAt])) flag(labelAt, 'label_missing');
    else if (seen.has(labelKey(row.cells[labelAt]))) flag(labelAt, 'label_taken');
    else seen.add(labelKey(row.cells[labelAt]));

    if (problems.length > 0) result.problems.push(...problems);
    else result.units.push(unit);
  }
  return result;
}

/** The figures to check against the paper before saving. */
export function unitListTotals(units) {
  const add = (pick) => units.reduce((sum, unit) => sum + pick(unit), 0);
  const weight = (key) => add((unit) => Math.round((unit[key] ?? 0) * WEIGHT_SCALE)) / WEIGHT_SCALE;
  return {
    count: units.length,
    areaM2: weight('areaM2'),
    shares: weight('shares'),
    debt: add((unit) => Math.max(0, -(unit.openingBalance ?? 0))),
    credit: add((unit) => Math.max(0, unit.openingBalance ?? 0)),
  };
}
