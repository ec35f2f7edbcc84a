import { withoutMarks } from '@sullam/ledger';

// File systems take 255 bytes, and one character can be four.
const LONGEST_PART = 36;
const LONGEST_BYTES = 240;

/** A readable file name made of these words, safe on any system. */
export function fileNameOf(words, extension) {
  const cleaned = words.filter(Boolean).map((word) =>
    [
      ...withoutMarks(word)
        .replace(/[^\p{L}\p{N}\p{M}-]+/gu, ' ')
        .trim(),
    ]
      .slice(0, LONGEST_PART)
      .join(''),
  );
  const letters = [...cleaned.join(' - ')];
  while (new TextEncoder().encode(letters.join('')).length > LONGEST_BYTES) letters.pop();
  return `${letters.join('')}.${extension}`;
}
