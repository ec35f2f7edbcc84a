import { difference, isEqual, isPlainObject, union } from 'es-toolkit';
import { fieldWords, valueWords } from './wording';

const UNSAID = ['closedAt', 'households'];
const MOST_LINES = 6;

function listLines(f, field, [before, after], units) {
  const named = (ids) => f.list(ids.map((id) => f.unit(units[id].label)));
  return Object.entries({ added: difference(after, before), removed: difference(before, after) })
    .filter(([, ids]) => ids.length > 0)
    .map(([how, ids]) => f.t(`activity.list.${how}`, { field, units: named(ids) }));
}

/** A field that holds an amount or a day for each unit. */
function perUnitLines(f, field, sides, units) {
  const words = (value) => valueWords(f, typeof value === 'number' ? 'amount' : 'date', value);
  const [before, after] = sides.map((side) => side ?? {});
  return union(Object.keys(before), Object.keys(after))
    .filter((id) => units[id] && !isEqual(before[id], after[id]))
    .map((id) =>
      f.t('activity.change', {
        field: f.facts(field, f.unit(units[id].label)),
        before: words(before[id]),
        after: words(after[id]),
      }),
    );
}

function fieldLines(f, name, sides, units) {
  const field = fieldWords(f, name === 'amounts' ? 'amount' : name);
  const isUnits = (side) => Array.isArray(side) && side.every((id) => units[id]);
  const detailed = sides.every(isUnits)
    ? listLines(f, field, sides, units)
    : sides.some(isPlainObject) && perUnitLines(f, field, sides, units);
  if (detailed.length > 0) return detailed;
  const [before, after] = sides.map((value) => valueWords(f, name, value));
  return [
    f.t(before === after ? 'activity.replaced' : 'activity.change', { field, before, after }),
  ];
}

/** What an edit changed, a line for each thing. */
export function changeLines(f, { before = {}, after = {} }, units) {
  const lines = difference(Object.keys(after), UNSAID).flatMap((name) =>
    fieldLines(f, name, [before[name], after[name]], units),
  );
  return lines.length > MOST_LINES
    ? [
        ...lines.slice(0, MOST_LINES),
        f.t('activity.moreChanges', { number: lines.length - MOST_LINES }),
      ]
    : lines;
}
