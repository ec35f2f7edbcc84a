import { RuleError } from './rule-error.js';

/** With no type checker, this is what stops a fraction, NaN or string from becoming a figure. */
export function minor(amount) {
  if (Number.isSafeInteger(amount)) return amount;
  if (Number.isInteger(amount)) throw new RuleError('total_too_large');
  throw new TypeError(`Not whole minor units: ${amount}`);
}

export function sumOf(items, pick = (item) => item.amount) {
  let total = 0;
  for (const item of items) total += minor(pick(item));
  return minor(total);
}

/** The digits on each side of the decimal mark, as text. The sign is dropped. */
export function amountParts(amount, decimals) {
  const digits = String(Math.abs(minor(amount))).padStart(decimals + 1, '0');
  const mark = digits.length - decimals;
  return { whole: digits.slice(0, mark), fraction: digits.slice(mark) };
}

/** A charge counts net of its waivers. */
export const netOf = (charge) => minor(charge.amount - (charge.waived ?? 0));
