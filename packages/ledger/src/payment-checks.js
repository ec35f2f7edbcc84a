import { daysBetween } from './days.js';

export const DUPLICATE_DAYS = 3;
const TWINS_NAMED = 50;
const UNUSUAL_TIMES = 10;

/** Another payment by the same unit, of the same amount, within three days. */
export const likelyDuplicate = (payment, others) =>
  others.find(
    ({ id, unitId, amount, date }) =>
      id !== payment.id &&
      unitId === payment.unitId &&
      amount === payment.amount &&
      Math.abs(daysBetween(date, payment.date)) <= DUPLICATE_DAYS,
  );

/** A request's `notTwinOf`: those of the payments that were `shown` which are like any of these. */
export function twinsShown(payments, shown) {
  const ids = shown.filter((other) => likelyDuplicate(other, payments)).map(({ id }) => id);
  return [...new Set(ids)].slice(0, TWINS_NAMED);
}

/** A bank's fee changes a transfer a little. Half or double is more often a slip of the finger. */
export const isUnlikelyInstead = (arrived, sent) => arrived >= 2 * sent || 2 * arrived <= sent;

/** Ten times the unit's dues is most often an extra zero, unless it really owes that much. */
export const isUnusuallyLarge = (amount, { usual, toPay }) =>
  usual > 0 && amount >= UNUSUAL_TIMES * usual && amount > toPay;
