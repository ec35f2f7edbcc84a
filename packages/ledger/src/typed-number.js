import { compactDigits } from './digits.js';
import { LIMITS } from './limits.js';

const WEIGHT_PLACES = 4;
export const WEIGHT_SCALE = 10 ** WEIGHT_PLACES;

const GROUP = '٬';
const MARK = '٫';
const NUMBER = /^(\d*|[1-9]\d{0,2}(?:٬\d{3})+)(?:٫(\d*))?$/;
const LONE_SEPARATOR = /^[1-9]\d{0,2}([.,])\d{3}$/;

// Three decimals on paper, but nobody writes the fils.
const FILS_NOT_IN_USE = new Set(['IQD']);

function read(text, { dot, comma }, places) {
  const match = NUMBER.exec(text.replace(/\./g, dot).replace(/,/g, comma));
  if (!match || !/\d/.test(text)) return null;
  const fraction = match[2] ?? '';
  if (/[1-9]/.test(fraction.slice(places))) return { error: 'too_many_decimals' };
  const digits = match[1].split(GROUP).join('') + fraction.slice(0, places).padEnd(places, '0');
  const value = Number(digits);
  return value > LIMITS.amount ? { error: 'amount_too_large' } : { value };
}

/** `trusted` is the separator that has its English meaning before exactly three digits. */
function parse(typed, places, trusted) {
  const text = compactDigits(typed).replace(/،/g, ',');
  if (text === '') return { error: 'required' };
  if (/^[-−]/.test(text)) return { error: 'negative' };

  const english = read(text, { dot: MARK, comma: GROUP }, places);
  const continental = read(text, { dot: GROUP, comma: MARK }, places);
  const lone = LONE_SEPARATOR.exec(text)?.[1];
  if (lone && lone !== trusted) {
    const choices = [english.value, continental.value].filter((value) => value !== undefined);
    return { error: 'ambiguous_number', choices: choices.sort((a, b) => b - a) };
  }
  return english ?? continental ?? { error: 'not_a_number' };
}

/** Gives `{ value }` in minor units, or `{ error, choices? }`. */
export function parseAmount(typed, { currency, decimals }) {
  const writesFils = decimals >= 3 && !FILS_NOT_IN_USE.has(currency);
  return parse(typed, decimals, writesFils ? '.' : ',');
}

/** An area or a number of shares, as a decimal of up to four places. */
export function parseWeight(typed) {
  const { value, error, choices } = parse(typed, WEIGHT_PLACES, '.');
  if (!error) return { value: value / WEIGHT_SCALE };
  return choices ? { error, choices: choices.map((choice) => choice / WEIGHT_SCALE) } : { error };
}
