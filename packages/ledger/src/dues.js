import { addMonths, dayOfMonth, periodOf } from './days.js';
import { sumOf } from './money.js';
import { billableUnits, previewOf, splitAmong } from './split.js';

/** Opening figures taken mid-month already hold that month's dues. */
export const firstDuesPeriod = (openedOn) =>
  addMonths(periodOf(openedOn), dayOfMonth(openedOn) === 1 ? 0 : 1);

/** The month to offer: the first unbilled one, from this month or from where billing stopped. */
export function nextDuesPeriod({ billedPeriods, openedOn, today }) {
  const month = periodOf(today);
  const lastPast = billedPeriods
    .filter((period) => period <= month)
    .sort()
    .pop();
  const first = firstDuesPeriod(openedOn);
  let period = lastPast ?? (first > month ? first : month);
  while (billedPeriods.includes(period)) period = addMonths(period, 1);
  return period;
}

/** What a run remembers. Units in neither list are new since: nobody has decided on them yet. */
export function choicesOf(
  units,
  { unitIds, amountPerUnit, overrides, total, splitMode, customAmounts },
) {
  const billed = new Set(billableUnits(units, unitIds).map((unit) => unit.id));
  const leftOut = billableUnits(units)
    .map((unit) => unit.id)
    .filter((id) => !billed.has(id));
  return {
    unitIds: [...billed],
    leftOut,
    amountPerUnit,
    overrides,
    total,
    splitMode,
    customAmounts,
  };
}

/** The units that repeating these choices would not bill, though nobody chose to leave them out. */
export function overlookedUnits(units, choices) {
  const decided = new Set([
    ...Object.keys(previewOf(splitAmong(units, choices))),
    ...choices.leftOut,
  ]);
  const isFree = (id) => ({ ...choices.overrides, ...choices.customAmounts })[id] === 0;
  return billableUnits(units).filter(({ id }) => !decided.has(id) && !isFree(id));
}

/** The choices once these units have been billed by hand, late or for a corrected amount. */
export function choicesWith(choices, shares) {
  const billed = previewOf(shares);
  const wider = {
    ...choices,
    unitIds: [...new Set([...choices.unitIds, ...Object.keys(billed)])],
    leftOut: choices.leftOut.filter((id) => !billed[id]),
  };
  if (choices.splitMode === 'custom') {
    const customAmounts = { ...choices.customAmounts, ...billed };
    return { ...wider, customAmounts, total: sumOf(wider.unitIds, (id) => customAmounts[id] ?? 0) };
  }
  const unusual = Object.entries({ ...choices.overrides, ...billed }).filter(
    ([, amount]) => amount !== choices.amountPerUnit,
  );
  return choices.splitMode ? wider : { ...wider, overrides: Object.fromEntries(unusual) };
}
