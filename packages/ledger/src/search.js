import { toLatinDigits, withoutMarks } from './digits.js';

const SAME_LETTER = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };

/** Folds the spellings that people use interchangeably. NFKD lifts hamzas and accents off. */
export const foldText = (text) =>
  toLatinDigits(withoutMarks(text))
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g, '')
    .replace(/[ٱةىیک]/g, (letter) => SAME_LETTER[letter])
    .toLowerCase();

/** Returns a test that passes when every word of `query` is somewhere in the given texts. */
export function searchFor(query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (...texts) => {
    // Spaces go, so that «عبدالله» finds «عبد الله».
    const haystack = foldText(texts.filter(Boolean).join('|')).replace(/\s/g, '');
    return words.every((word) => haystack.includes(word));
  };
}
