import { LIMITS } from '../limits.js';
import { chooseBalance } from './balance.js';
import { isBlank } from './cells.js';
import { guessColumns, withChoices } from './columns.js';
import { showsPayment } from './grid.js';
import { splitAtHeader } from './header.js';
import { kindOf } from './headings.js';
import { labelKey } from './label.js';
import { partLabel, tellApart } from './label-cells.js';
import { gridCycle, monthsOf, periodsOf, yearIn } from './months.js';
import { rowKey, sortRows } from './rows.js';
import { isMost } from './words.js';

const SAMPLE_ROWS = 10;
// Few buildings have mostly paid for more months ahead than this.
const MOST_MONTHS_AHEAD = 3;

function mend(row, mended) {
  if (!mended?.[rowKey(row)]) return row;
  const cells = Object.assign([...row.cells], mended[rowKey(row)]);
  return { ...row, cells: Array.from(cells, (cell) => cell?.trim() ?? '') };
}

/** A merged cell holds its text in its first row only. */
function filledDown(rows, index) {
  let last;
  return rows.map(({ cells }) => (last = cells[index] || last));
}

/** The rows, each with its `label`, and an `ownerName` if the label's cell held one. */
function withLabels(rows, columns) {
  const parted = rows.map(({ cells }) => {
    const cell = cells[columns.indexOf('label')];
    if (isBlank(cell)) return { label: '' };
    return (
      (!columns.includes('ownerName') && partLabel(cell)) || {
        label: cell.replace(/^(\d+)\.0+$/, '$1'),
      }
    );
  });
  const places = columns.flatMap((role, i) => (role === 'place' ? [filledDown(rows, i)] : []));
  const labels = tellApart(
    parted.map(({ label }) => label),
    [rows.map(({ section }) => section), ...places],
  );
  return rows.map((row, i) => ({ ...row, ...parted[i], label: labels[i] }));
}

/** A grid's months in order, as `{ period, indexes }`. */
function gridOf({ columns, months, year, rows }, options) {
  const indexes = columns.flatMap((role, i) => (role === 'month' ? [i] : []));
  const from = (first) =>
    periodsOf(
      indexes.map((i) => months[i]),
      first,
    );
  const { latest, through = latest } = options;
  const thisYear = Number(through.slice(0, 4));
  const toCome = indexes.filter((_, i) => from(thisYear)[i] > latest);
  const hasPaidThem = ({ cells }) => isMost(toCome, (i) => showsPayment(cells[i], options));
  const isLastYears =
    from(thisYear).every((period) => period > through) ||
    (!options.through &&
      toCome.length > MOST_MONTHS_AHEAD &&
      isMost(rows.slice(0, SAMPLE_ROWS), hasPaidThem));
  const periods = from(year ?? options.year ?? (isLastYears ? thisYear - 1 : thisYear));
  return {
    cycleMonths: gridCycle(indexes.map((i) => months[i])),
    isDated: Boolean(year) || from(thisYear).join() === from(thisYear - 1).join(),
    grid: [...new Set(periods)].sort().map((period) => ({
      period,
      indexes: indexes.filter((_, i) => periods[i] === period),
    })),
  };
}

/** Works out a sheet's shape: its header, what each column holds, and which rows are units. */
export function layOut({ name, rows: all }, sheet, options) {
  const { hasHeader, columns: chosen, mended, kept = [] } = options.edits?.[sheet] ?? {};
  const given = all.filter(({ line }) => line <= LIMITS.importRows);
  const { headings, titles, body } = splitAtHeader(given, hasHeader);
  const title = [name, ...titles.flatMap(({ cells }) => cells)].join(' ');
  // A day in a title is when the sheet was printed, which may be in the year after.
  const year = yearIn(title.replace(/([\d٠-٩]{1,4}[-/.]){2}[\d٠-٩]{1,4}/g, ''));
  const table = {
    headings,
    body,
    title,
    year,
    kinds: headings.map(kindOf),
    months: monthsOf(headings),
  };

  const guessed = guessColumns(table, options);
  const known = withChoices(guessed, chosen);
  const { rows, skipped } = sortRows(
    { ...table, titles, columns: known, body: body.map((row) => mend(row, mended)) },
    options,
    (row) => kept.includes(rowKey(row)),
  );
  const balance = chooseBalance({ ...table, columns: guessed, rows }, options);
  const columns = withChoices(Object.assign([...guessed], balance), chosen);
  return {
    ...table,
    ...gridOf({ ...table, columns, rows }, options),
    sheet,
    isCut: given.length < all.length,
    columns,
    rows: withLabels(rows, columns),
    skipped: [...titles.map((row) => ({ ...row, reason: 'title' })), ...skipped],
  };
}

const labelsOf = ({ rows }) => new Set(rows.map(({ label }) => labelKey(label)).filter(Boolean));

/** A list of units names each once, and says several things about it. */
function likelihoodOf(table, latest) {
  const { headings, columns, rows, grid } = table;
  const roles = new Set(columns.filter(Boolean)).size + (grid[0]?.period <= latest ? 5 : 0);
  const hasLabelHeading = headings[columns.indexOf('label')] ? 1 : 0.2;
  return (roles * hasLabelHeading * labelsOf(table).size) / (rows.length + 1);
}

export const likeliest = (tables, latest) =>
  tables.reduce((a, b) => (likelihoodOf(b, latest) > likelihoodOf(a, latest) ? b : a));

/** The chosen grid with the sheets that hold its other years, oldest first. */
export function withOtherYears(chosen, tables) {
  if (chosen.grid.length === 0 || !chosen.isDated) return [chosen];
  const labels = labelsOf(chosen);
  const joined = [chosen];
  for (const table of tables.filter(({ grid, isDated }) => grid.length > 0 && isDated)) {
    const taken = joined.flatMap(({ grid }) => grid.map(({ period }) => period));
    const isSameUnits = [...labelsOf(table)].some((label) => labels.has(label));
    if (isSameUnits && !table.grid.some(({ period }) => taken.includes(period))) joined.push(table);
  }
  return joined.sort((a, b) => (a.grid[0].period < b.grid[0].period ? -1 : 1));
}
