import { normalisePhone } from '../contact.js';
import { CURRENCIES } from '../currency.js';
import { toLatinDigits } from '../digits.js';
import { LIMITS } from '../limits.js';
import { foldText } from '../search.js';
import { parseAmount, parseWeight } from '../typed-number.js';
import { oneOf } from './words.js';

const WEIGHT_UNITS = /(m²|m2|sq\.? ?m|م²|م2|متر مربع|متر|م|m|%|٪|سهم|حصة)$/i;

// In folded spelling. Only marks of money are dropped: any other word ("5k") changes the meaning.
const MONEY_WORDS =
  /(جنيه|ريال|دينار|دنانير|درهم|دراهم|ليره|ليرات|شيكل)[ا-ي]*( [ا-ي]{3,}ي[اه]?)?|(pound|riyal|dinar|dirham)s?|(?<![ا-ي])[جردل]\.? [ا-ي]\.?(?![ا-ي])/g;
const MONEY_MARK = /^(e?£e?|₪|le|sr|qr|kd|bd|jd|dhs?|d[at]|ج[مه]?|[ردل][ا-ي]?)$/;
const FOREIGN = { USD: /^(\$|us\$|dollars?|دولار)$/, EUR: /^(€|euros?|يورو)$/ };
const OTHER_DOLLARS = ['CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'ARS', 'CLP', 'COP'];

const saysNothing = oneOf('n/a,na,null,none,néant,aucun,rien,لا يوجد,لا شيء,لا شئ,بدون');
export const isBlank = (cell) => !cell || /^[-–—_ـ\s]*$/.test(cell) || saysNothing(cell);

export const isPaidMark = oneOf(
  `✓,✔,✅,☑,√,ü,paid,paid up,paid in full,fully paid,settled,cleared,done,ok,up to date,payé,payée,
   réglé,soldé,à jour,خالص,خالصة,مسدد,مسددة,سدد,سددت,مسدد بالكامل,تم,تم السداد,تم الدفع,تم التحصيل,
   دفع,دفعت,مدفوع,مدفوعة,واصل,مؤدى`,
);
export const isUnpaidMark = oneOf(
  `✗,✘,❌,☐,unpaid,not paid,late,due,overdue,impayé,non payé,لم يدفع,لم تدفع,
   لم يسدد,لم تسدد,لم يتم,لم يتم السداد,لم يتم الدفع,غير مسدد,غير مدفوع,متأخر,متأخرة,عليه,باقي`,
);
export const isExemptMark = oneOf('exempt,waived,free,exonéré,معفى,معفي,معفاة,معاف,إعفاء');
const saysZero = oneOf('nil,zero,صفر');

const SIDES = [
  [-1, oneOf('dr,debit,débiteur,owes,owed,due,عليه,عليها,مدين')],
  [1, oneOf('cr,credit,créditeur,advance,avance,له,لها,دائن,مقدم,مقدما')],
];

/** −1 for a word that says "debt", and 1 for one that says "credit". */
export const sideIn = (text) => SIDES.find(([, says]) => says(text))?.[0];

/** A formula's result comes with more decimals than anything has: 87.53999999999999, 1.1E-13. */
function withoutTail(text, places) {
  if (!/^(\d+([.٫]\d{4,}|,\d{6,})|\d([.,]\d+)?e[-+]\d\d)$/i.test(text)) return text;
  const [figure, power = 0] = text.replace(/[,٫]/, '.').split(/e/i);
  const scaled = Math.round(Number(`${figure}e${Number(power) + places}`));
  return (scaled / 10 ** places).toFixed(places).replace('.', '٫');
}

export function readText(cell) {
  if (/\p{Cc}/u.test(cell)) return { error: 'bad_characters' };
  return cell.length > LIMITS.name ? { error: 'name_too_long' } : { value: cell };
}

const readWeight = (cell) =>
  parseWeight(withoutTail(toLatinDigits(cell).replace(WEIGHT_UNITS, '').trim(), 4));

/** Of two numbers in a cell, the first is kept. */
export function readPhone(cell, { country }) {
  const text = toLatinDigits(cell).replace(/^'|\.0+$/g, '');
  const parts = [
    text,
    ...text.split(/[/\\,;،؛|&]| - |\p{L}+:?/u),
    ...(text.match(/\+?\d{8,}/g) ?? []),
  ];
  for (const part of parts) {
    // A spreadsheet drops the plus sign of a number that it takes for a figure.
    const value =
      normalisePhone(part, country) ?? (/^\d{11,}$/.test(part) && normalisePhone(`+${part}`));
    if (value) return { value };
  }
  return { error: 'phone_invalid' };
}

function currencyIn(word, own) {
  if (word === '$' && OTHER_DOLLARS.includes(own)) return own;
  const code = word.toUpperCase();
  return CURRENCIES.includes(code)
    ? code
    : Object.keys(FOREIGN).find((key) => FOREIGN[key].test(word));
}

/** `{ value }` with the sign that the cell has, and its `side` if it says so in a word. */
export function readMoney(cell, building) {
  if (isPaidMark(cell) || isExemptMark(cell) || saysZero(cell)) return { value: 0 };
  let side;
  let isForeign = false;
  const text = foldText(cell)
    .replace(MONEY_WORDS, '')
    .replace(/^'|\/[-=]$|(?<=\d)['’](?=\d{3})/g, '')
    .replace(/(?<!\d(?=e[-+]\d))[\p{L}\p{Sc}][\p{L}\p{Sc}.]*/gu, (found) => {
      const word = found.replaceAll('.', '');
      const currency = currencyIn(word, building.currency);
      isForeign ||= Boolean(currency) && currency !== building.currency;
      side ??= sideIn(word);
      return currency || sideIn(word) || MONEY_MARK.test(word) ? '' : found;
    })
    .trim();
  if (isForeign) return { error: 'other_currency' };
  if (isBlank(text)) return side ? { error: 'not_a_number' } : { value: 0 };

  const negative = /^[-−–](.*)$|^(.*)[-−]$|^\((.*)\)$/.exec(text);
  const digits = negative ? negative.slice(1).join('') : text.replace(/^\+/, '');
  const { value, error } = parseAmount(withoutTail(digits.trim(), building.decimals), building);
  return error ? { error } : { value: negative ? 0 - value : value, side };
}

function readFee(cell, building) {
  if (isPaidMark(cell)) return { error: 'not_a_number' };
  const read = readMoney(cell, building);
  return read.value < 0 ? { error: 'negative' } : read;
}

export const FIELD_READERS = {
  ownerName: readText,
  typeName: readText,
  areaM2: readWeight,
  shares: readWeight,
  phone: readPhone,
  fee: readFee,
};
