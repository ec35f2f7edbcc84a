const ARABIC_ZERO = 0x660;
const PERSIAN_ZERO = 0x6f0;
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export const toLatinDigits = (text) =>
  text.replace(/[٠-٩۰-۹]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return code - (code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_ZERO);
  });

export const toArabicDigits = (text) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(ARABIC_ZERO + Number(digit)));

export const withoutMarks = (text) => text.replace(DIRECTION_MARKS, '');

/** What a typed number or code means, whichever keyboard it came from. */
export const compactDigits = (text) => toLatinDigits(withoutMarks(text)).replace(/\s/g, '');
