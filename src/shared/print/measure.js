import { withoutMarks } from '@sullam/ledger';

// Scripts do not run in a phone's PDF, so heights are estimated, always on the generous side.
// All lengths here are in millimetres.
export const TEXT = { size: 3.3, line: 5, padding: 1.3, gutter: 2 };
export const LETTER_TEXT = { size: 3.9, line: 7 };
export const SLIP_FIGURE = { size: 5.6, line: 9 };
export const DENSE_TEXT = { size: 2.7, line: 4.2, padding: 0.9, gutter: 0.7 };

function emsOf(letter) {
  if (/[ .,٬٫()ilj]/.test(letter)) return 0.33;
  if (/[a-kn-vx-z\u0621-\u064a-]/.test(letter)) return 0.56;
  return /[\d٠-٩]/.test(letter) ? 0.61 : /[A-LN-VX-Z]/.test(letter) ? 0.72 : 1;
}

/** How many lines the text takes in a box of this width. */
export function linesOf(text, width, size) {
  let lines = 1;
  let used = 0;
  for (const word of withoutMarks(text).split(/[ \n]/)) {
    const length = size * [...word].reduce((sum, letter) => sum + emsOf(letter), 0);
    const wraps = used > 0 && used + length > width;
    lines += Number(wraps) + Math.floor(length / width);
    used = (wraps ? 0 : used) + (length % width) + size * emsOf(' ');
  }
  return lines;
}
