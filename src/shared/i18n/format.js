import {
  amountParts,
  arabicMonthsOf,
  firstDayOf,
  lastMonthOf,
  monthsBetween,
  nounBefore,
  periodRuns,
  periodsBetween,
  toArabicDigits,
  toLatinDigits,
} from '@sullam/ledger';
import { format as formatDate } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { keyBy, mapValues, memoize, pick } from 'es-toolkit';
import { hijriOf } from './hijri';
import { keepLeftToRight } from './reading-order';

const ISOLATED_OR_DIGITS = /[\u2066\u2068][^\u2069]*\u2069|(\d+)/g;

/** Drawn smaller wherever they stand, since «٫» and «٬» look alike. */
export const ARABIC_DECIMALS = /(٫[٠-٩]+)/g;

/** Users' own text keeps its own direction inside a sentence. */
const text = (value) => (value ? `\u2068${value}\u2069` : '');

/** Codes, phones and receipt numbers always read left to right, in the digits they are typed in. */
const code = (value) => (value ? `\u2066${value}\u2069` : '');

function numberFormats({ digits, arabicDigits, t, language }, { currency, decimals }) {
  const [group, mark] = arabicDigits ? ['٬', '٫'] : [',', '.'];
  const grouped = (whole) => digits(whole.replace(/\B(?=(\d{3})+$)/g, group));
  const symbol = currency && t(`names.symbol.${currency}`, { defaultValue: currency });

  function parts(value, padded) {
    const { whole, fraction } = amountParts(value, decimals);
    return {
      whole: grouped(whole),
      fraction: Number(fraction) || padded ? mark + digits(fraction) : '',
    };
  }
  const amount = (value) => Object.values(parts(value)).join('');
  const unsigned = (value) =>
    (language === 'ar' ? [amount(value), symbol] : [symbol, amount(value)]).join('\u00a0');

  return {
    currency: { currency, decimals },
    symbol,
    parts,
    amount,
    money: (value) =>
      value < 0 ? t('common.deficit', { amount: unsigned(value) }) : unsigned(value),
    /** A unit's balance in words, never with a minus sign. */
    balance: (value, show = amount) =>
      value === 0
        ? show(0)
        : t(value < 0 ? 'common.owes' : 'common.inCredit', { amount: show(Math.abs(value)) }),
    number(value) {
      const [whole, fraction] = String(value).split('.');
      return grouped(whole) + (fraction ? mark + digits(fraction) : '');
    },
  };
}

const arabicWith = (months) => ({ ...ar, localize: { ...ar.localize, month: (i) => months[i] } });

