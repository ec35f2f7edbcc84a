import { daysBetween } from './days.js';

export const DUPLICATE_DAYS = 3;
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

/** A bank's fee changes a transfer a little. Half or double is more often a slip of the finger. */
export const isUnlikelyInstead = (arrived, sent) => arrived >= 2 * sent || 2 * arrived <= sent;

/** Ten times the unit's dues is most often an extra zero, unless it really owes that much. */
export const isUnusuallyLarge = (amount, { usual, toPay }) =>
  usual > 0 && amount >= UNUSUAL_TIMES * usual && amount > toPay;
