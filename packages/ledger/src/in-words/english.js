import { groupsOf } from './groups.js';

const ONES =
  ' one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = '  twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = ['', 'thousand', 'million', 'billion', 'trillion'];

const joined = (separator) => (parts) => parts.filter(Boolean).join(separator);
const [and, spaced, hyphened] = [' and ', ' ', '-'].map(joined);

function belowThousand(number) {
  const [hundreds, rest] = [ONES[Math.floor(number / 100)], number % 100];
  return and([
    hundreds && `${hundreds} hundred`,
    ONES[rest] ?? hyphened([TENS[Math.floor(rest / 10)], ONES[rest % 10]]),
  ]);
}

function cardinal(number) {
  const groups = groupsOf(number).map(({ count, scale }, index) =>
    spaced([index > 0 && scale === 0 && count < 100 && 'and', belowThousand(count), SCALES[scale]]),
  );
  return spaced(groups) || 'zero';
}

const counted = (number, noun) => `${cardinal(number)} ${number === 1 ? noun.one : noun.other}`;

export const english = { and, cardinal, counted, outOf: (part, whole) => `${part}/${whole}` };
