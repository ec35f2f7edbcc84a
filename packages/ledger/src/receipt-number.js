import { toLatinDigits, withoutMarks } from './digits.js';

export const receiptNumber = (confirmedOn, count, series = 'B') =>
  `${series}-${confirmedOn.slice(0, 4)}-${String(count).padStart(4, '0')}`;

/** How the number that was typed ends: "42" gives "-0042", and "b 2027 42" gives "-2027-0042". */
export function receiptSuffix(typed) {
  const [, year, count] =
    /^\D*(?:(\d{4})(?:\D+|(?=\d{4})))?(\d{1,9})\s*$/.exec(toLatinDigits(withoutMarks(typed))) ?? [];
  return count ? receiptNumber(year ?? '', Number(count)).replace(/^B-?-/, '-') : null;
}
