import {
  arabicMonthsOf,
  dayOfMonth,
  monthsOf,
  nounBefore,
  periodOf,
  periodRuns,
} from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { WORDING, decimalText } from '../../wording/index.js';

// The page must stay small, whatever has been typed into the books.
const LONGEST_NAME = 48;
const MOST_NAMED = 3;

function nameText(name) {
  const letters = [...(name ?? '')];
  return `\u2068${letters.slice(0, LONGEST_NAME).join('')}${letters.length > LONGEST_NAME ? '…' : ''}\u2069`;
}

/** What turns a link's figures into words, in the digits and month names of the building's country. */
export function formatsFor(language, building, today) {
  const { currency, decimals, country } = building;
  const { link: words, terms } = WORDING[language];
  const locale = language === 'ar' ? `ar-${country ?? 'EG'}` : 'en';
  const plain = new Intl.NumberFormat(locale, { useGrouping: false });
  const digits = (text) => String(text).replace(/\d/g, (digit) => plain.format(digit));
  // The app's marks, since Morocco's own would swap the dot and the comma of its receipts.
  const amounts = new Intl.NumberFormat('en', {
    numberingSystem: plain.resolvedOptions().numberingSystem,
    minimumFractionDigits: decimals,
    trailingZeroDisplay: 'stripIfInteger',
  });
  const arabicSymbol = new Intl.NumberFormat('ar', { style: 'currency', currency })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')
    .value.match(/^\p{Script=Arabic}\.\p{Script=Arabic}/u)?.[0];

  const monthName = (period) =>
    language === 'ar'
      ? arabicMonthsOf(building)[period.slice(5) - 1]
      : new Date(period).toLocaleString('en', { month: 'long', timeZone: 'UTC' });
  const month = (period) =>
    period.slice(0, 4) === today.slice(0, 4)
      ? monthName(period)
      : `${monthName(period)} ${digits(period.slice(0, 4))}`;
  const few = (items) =>
    items.slice(0, MOST_NAMED).join(words.comma) + (items.length > MOST_NAMED ? '…' : '');
  const months = (periods) =>
    few(
      periodRuns(periods).map(([a, b]) => (a === b ? month(a) : words.range(month(a), month(b)))),
    );

  /** Names these charges. Months of the same charge run together, and one paid in part says so. */
  function charges(list) {
    const groups = groupBy(list, ({ kind, name, settled }) => `${kind} ${name} ${settled}`);
    const titleOf = (same) => {
      const { kind, name, settled } = same[0];
      const title = words.charge[kind]({
        name: kind === 'expenseShare' && Object.hasOwn(terms, name) ? terms[name] : nameText(name),
        month: months([...new Set(same.filter(({ period }) => period).flatMap(monthsOf))].sort()),
      });
      return settled === false ? words.partOf(title) : title;
    };
    return few(Object.values(groups).map(titleOf));
  }

  const label = (text) => nameText(/[a-z]/i.test(text) ? text : digits(text));
  return {
    language,
    words,
    month,
    charges,
    symbol: (language === 'ar' && arabicSymbol) || currency,
    amount: (value) => amounts.format(decimalText(Math.abs(value), decimals)),
    number: new Intl.NumberFormat(locale).format,
    day: (day) => `${digits(dayOfMonth(day))}\u00a0${month(periodOf(day))}`,
    unit: (text) => words[nounBefore(text)]?.(label(text)) ?? label(text),
    category: (key) =>
      building.categories[key] ? nameText(building.categories[key].name) : terms[key],
  };
}
