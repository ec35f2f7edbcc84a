const ARABIC_ZERO = 0x660;
const PERSIAN_ZERO = 0x6f0;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// An IBAN's letters are part of its number.
const IBAN = /\b[A-Za-z]{2}[\d٠-٩]{2}[A-Z\d٠-٩]*(?:[ -]+[A-Z\d٠-٩]+(?![A-Za-z]))*/;
const SPACED_NUMBER = new RegExp(`${IBAN.source}|\\+?[\\d٠-٩]+(?:[ -]+[\\d٠-٩]+)+`, 'g');

export const toLatinDigits = (text) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_ZERO);
  });

export const toArabicDigits = (text) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)));

export const withoutMarks = (text) => text.replace(DIRECTION_MARKS, '');

/** Beside Arabic, the groups of a wallet's or a phone's number would otherwise run from the right. */
export const withNumbersInOrder = (text) =>
  text?.replace(
    SPACED_NUMBER,
    (number) => `\u2066${number.replace(/[٠-٩](?=[ -])/g, '$&\u200e')}\u2069`,
  );

/** What a typed number or code means, whichever keyboard it came from. */
export const compactDigits = (text) => toLatinDigits(withoutMarks(text)).replace(/\s/g, '');
