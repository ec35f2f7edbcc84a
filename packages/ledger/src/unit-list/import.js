import { lastMonthOf } from '../fee-plan.js';
import { LIMITS } from '../limits.js';
import { WEIGHT_SCALE } from '../typed-number.js';
import { addedUpIn, leftOutOf } from './balance.js';
import { readEntries } from './entries.js';
import { monthFigures, openingOf } from './grid.js';
import { cycleIn } from './headings.js';
import { labelKey } from './label.js';
import { gridQuestions } from './questions.js';
import { layOut, likeliest, withOtherYears } from './sheet.js';

/** One entry a unit. A later year's balance brought forward is already in the earlier months. */
function acrossYears(entries) {
  const byLabel = new Map();
  for (const entry of entries) {
    const key = labelKey(entry.fields.label);
    const earlier = byLabel.get(key);
    if (!earlier) byLabel.set(key, entry);
    else {
      Object.assign(earlier.fields, entry.fields);
      earlier.months.push(...entry.months);
    }
  }
  return [...byLabel.values()];
}

function faultOf({ columns, rows, isCut }) {
  if (isCut || rows.length > LIMITS.units) return 'too_many_units';
  if (!columns.includes('label')) return 'import_no_label';
  return rows.length === 0 && 'import_empty';
}

function unitOf({ fields, balance = 0, months }, answers) {
  const fee = fields.fee ?? answers.fee;
  const figures = months.map((month) => monthFigures(month, answers));
  return { ...fields, ...(fee !== undefined && { fee }), ...openingOf(balance, figures) };
}

/** How many months a fee is for, and the last month that a grid's balances hold. */
function termsOf(tables, { headings, columns, cycleMonths }, { through }) {
  const feeHeading = headings[columns.indexOf('fee')];
  if (!through) return { cycleMonths: columns.includes('fee') ? cycleIn(feeHeading) : undefined };
  const ends = tables
    .flatMap(({ grid }) => grid.filter(({ period }) => period <= through))
    .map(({ period }) => lastMonthOf({ period, months: cycleMonths }));
  return { cycleMonths, through: [through, ...ends].sort().pop() };
}

/**
 * Reads `sheets` of `{ name, rows }` as units. docs/importing.md has the rules and the result.
 *
 * `options` holds the building's `currency`, `decimals` and `country`; `latest`, the last month
 * that may count; the answers to any questions; the `sheet` to read, and whether `alone`; and
 * `edits`, by sheet: `{ hasHeader, columns: { index: role }, mended: { rowKey: { index: text } }, kept }`.
 */
export function readUnitList(sheets, options) {
  const all = sheets.map((sheet, index) => layOut(sheet, index, options));
  const chosen = all[options.sheet] ?? likeliest(all, options.latest);
  const years = withOtherYears(chosen, all);
  const tables = options.alone ? [chosen] : years;
  const fault = tables.map(faultOf).find(Boolean);
  const read = fault ? [] : tables.map((table) => readEntries(table, options));
  const entries = acrossYears(read.flatMap((result) => result.entries));

  const doubt = read.find((result) => result.doubt)?.doubt;
  const asked = [
    ...(doubt ? [{ about: 'positiveIs', ...doubt }] : []),
    ...(chosen.grid.length > 0 && !fault ? gridQuestions(tables, entries, options) : []),
  ];
  const answers = Object.fromEntries(
    asked.map(({ about, suggested }) => [about, options[about] ?? suggested]),
  );
  const units = entries.map((entry) => unitOf(entry, answers));
  const { sheet, headings, columns, rows, months } = chosen;
  const fromEach = (list) =>
    tables.flatMap((table) => list(table).map((item) => ({ sheet: table.sheet, ...item })));

  return {
    units,
    questions: asked.filter(({ about }) => options[about] === undefined),
    problems: fault ? [{ code: fault }] : read.flatMap(({ problems }) => problems),
    asked,
    ...termsOf(tables, chosen, answers),
    totals: unitListTotals(units),
    withoutBalance: entries
      .filter((entry) => entry.balance === undefined && entry.months.length === 0)
      .map(({ fields }) => fields.label),
    leftOut: fault ? [] : fromEach((table) => leftOutOf(table, options)),
    addedUp: addedUpIn(tables[0]),
    skipped: fromEach(({ skipped }) =>
      skipped.map(({ cells, ...row }) => ({
        ...row,
        text: cells.filter(Boolean).join('  '),
      })),
    ),
    sheet,
    yearSheets: years.map((table) => table.sheet),
    columns: columns.map((role, i) => ({
      role,
      heading: headings[i],
      sample: rows.find(({ cells }) => cells[i])?.cells[i],
      isMonth: Boolean(months[i]),
    })),
  };
}

/** The figures to check against the paper before saving. */
export function unitListTotals(units) {
  const add = (pick) => units.reduce((sum, unit) => sum + pick(unit), 0);
  const weight = (key) => add((unit) => Math.round((unit[key] ?? 0) * WEIGHT_SCALE)) / WEIGHT_SCALE;
  return {
    count: units.length,
    areaM2: weight('areaM2'),
    shares: weight('shares'),
    fees: add((unit) => unit.fee ?? 0),
    owing: units.filter((unit) => unit.openingBalance < 0).length,
    debt: add((unit) => Math.max(0, -(unit.openingBalance ?? 0))),
    credit: add((unit) => Math.max(0, unit.openingBalance ?? 0)),
  };
}
