import { addMonths, dayOfMonth, periodOf } from './days.js';
import { sumOf } from './money.js';
import { billableUnits, previewOf } from './split.js';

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

/** The units that were added after these choices were made. */
export function undecidedUnits(units, choices) {
  const decided = new Set([...choices.unitIds, ...choices.leftOut]);
  return billableUnits(units).filter((unit) => !decided.has(unit.id));
}

/** The choices once new units have been billed these shares by hand. */
export function choicesWith(choices, shares) {
  const added = previewOf(shares);
  const wider = { ...choices, unitIds: [...choices.unitIds, ...Object.keys(added)] };
  if (choices.splitMode === 'custom') {
    return {
      ...wider,
      total: choices.total + sumOf(shares),
      customAmounts: { ...choices.customAmounts, ...added },
    };
  }
  const unusual = previewOf(shares.filter(({ amount }) => amount !== choices.amountPerUnit));
  return choices.splitMode ? wider : { ...wider, overrides: { ...choices.overrides, ...unusual } };
}
