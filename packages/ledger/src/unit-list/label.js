import { compactDigits, toLatinDigits } from '../digits.js';
import { foldText } from '../search.js';

/** Two units may not share a label, whichever digits, case or spacing it is typed in. */
export const labelKey = (label) => compactDigits(label).toLowerCase();

/** What stands before a label: `flat` for a number, `unit` for a code, and nothing for a name. */
export function nounBefore(label) {
  const latin = toLatinDigits(label);
  if (/^\d+$/.test(latin)) return 'flat';
  return /[^\d\s/-]{3}/.test(latin) ? null : 'unit';
}

const sortKey = (label) => foldText(labelKey(label)).replace(/\d+/g, (n) => n.padStart(12, '0'));
const seriesOf = (key) => /^\D*/.exec(key)[0];

/**
 * Where a label belongs among `labels`, whatever their order: after the nearest lower one of its
 * series (23A after 23, "Shop 3" after "Shop 2"), before the series if it is the lowest, else last.
 */
function placeAmong(keys, key) {
  const series = keys.filter((other) => other.series === key.series);
  const lower = series.filter(({ text }) => text < key.text);
  if (lower.length > 0) return keys.indexOf(lower.reduce((a, b) => (b.text > a.text ? b : a))) + 1;
  return series.length > 0 ? keys.indexOf(series[0]) : keys.length;
}

/** Gives `placeOf(label)`: the index among `units` at which a new one belongs. */
export function placesAmong(units) {
  const keyOf = (label) => ({ text: sortKey(label), series: seriesOf(sortKey(label)) });
  const keys = units.map(({ label }) => keyOf(label));
  return (label) => placeAmong(keys, keyOf(label));
}

/** Each series in its natural order (2, 10, 10A), and the series in the order that they first appear. */
export function inLabelOrder(units) {
  const keys = new Map(units.map((unit) => [unit, sortKey(unit.label)]));
  const series = [...new Set([...keys.values()].map(seriesOf))];
  const rankOf = (key) => series.indexOf(seriesOf(key));
  const compare = (a, b) => rankOf(a) - rankOf(b) || (a > b) - (a < b);
  return [...units].sort((a, b) => compare(keys.get(a), keys.get(b)));
}
