import { foldText } from '../search.js';
import { isBlank, readMoney } from './cells.js';
import { isFigure } from './header.js';
import { kindOf } from './headings.js';
import { anyOf, isMost, namesBlock, namesFloor, namesTotal, namesUnit, wordsOf } from './words.js';

const SENTENCE_WORDS = 5;

const saysGrand = anyOf('grand sub sous general net overall عام كلي صافي');
const saysFootnote = anyOf(
  `treasurer chairman president signature signed prepared approved printed generated exported page
   note notes nb source syndic trésorier cachet remarque توقيع إمضاء رئيس مأمور صندوق يعتمد إعداد
   محاسب ملاحظة ملاحظات ملحوظة تنبيه صفحة تحريرا`,
);
const saysSummary = anyOf(
  `expenses income balance net average count collected remaining dépenses recettes solde moyenne
   مصروفات مصاريف إيرادات رصيد صافي متبقي باقي محصل متوسط عدد`,
);

/** Names a row in `edits`. Side by side, two rows share a line. */
export const rowKey = ({ line, shift }) => (shift ? `${line}+${shift}` : line);

const hasDigit = (text) => /[\d٠-٩۰-۹]/.test(text);
const isPlace = (words) => (namesFloor(words) || namesBlock(words)) && !namesUnit(words);
const startsAsTotal = (words) =>
  namesTotal(words.slice(0, saysGrand(words) || isPlace(words) ? 4 : 1));
const isOnlyTotal = (words) =>
  namesTotal(words) && words.every((word) => namesTotal([word]) || saysGrand([word]));

function repeatsHeader({ cells, label, filled }, headings) {
  if (cells.every((cell, i) => foldText(cell) === foldText(headings[i]))) return true;
  if (filled.length < 2 || filled.some(isFigure) || /\s\p{L}$/u.test(label)) return false;
  return (
    ['label', 'number'].includes(kindOf(label)) &&
    isMost(filled, kindOf) &&
    new Set(filled.map(kindOf)).size > 1
  );
}

/** Why a row is no unit, going by the row alone. */
function reasonOf(row, { headings, columns }) {
  const { cells, label, filled } = row;
  if (filled.length === 0) return 'empty';
  const lead = wordsOf(label || filled[0]);
  const others = [cells.find(Boolean), cells[columns.indexOf('ownerName')] ?? ''].map(wordsOf);
  if (startsAsTotal(lead) || (!namesUnit(lead) && others.some(isOnlyTotal))) return 'total';
  if (!columns[cells.findIndex(Boolean)] && startsAsTotal(others[0])) return 'total';
  if (repeatsHeader(row, headings)) return 'header';
  if (saysFootnote(lead.slice(0, 2))) return 'note';
  if (saysSummary(lead.slice(0, 1))) return 'total';
  const isUnread = cells.every((cell, i) => !cell || !columns[i]) && !filled.some(isFigure);
  if (isUnread && !isPlace(lead) && columns.includes('label')) return 'note';
  if (filled.length > 1) return undefined;
  if (lead[0] === '#' && !hasDigit(lead[1] ?? '')) return 'note';
  if (lead.length >= SENTENCE_WORDS && headings.length > 1 && !namesUnit(lead.slice(0, 1)))
    return 'note';
  return isPlace(lead) ? 'place' : undefined;
}

/** A row with no label or name, whose figure is the sum of those above it. */
function addsUp({ cells, label, filled }, above, building) {
  if (label || !filled.every(hasDigit)) return false;
  const figure = (cell) => (cell && readMoney(cell, building).value) || 0;
  return cells.some(
    (cell, i) =>
      figure(cell) && figure(cell) === above.reduce((sum, row) => sum + figure(row.cells[i]), 0),
  );
}

/**
 * Parts a table's body into the `rows` that are units and those `skipped`, each with its reason.
 * A unit's `section` is the floor or block heading above it. `isKept(row)` overrules a skip.
 */
export function sortRows(table, building, isKept) {
  const { body, columns, kinds } = table;
  const labelAt = columns.indexOf('label');
  const isCounter = (i) => !columns[i] && ['serial', 'number'].includes(kinds[i]);
  const all = body.map(({ cells, ...at }) => {
    const filled = cells.filter(
      (cell, i) => cell && !isCounter(i) && (i === labelAt || !/^[-0]$/.test(cell)),
    );
    const row = { at, cells, filled, label: isBlank(cells[labelAt]) ? '' : cells[labelAt] };
    return { ...row, reason: reasonOf(row, table) };
  });

  const units = all.filter(({ reason }) => !reason);
  // Where each floor is one flat, the floors are the units.
  const floorsAreUnits =
    units.length === 0 || isMost(units, ({ label }) => isPlace(wordsOf(label)));
  const last = units.findLast(({ filled }) => filled.some(hasDigit));
  if (units.length > 2 && last && addsUp(last, units.slice(0, units.indexOf(last)), building))
    last.reason = 'total';
  const end = all.findIndex(({ reason }, i) => reason === 'total' && i >= all.indexOf(last));

  const sorted = { rows: [], skipped: [] };
  // The first block's heading may stand above the header.
  const above = table.titles.at(-1)?.cells.find(Boolean) ?? '';
  const hasSections = all.some(({ reason }) => reason === 'place');
  let section = hasSections && isPlace(wordsOf(above)) ? above : undefined;
  all.forEach(({ at, cells, filled, label, reason }, i) => {
    const isAfterEnd = end >= 0 && i > end && !filled.some(hasDigit) && !namesUnit(wordsOf(label));
    const why =
      reason === 'place' && floorsAreUnits ? undefined : (reason ?? (isAfterEnd && 'note'));
    if (!why || isKept(at)) return void sorted.rows.push({ ...at, cells, section });
    if (why === 'place') [section] = filled;
    sorted.skipped.push({ ...at, cells, reason: why });
  });
  return sorted;
}
