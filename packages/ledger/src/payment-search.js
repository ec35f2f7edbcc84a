import { receiptSuffix } from './receipt-number.js';
import { foldText, labelWords, searchText } from './search.js';
import { parseAmount } from './typed-number.js';

// "200" is an amount or a unit. A receipt's number is typed as it is printed, or after a mark.
const RECEIPT_NUMBER = /^(b[\s-]*\d{4}[\s-]*\d+|\d{4}-\d+|#\s*\d+|0\d+)$/;

const numbersIn = (text) => foldText(text ?? '').match(/\d+/g) ?? [];

/** Returns a test for a payment with its unit's `label` and `ownerName`. Every word must be found. */
export function paymentSearchFor(query, currency) {
  const typed = foldText(query).trim();
  // A zero also leads a label such as "05", and a wallet's number in a note.
  if (RECEIPT_NUMBER.test(typed))
    return ({ receiptNo, label, note }) =>
      receiptNo?.endsWith(receiptSuffix(query)) ||
      [label, note].some((text) => numbersIn(text).includes(typed));
  const { words, namesUnit } = labelWords(query);
  const tests = words.map((word) => {
    const amount = parseAmount(word, currency).value;
    const seen = new Map();
    // Thousands of payments share a few names.
    const isIn = (text) => {
      if (!seen.has(text))
        seen.set(
          text,
          amount === undefined ? searchText(text).includes(word) : numbersIn(text).includes(word),
        );
      return seen.get(text);
    };
    if (amount !== undefined && namesUnit) return ({ label }) => isIn(label);
    return (payment) =>
      payment.amount === amount ||
      payment.receiptNo?.endsWith(`-${word}`) ||
      [payment.label, payment.ownerName, payment.paidBy, payment.note].some(isIn);
  });
  return (payment) => tests.every((passes) => passes(payment));
}
