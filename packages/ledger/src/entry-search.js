import { searchText, searchWords } from './search.js';
import { parseAmount } from './typed-number.js';

/** Returns a test that passes when every word of `query` is the given amount, or in the texts after it. */
export function entrySearchFor(query, currency) {
  const words = searchWords(query).map((word) => ({ word, ...parseAmount(word, currency) }));
  return (amount, ...texts) =>
    words.every(({ word, value }) => value === amount || searchText(...texts).includes(word));
}