function dateFormats({ digits, inOrder, t, list, language, year }, calendar) {
  const locale = language === 'ar' ? arabicWith(arabicMonthsOf(calendar)) : enGB;
  const show = (date, pattern) => inOrder(digits(formatDate(date, pattern, { locale })));
  const date = (day, pattern) => show(parseISO(day), pattern);
  // The year is left out only when it is this one.
  const dated = (day, pattern) => date(day, day.startsWith(year) ? pattern : `${pattern} y`);
  const month = memoize((period) => dated(firstDayOf(period), 'LLLL'));
  const monthName = (period) => date(firstDayOf(period), 'LLLL');
  /** Each year is said once, after the last of its months. */
  function months(periods) {
    const runs = periodRuns(periods).flatMap(([from, to]) =>
      monthsBetween(from, to) < 3 ? periodsBetween(from, to).map((one) => [one]) : [[from, to]],
    );
    const lastOf = keyBy(runs.flat(), (period) => period.slice(0, 4));
    const name = (period) => (lastOf[period.slice(0, 4)] === period ? month : monthName)(period);
    return list(
      runs.map(([from, to]) =>
        to ? t('common.range', { from: name(from), to: name(to) }) : name(from),
      ),
    );
  }
  /** Names `{ period, months }` for all its months, with a shared year said once. */
  const cycleBy = (name) => (cycle) => {
    const [first, last] = [cycle.period, lastMonthOf(cycle)];
    const from = first.slice(0, 4) === last.slice(0, 4) ? monthName(first) : name(first);
    return first === last ? name(first) : t('common.range', { from, to: name(last) });
  };
  function hijri(day) {
    const on = hijriOf(day);
    return t('calendar.hijri', {
      day: on.day,
      month: t(`calendar.hijriMonth.${on.month}`),
      year: on.year,
    });
  }
  /** A day as receipts and letters give it. */
  function formalDay(day) {
    const full = date(day, 'd MMMM y');
    return calendar.showsHijri ? t('calendar.both', { day: full, hijri: hijri(day) }) : full;
  }
  return {
    date,
    hijri,
    formalDay,
    month,
    monthName,
    /** One of the building's years: "2027", or "2027/2028" where it starts after January. */
    yearName: (first) =>
      inOrder(digits(calendar.yearStart > 1 ? `${first}/${Number(first) + 1}` : first)),
    cycle: cycleBy(month),
    cycleName: cycleBy(monthName),
    day: (day) => dated(day, 'd MMMM'),
    shortMonth: (period) =>
      digits(
        date(firstDayOf(period), 'LLL').replace(' الأول', '\u00a01').replace(' الثاني', '\u00a02'),
      ),
    months,
    hour: (hour) => show(new Date(2000, 0, 1, hour), language === 'ar' ? 'h:mm a' : 'HH:mm'),
    moment: (instant) =>
      show(new Date(instant), language === 'ar' ? 'd MMMM y، h:mm a' : 'd MMM y, HH:mm'),
  };
}

/**
 * Everything that turns a value into words, for one language, digit system and currency.
 * `year` is the one that dates may leave out; a document gives none. `calendar` is the building's.
 */
export function createFormat(options) {
  const { translate, language, arabicDigits, building, year } = options;
  const digits = (value) => (arabicDigits ? toArabicDigits(String(value)) : String(value));
  const inOrder = arabicDigits && language !== 'ar' ? keepLeftToRight : String;
  // A newer server may name a role, a category or a kind that has no words here yet.
  const defaultValue = translate('common.unknown');
  const t = (key, values) =>
    inOrder(
      translate(key, { defaultValue, ...values }).replace(ISOLATED_OR_DIGITS, (whole, run) =>
        run ? digits(run) : whole,
      ),
    );
  const list = (items) =>
    items.length < 2
      ? items.join('')
      : t('common.and', {
          first: items.slice(0, -1).join(language === 'ar' ? ' و' : ', '),
          last: items.at(-1),
        });
  const base = { language, arabicDigits, year, digits, inOrder, t, list };
  const numbers = numberFormats(base, building ?? {});
  const dates = dateFormats(base, options.calendar ?? {});

  // "C4" is a code, and keeps its digits.
  const label = (value) => text(/[a-z]/i.test(value) ? value : digits(toLatinDigits(value)));

  function unit(value) {
    const noun = nounBefore(value);
    return noun ? t(`common.${noun}`, { label: label(value) }) : label(value);
  }

  function error({ code: key, details = {} }) {
    return t([`errors.${key}`, 'errors.unknown'], {
      ...details,
      day: details.day && dates.day(details.day),
      year: details.year && dates.yearName(details.year),
      label: details.label && label(details.label),
      ...mapValues(pick(details, ['amount', 'before', 'after']), (amount) => numbers.money(amount)),
    });
  }

  return {
    ...base,
    ...numbers,
    ...dates,
    direction: language === 'ar' ? 'rtl' : 'ltr',
    text,
    code,
    label,
    unit: memoize(unit),
    error,
    /** Short facts on one line. Arabic takes a comma: a middle dot reads as its zero. */
    facts: (...items) =>
      inOrder(items.filter(Boolean).join(language === 'ar' ? '، ' : arabicDigits ? ', ' : ' · ')),
    with: (changes) => createFormat({ ...options, ...changes }),
  };
}
