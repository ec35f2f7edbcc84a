import { addDays, addMonths } from '../days.js';
import { CYCLE_MONTHS } from '../fee-plan.js';
import { anyOf, wordsOf } from './words.js';

// English, French, Egyptian and Gulf, Maghreb, then Levantine.
const NAMES = [
  'january jan janvier janv يناير جانفي كانونثاني كانون2 ك2',
  'february feb février févr fév فبراير فيفري شباط',
  'march mar mars مارس آذار',
  'april apr avril avr أبريل أفريل نيسان',
  'may mai مايو ماي أيار مايس',
  'june jun juin يونيو يونيه جوان حزيران',
  'july jul juillet juil juill يوليو يوليه يوليوز جويلية تموز',
  'august aug août aoû أغسطس غشت أوت آب',
  'september sep sept septembre سبتمبر شتنبر أيلول',
  'october oct octobre أكتوبر تشرينأول تشرين1 ت1',
  'november nov novembre نوفمبر نونبر تشرينثاني تشرين2 ت2',
  'december dec décembre ديسمبر دجنبر كانونأول كانون1 ك1',
];
const MONTHS = new Map(
  NAMES.flatMap((names, i) => names.split(' ').map((name) => [wordsOf(name).join(''), i + 1])),
);
const LEAST_NUMBERED = 3;

const saysMonth = anyOf('month mois m شهر ش');
const saysOtherSpan = anyOf(
  'q t s trim trimestre quarter week days tranche instalment ربع أسبوع دفعة',
);
const isNumber = (word) => /^\d+$/.test(word);
const isMonth = (number) => number >= 1 && number <= 12;
export const isYear = (word) => /^20\d\d$/.test(word);
export const yearIn = (text) => Number(wordsOf(text).find(isYear)) || undefined;

/** `{ month, year? }` from "Nov", "Nov-26", «تشرين الثاني» or «شهر 11». */
export function namedMonth(text) {
  const words = wordsOf(text);
  for (const [i, word] of words.entries()) {
    const numbered = saysMonth([word]) && isMonth(words[i + 1]) && Number(words[i + 1]);
    const ofTwoWords = MONTHS.get(word + words[i + 1]) ?? numbered;
    const month = ofTwoWords || MONTHS.get(word);
    if (!month) continue;
    const short = /^[1-4]\d$/.exec(words[i + (ofTwoWords ? 2 : 1)]);
    return { month, year: yearIn(text) ?? (short ? 2000 + Number(short[0]) : undefined) };
  }
  return undefined;
}

function figuresOf(heading) {
  // A date cell that has lost its format is a count of days.
  const text = /^[45]\d{4}$/.test(heading) ? addDays('1899-12-30', Number(heading)) : heading;
  const words = wordsOf(text.replace(/[ T]\d\d?:\d\d.*/, '')).filter(isNumber);
  const full = words.findIndex(isYear);
  const hasShortYear = words.length === 3 || (words.length === 2 && words[1] > 12);
  const at = full < 0 && hasShortYear ? words.length - 1 : full;
  return {
    year: at < 0 ? undefined : 2000 + (words[at] % 2000),
    parts: words.filter((_, i) => i !== at).map(Number),
  };
}

/** Headings in figures: 1, 2, 3 or dates. The month is whichever figure counts up. */
function numberedMonths(headings) {
  const figures = headings.map((text) => figuresOf(saysOtherSpan(wordsOf(text)) ? '' : text));
  const readings = [0, 1].map((at) => {
    const months = figures.map(({ parts }) => parts.length <= 2 && isMonth(parts[at]) && parts[at]);
    const follows = (i) => months[i - 1] && months[i] === (months[i - 1] % 12) + 1;
    return months.map((month, i) =>
      follows(i) || follows(i + 1) ? { month, year: figures[i].year } : undefined,
    );
  });
  const isRun = (months) => months.length >= (months[0]?.year ? 2 : LEAST_NUMBERED);
  return readings.find((months) => isRun(months.filter(Boolean))) ?? [];
}

/** For each heading, its `{ month, year? }` if it has one. */
export function monthsOf(headings) {
  const numbered = numberedMonths(headings);
  return headings.map((heading, i) => namedMonth(heading) ?? numbered[i]);
}

/** How many months each of a grid's columns stands for: January, April and July are quarters. */
export function gridCycle(months) {
  const numbers = [...new Set(months.map(({ month }) => month))];
  const fits = (cycle) => numbers.every((month) => (month - numbers[0]) % cycle === 0);
  return numbers.length > 1 ? CYCLE_MONTHS.findLast(fits) : 1;
}

/** The months as periods. One with no year follows its neighbour, so July to June spans two. */
export function periodsOf(months, firstYear) {
  const isBackwards = months.length > 1 && (months[0].month - months[1].month + 12) % 12 === 1;
  const ordered = isBackwards ? [...months].reverse() : months;
  const periods = [];
  ordered.forEach(({ month, year }, i) => {
    const before = ordered[i - 1];
    periods.push(
      before && (!year || year === before.year)
        ? addMonths(periods[i - 1], (month - before.month + 12) % 12)
        : addMonths(`${year ?? firstYear}-01`, month - 1),
    );
  });
  return isBackwards ? periods.reverse() : periods;
}
