import { foldText } from '../search.js';
import { MONEY_KINDS, kindOf } from './headings.js';
import { isYear, monthsOf } from './months.js';

const HEADER_WITHIN = 20;

export const isFigure = (cell) => /^[-+(]?\d[\d.,٫٬ )]*$/.test(foldText(cell));

/** For each cell, whether it is a month or a year. */
const datesIn = (cells) =>
  monthsOf(cells).map((month, i) => Boolean(month) || isYear(foldText(cells[i])));

function scoreOf(cells, isFirst) {
  const dates = datesIn(cells);
  if (cells.some((cell, i) => isFigure(cell) && !dates[i])) return 0;
  const known = cells.filter((cell, i) => kindOf(cell) && !dates[i]).length;
  const months = monthsOf(cells).filter(Boolean).length;
  if (months > 1) return known + months;
  if (known !== 1) return known;
  // One known word is weak evidence: «محل أ» and "Flat B" are units, and a sentence is a title.
  const lead = foldText(cells[0]).replace(/#|n°/, 'no');
  return isFirst && !/\s\S$|\d|(\s.*){3}/.test(lead) ? 1 : 0;
}

/** Two rows as one header, where the upper has bands such as "Balance" over "Debit" and "Credit". */
function stacked(upper, lower) {
  const dates = datesIn(lower);
  const filled = upper.flatMap((cell, i) => (cell ? [i] : []));
  const isBand = filled.length > 1 || (filled[0] > 0 && dates[filled[0]]);
  const labelAt = upper.findIndex((cell) => ['label', 'number'].includes(kindOf(cell)));
  const isUnit = labelAt >= 0 ? Boolean(lower[labelAt]) : scoreOf(lower) === 0;
  if (!isBand || isUnit || lower.some((cell, i) => isFigure(cell) && !dates[i])) return null;
  if (!lower.some((cell, i) => cell && !upper[i])) return null;

  let band = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, i) => {
    band = lower[i] ? upper[i] || band : '';
    if (!lower[i]) return upper[i] ?? '';
    const kind = kindOf(lower[i]);
    const standsAlone = kind && ![...MONEY_KINDS, 'number'].includes(kind);
    return standsAlone ? lower[i] : `${band} ${lower[i]}`.trim();
  });
}

/** Tables printed side by side become one. A row's `shift` is the column that it began in. */
function unfolded(headings, body) {
  const named = headings.slice(0, headings.findLastIndex(Boolean) + 1);
  const first = named.findIndex(Boolean);
  const width = named.indexOf(named[first], first + 1) - first;
  const repeats =
    width > 1 && named.every((text, i) => i < first + width || text === named[i - width]);
  if (!repeats) return { headings, body };
  const shifts = named.flatMap((_, i) => (i >= first && (i - first) % width === 0 ? [i] : []));
  const part = (cells, shift) => cells.slice(shift, shift + width);
  return {
    headings: part(named, first),
    body: shifts
      .flatMap((shift) =>
        body.map(({ line, cells }) => ({ line, shift, cells: part(cells, shift) })),
      )
      .filter(({ cells }) => cells.some(Boolean)),
  };
}

/**
 * Finds the header among the first rows. Gives its `headings`, the `titles` above it and the
 * `body` below. `hasHeader` overrules whether there is one.
 */
export function splitAtHeader(rows, hasHeader) {
  const candidates = rows.slice(0, hasHeader === false ? 0 : HEADER_WITHIN).map(({ cells }, at) => {
    const two = rows[at + 1] && stacked(cells, rows[at + 1].cells);
    return { at, height: two ? 2 : 1, cells: two ?? cells, score: scoreOf(two ?? cells, at === 0) };
  });
  const best = candidates.sort((a, b) => b.score - a.score)[0];
  const { at = 0, height = 0, cells = [] } = best?.score || hasHeader ? best : {};
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  const headings = Array.from({ length: width }, (_, i) => cells[i] ?? '');
  return { titles: rows.slice(0, at), ...unfolded(headings, rows.slice(at + height)) };
}
