import { groupsOf } from './groups.js';

// From 3 to 10 a number takes the opposite gender to its noun.
const WITH_MASCULINE = ' واحد اثنان ثلاثة أربعة خمسة ستة سبعة ثمانية تسعة عشرة'.split(' ');
const WITH_FEMININE = ' إحدى اثنتان ثلاث أربع خمس ست سبع ثماني تسع عشر'.split(' ');
const TENS = '  عشرون ثلاثون أربعون خمسون ستون سبعون ثمانون تسعون'.split(' ');
const HUNDREDS = ' مائة مائتان ثلاثمائة أربعمائة خمسمائة ستمائة سبعمائة ثمانمائة تسعمائة'.split(
  ' ',
);

const scale = (one, few) => ({ one, two: `${one}ان`, few, many: `${one}ًا` });
const SCALES = [
  null,
  scale('ألف', 'آلاف'),
  scale('مليون', 'ملايين'),
  scale('مليار', 'مليارات'),
  scale('تريليون', 'تريليونات'),
];

const and = (parts) => parts.filter(Boolean).join(' و');

/** Straight before its noun, a number loses a dual's nūn and its tanwīn: «ألفا جنيه». */
const beforeNoun = (words) => words.replace(/ان$/, 'ا').replace(/\u064bا$/, '');

function belowHundred(number, feminine) {
  const ones = feminine ? WITH_FEMININE : WITH_MASCULINE;
  if (number <= 10) return ones[number];
  const unit = ones[number % 10];
  if (number >= 20) return and([unit === 'ثماني' ? 'ثمانٍ' : unit, TENS[Math.floor(number / 10)]]);
  return `${unit === 'واحد' ? 'أحد' : beforeNoun(unit)} ${feminine ? 'عشرة' : 'عشر'}`;
}

function cardinal(number, feminine) {
  const groups = groupsOf(number).map(({ count, scale: place }) =>
    place > 0
      ? counted(count, SCALES[place], '')
      : and([HUNDREDS[Math.floor(count / 100)], belowHundred(count % 100, feminine)]),
  );
  return and(groups) || 'صفر';
}

/** So many of a noun, whose form follows the last two digits. */
function counted(number, noun, single = noun.feminine ? ' واحدة' : ' واحد') {
  const last = number % 100;
  if (number === 1) return noun.one + single;
  if (number === 2) return noun.two;
  // One and two are said by the noun itself, so it is said twice: «مائة ألف وألف».
  if (last === 1 || last === 2)
    return and([counted(number - last, noun), counted(last, noun.bare ?? noun, single)]);
  const words = cardinal(number, noun.feminine);
  if (last === 0) return `${beforeNoun(words)} ${noun.one}`;
  return `${words} ${last <= 10 ? noun.few : noun.many}`;
}

export const arabic = { and, cardinal, counted, outOf: (part, whole) => `${part} من ${whole}` };
