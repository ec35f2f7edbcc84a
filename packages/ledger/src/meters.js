import { addMonths, daysBetween, monthsBetween } from './days.js';
import { minor } from './money.js';
import { RuleError } from './rule-error.js';
import { splitByWeights } from './split.js';
import { WEIGHT_SCALE } from './typed-number.js';

export const READING_SCALE = 1000;
const JUMP_TIMES = 3;
const DAYS_A_MONTH = 30.4;

const scaled = (reading) => Math.round(reading * READING_SCALE);

/** What a meter has counted. A `replaced` one ran to `oldEnd`, and its successor from `newStart`. */
export function usageOf({ unitId, previous, current, replaced }) {
  const spans = replaced
    ? [
        [previous, replaced.oldEnd],
        [replaced.newStart, current],
      ]
    : [[previous, current]];
  if (spans.some(([from, to]) => to < from)) throw new RuleError('reading_too_low', { unitId });
  return spans.reduce((sum, [from, to]) => sum + scaled(to) - scaled(from), 0) / READING_SCALE;
}

function atRate(usage, rate) {
  const whole = BigInt(READING_SCALE * WEIGHT_SCALE);
  return minor(
    Number((BigInt(scaled(usage)) * BigInt(Math.round(rate * WEIGHT_SCALE)) + whole / 2n) / whole),
  );
}

/** Each reading with its `usage` and `amount`: at a `rate`, rounded half up, or as a share of a `total`. */
export function meterCharges({ rate, total, readings }) {
  const usages = readings.map(usageOf);
  const amounts = total
    ? splitByWeights(total, usages.map(scaled))
    : usages.map((usage) => atRate(usage, rate));
  return readings.map((reading, i) => ({
    ...reading,
    usage: usages[i],
    amount: amounts[i] + (reading.fixedFee ?? 0),
  }));
}

/** Three times the last usage is more often a slip of the finger than a leak. */
export const isJump = (usage, lastUsage) => lastUsage > 0 && usage >= JUMP_TIMES * lastUsage;

/**
 * The month that a round read today is for: as long after the `last` bill's as has passed since that
 * was read. So a meter that is read on the 2nd for the month before goes on that way.
 */
export function periodOfRound(last, today) {
  const passed = Math.round(daysBetween(last.readOn, today) / DAYS_A_MONTH);
  return addMonths(last.period, Math.max(0, Math.min(passed, monthsBetween(last.period, today))));
}

// A rate is kept in minor units, and typed and shown in whole currency units.
export const rateInCurrency = (rate, { decimals }) =>
  Math.round(rate * WEIGHT_SCALE) / (WEIGHT_SCALE * 10 ** decimals);

export const rateInMinor = (typed, { decimals }) =>
  (Math.round(typed * WEIGHT_SCALE) * 10 ** decimals) / WEIGHT_SCALE;
