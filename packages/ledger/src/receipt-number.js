import { compactDigits } from './digits.js';

export const receiptNumber = (confirmedOn, count) =>
  `B-${confirmedOn.slice(0, 4)}-${String(count).padStart(4, '0')}`;

/** The end that every way of typing one number shares: "42" and "b-2027-0042" give "-0042". */
export function receiptSuffix(typed) {
  const count = /(\d{1,9})$/.exec(compactDigits(typed).replace(/^b\d{4}(?=\d{4})/i, ''))?.[1];
  return count ? receiptNumber('', Number(count)).slice(2) : null;
}
