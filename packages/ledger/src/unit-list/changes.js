import { labelKey } from './label.js';

const DETAILS = ['ownerName', 'phone', 'areaM2', 'shares'];

/** The fields in which `draft` differs from the saved `unit`. The opening figures go together. */
export function changedFields(unit, draft) {
  const details = DETAILS.filter((name) => (draft[name] || null) !== (unit[name] || null));
  const isSameOpening = draft.openingBalance === unit.openingBalance;
  return isSameOpening ? details : [...details, 'openingBalance', 'openingMonths'];
}

/**
 * Lays a list that was read over the units that are there. Gives those `added`, and the others as
 * `{ before, after }`. An empty cell erases nothing.
 */
export function layOver(existing, { units, withoutBalance }) {
  const byLabel = new Map(existing.map((unit) => [labelKey(unit.label), unit]));
  const unstated = new Set(withoutBalance);
  const result = { added: [], matched: [] };
  for (const unit of units) {
    const { label, openingBalance, openingMonths, ...details } = unit;
    const before = byLabel.get(labelKey(label));
    if (!before) {
      result.added.push(unit);
      continue;
    }
    // A list that shows today's balance, as our own export does, would count every entry twice.
    const isKnown =
      !openingMonths && [before.openingBalance, before.balance].includes(openingBalance);
    const opening = !unstated.has(label) &&
      !isKnown && { openingBalance, openingMonths: openingMonths ?? null };
    result.matched.push({ before, after: { ...before, ...details, ...opening } });
  }
  return result;
}
