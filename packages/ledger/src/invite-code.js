import { compactDigits } from './digits.js';

export const INVITE_LENGTH = 8;
export const INVITE_DAYS = 7;

/** No 0, O, 1, I, L, S, Z, B or U: each is taken for another when read off a slip. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTVWXY23456789';

/** The code in whatever was typed, pasted or scanned: the code itself, its link, or a message. */
export const readInviteCode = (typed) =>
  (
    /\/join\/(\w+)/.exec(typed)?.[1] ??
    compactDigits(typed).replace(/[-\u2010-\u2015\u2212_]|\u0640/g, '')
  ).toUpperCase();
