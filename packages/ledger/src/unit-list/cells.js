import { normalisePhone } from '../contact.js';
import { CURRENCIES } from '../currency.js';
import { toLatinDigits } from '../digits.js';
import { LIMITS } from '../limits.js';
import { parseAmount, parseWeight } from '../typed-number.js';

const NOTHING = /^([-–—_]*|n\/?a|null|none|لا يوجد|لا شيء)$/i;
const WEIGHT_UNITS = /(m²|m2|sq\.? ?m|م²|م2|متر مربع|متر|م|m|%|٪|سهم|حصة)$/i;
// Only marks of money are dropped. Any other word ("5k", "300 CR") changes the meaning.
const MONEY_MARKS =
  /[$€£﷼]|L\.?E\.?|جنيه\S*|ريال\S*|دينار\S*|درهم\S*|ليرة|[جردل]\. ?[\u0621-\u064a]\.?|ج$/gi;

export const isBlank = (cell) => NOTHING.test(cell ?? '');

function readText(cell) {
  if (/\p{Cc}/u.test(cell)) return { error: 'bad_characters' };
  return cell.length > LIMITS.name ? { error: 'name_too_long' } : { value: cell };
}

const readWeight = (cell) => parseWeight(toLatinDigits(cell).replace(WEIGHT_UNITS, ''));

function readPhone(cell, { country }) {
  // A spreadsheet drops the plus sign of a number that it takes for a figure.
  const value = normalisePhone(cell, country) ?? normalisePhone(`+${cell}`);
  return value ? { value } : { error: 'phone_invalid' };
}

function readMoney(cell, building) {
  const code = /[A-Z]{3}/.exec(cell.toUpperCase())?.[0];
  if (CURRENCIES.includes(code) && code !== building.currency) return { error: 'other_currency' };
  const text = cell.replace(new RegExp(building.currency, 'i'), '').replace(MONEY_MARKS, '').trim();
  if (isBlank(text)) return { value: 0 };
  const negative = /^[-−](.*)$|^(.*)[-−]$|^\((.*)\)$/.exec(text);
  const digits = negative ? negative.slice(1).join('') : text.replace(/^\+/, '');
  const parsed = parseAmount(digits, building);
  return negative && parsed.value ? { value: -parsed.value } : parsed;
}

/** A minus under "Debt" may mean a debt or its opposite, so it is never guessed. */
function readOneWay(cell, building) {
  const parsed = readMoney(cell, building);
  return parsed.value < 0 ? { error: 'sign_unclear' } : parsed;
}

export const CELL_READERS = {
  label: readText,
  ownerName: readText,
  areaM2: readWeight,
  shares: readWeight,
  phone: readPhone,
  debt: readOneWay,
  credit: readOneWay,
  balance: readMoney,
};
