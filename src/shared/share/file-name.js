import { withoutMarks } from '@sullam/ledger';

// File systems take 255 bytes, and one character can be four.
const LONGEST_PART = 44;
const LONGEST_BYTES = 240;

function partOf(text) {
  const whole = withoutMarks(text)
    .replace(/[^\p{L}\p{N}\p{M}-]+/gu, ' ')
    .trim();
  const cut = [...whole].slice(0, LONGEST_PART).join('');
  return cut === whole ? whole : cut.replace(/ \S*$/, '');
}

/** A readable file name made of these words, safe on any system. */
export function fileNameOf(words, extension) {
  const letters = [...words.filter(Boolean).map(partOf).join(' - ')];
  while (new TextEncoder().encode(letters.join('')).length > LONGEST_BYTES) letters.pop();
  return `${letters.join('')}.${extension}`;
}
