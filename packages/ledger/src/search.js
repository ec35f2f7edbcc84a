import { toLatinDigits, withoutMarks } from './digits.js';

const SAME_LETTER = { ٱ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };

/** Folds the spellings that people use interchangeably. NFKD lifts hamzas and accents off. */
export const foldText = (text) =>
  toLatinDigits(withoutMarks(text))
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g, '')
    .replace(/[ٱةىیک]/g, (letter) => SAME_LETTER[letter])
    .toLowerCase();

export const searchWords = (query) => foldText(query).split(/\s+/).filter(Boolean);

/** What the words are looked for in. Spaces go, so that «عبدالله» finds «عبد الله». */
export const searchText = (...texts) =>
  foldText(texts.filter(Boolean).join('|')).replace(/\s/g, '');

/** Returns a test that passes when every word of `query` is somewhere in the given texts. */
export function searchFor(query) {
  const words = searchWords(query);
  if (words.length === 0) return () => true;
  return (...texts) => {
    const haystack = searchText(...texts);
    return words.every((word) => haystack.includes(word));
  };
}
