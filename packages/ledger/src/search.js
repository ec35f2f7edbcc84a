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

const UNIT_WORD = /^(flat|apartment|apt|unit|no|(ال)?(شقه|وحده)|رقم)\.?$/;
const PHONE_DIGITS = 6;

/** A query's words, less those such as "flat" that only introduce a label. */
export function labelWords(query) {
  const words = searchWords(query.replace(/([a-zء-ي]{3})(?=[\d٠-٩])/gi, '$1 '));
  const telling = words.filter((word) => !UNIT_WORD.test(word));
  return { words: telling.length > 0 ? telling : words, namesUnit: telling.length < words.length };
}

/** Returns a test for a unit: by its label, its owner's or tenants' names, or a phone however it is typed. */
export function unitSearchFor(query) {
  const matches = searchFor(labelWords(query).words.join(' '));
  const digits = foldText(query)
    .replace(/[\s()+-]/g, '')
    .replace(/^0+/, '');
  const isPhone = /^\d+$/.test(digits) && digits.length >= PHONE_DIGITS;
  return ({ label, ownerName, phone, tenants = [] }) =>
    matches(label, ownerName, ...tenants.map(({ name }) => name)) ||
    (isPhone &&
      [phone, ...tenants.map((tenant) => tenant.phone)].some((number) => number?.includes(digits)));
}
