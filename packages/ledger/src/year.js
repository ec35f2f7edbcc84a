import { addDays, addMonths, firstDayOf, lastDayOf, spanOf } from './days.js';
import { minor, sumOf } from './money.js';
import { billableUnits, previewOf, splitByWeights, timesFactor } from './split.js';

// A building's year starts in its month `yearStart`, from 1 to 12, and is named for its start.

export const isYear = (period) => period.length === 4;

export const yearOf = ({ yearStart = 1 }, day) => addMonths(day, 1 - yearStart).slice(0, 4);

/** The first and last day of a month, or of one of the building's years. */
export function spanIn({ yearStart = 1 }, period) {
  if (!isYear(period)) return spanOf(period);
  const first = addMonths(`${period}-01`, yearStart - 1);
  return [firstDayOf(first), lastDayOf(addMonths(first, 11))];
}

export const periodAway = (period, steps) =>
  isYear(period) ? String(Number(period) + steps) : addMonths(period, steps);

export const closedThrough = ({ closings }) => closings?.at(-1) ?? null;

export const isClosedOn = (building, day) => day <= (closedThrough(building) ?? '');

/** This day or, if it is closed, the first open one. */
export const openDayFrom = (building, day) =>
  isClosedOn(building, day) ? addDays(closedThrough(building), 1) : day;

export const NO_BUDGET = { spending: {}, reserve: 0, otherIncome: 0 };

export const plannedSpending = ({ spending }) => sumOf(Object.values(spending), Number);

/** What an amount of some months comes to in twelve, rounded up to a whole currency unit. */
export const overTwelveMonths = (amount, months, decimals) =>
  months >= 12 ? amount : Math.ceil((amount * 12) / (months * 10 ** decimals)) * 10 ** decimals;

/** What a budget asks of the units in its year. */
export const budgetNeed = (budget) => plannedSpending(budget) + budget.reserve - budget.otherIncome;

/**
 * Who pays a budget under this plan: the `fixed` fees of a cycle, and the others' factors in
 * `hundredths`. Where they do not pay alike, also the plan's `splitMode`, and a custom one's `weights`.
 */
export function feeBasisOf(units, plan = {}) {
  const { cycleMonths = 1, fixedFees = {}, splitMode, customAmounts } = plan;
  const billed = billableUnits(units);
  const sharing = billed.filter(({ id }) => !(id in fixedFees));
  const weights =
    splitMode === 'custom' &&
    previewOf(sharing.map(({ id }) => ({ unitId: id, amount: customAmounts[id] })));
  const isUneven = weights ? Object.keys(weights).length > 0 : splitMode && splitMode !== 'equal';
  return {
    cycleMonths,
    fixed: sumOf(billed, ({ id }) => fixedFees[id] ?? 0),
    hundredths: sumOf(sharing, (unit) => timesFactor(100, unit)),
    ...(isUneven && { splitMode, weights: weights || null }),
  };
}

/**
 * What pays for a budget, rounded up to a whole currency unit: the plain fee or, with a `splitMode`,
 * a cycle's total. Null if none is needed, or can be.
 */
export function budgetFee(budget, { cycleMonths, fixed, hundredths, splitMode }, decimals) {
  const cycles = 12 / cycleMonths;
  const need = minor(budgetNeed(budget) - fixed * cycles);
  if (need <= 0 || hundredths === 0) return null;
  const whole = 10n ** BigInt(decimals);
  const divisor = BigInt(cycles * (splitMode ? 100 : hundredths)) * whole;
  return Number(((BigInt(need) * 100n + divisor - 1n) / divisor) * whole);
}

/** The terms of the plan that bills a budget's `fee`. They change how much is paid, never by whom. */
export function termsForFee(fee, { cycleMonths, splitMode, weights }) {
  if (!splitMode) return { cycleMonths, amountPerUnit: fee };
  if (!weights) return { cycleMonths, total: fee, splitMode };
  const amounts = splitByWeights(fee, Object.values(weights));
  const customAmounts = Object.fromEntries(Object.keys(weights).map((id, i) => [id, amounts[i]]));
  return { cycleMonths, total: fee, splitMode, customAmounts };
}
