import { minor, sumOf } from './money.js';
import { RuleError } from './rule-error.js';
import { WEIGHT_SCALE } from './typed-number.js';

export const SPLIT_MODES = ['equal', 'area', 'shares', 'custom'];

const scaled = (weight) => Math.round((weight ?? 0) * WEIGHT_SCALE);

// Only dues are given units that have a `factor`.
const hundredths = ({ factor = 1 }) => Math.round(factor * 100);

/** A fee times the unit's factor, rounded down. */
export const timesFactor = (fee, unit) =>
  Number((BigInt(minor(fee)) * BigInt(hundredths(unit))) / 100n);

const WEIGHT_OF = {
  equal: () => 1,
  area: (unit) => scaled(unit.areaM2),
  shares: (unit) => scaled(unit.shares),
  custom: (unit, { customAmounts }) => customAmounts?.[unit.id] ?? 0,
};

/** Floors each share, then hands the remainder to the largest whole-number weights, in order. */
export function splitByWeights(total, weights) {
  const whole = weights.reduce((sum, weight) => sum + BigInt(weight), 0n);
  if (whole === 0n) throw new RuleError('nothing_to_weigh');
  const shares = weights.map((weight) => Number((BigInt(minor(total)) * BigInt(weight)) / whole));
  const remainder = total - sumOf(shares, (share) => share);
  // Ties are spelled out, so that a phone's sort and the server's give the same shares.
  const order = weights.map((_, i) => i).sort((a, b) => weights[b] - weights[a] || a - b);
  for (const index of order.slice(0, remainder)) shares[index] += 1;
  return shares;
}

/** The units that a split bills: those chosen, or all, and never an archived one. */
export function billableUnits(units, unitIds) {
  const chosen = unitIds && new Set(unitIds);
  return units.filter((unit) => !unit.archived && (!chosen || chosen.has(unit.id)));
}

/**
 * Each billed unit's `{ unitId, amount, weight }`, for every preview and every save. `plan` is
 * `{ unitIds?, amountPerUnit, overrides? }` or `{ unitIds?, total, splitMode, customAmounts? }`.
 */
export function splitAmong(units, plan) {
  const billed = billableUnits(units, plan.unitIds);
  if (billed.length === 0) throw new RuleError('no_units_chosen');

  if (plan.amountPerUnit != null) {
    return billed.map((unit) => {
      const amount = minor(plan.overrides?.[unit.id] ?? timesFactor(plan.amountPerUnit, unit));
      return { unitId: unit.id, amount, weight: amount };
    });
  }

  const weights = billed.map((unit) => WEIGHT_OF[plan.splitMode](unit, plan));
  if (plan.splitMode === 'custom') {
    const entered = weights.reduce((sum, weight) => sum + weight, 0);
    if (entered !== plan.total) throw new RuleError('custom_mismatch', { entered });
  }
  const factored = (weight, i) =>
    plan.splitMode === 'custom' || !('factor' in billed[i])
      ? weight
      : weight * hundredths(billed[i]);
  const amounts = splitByWeights(plan.total, weights.map(factored));
  return billed.map(({ id }, i) => ({ unitId: id, amount: amounts[i], weight: weights[i] }));
}

/** Why a charge was voided along with something else. The admin's own words might name a hidden vendor. */
export const SHARE_REASONS = {
  replaced: '#replaced',
  expenseVoided: '#expenseVoided',
  unitArchived: '#unitArchived',
};

/** A split expense's shares for a new total, from its saved weights. A voided share stays void. */
export function reshare(shares, total) {
  const amounts = splitByWeights(
    total,
    shares.map(({ weight }) => weight),
  );
  return shares.map((share, i) => ({ ...share, amount: share.voided ? 0 : amounts[i] }));
}

/** The `previewed` field of a request: what each charged unit was shown to pay. */
export const previewOf = (shares) =>
  Object.fromEntries(shares.filter((s) => s.amount > 0).map((s) => [s.unitId, s.amount]));

export function matchesPreview(shares, previewed) {
  const actual = previewOf(shares);
  return Object.keys({ ...actual, ...previewed }).every(
    (unitId) => (actual[unitId] ?? 0) === (previewed[unitId] ?? 0),
  );
}
