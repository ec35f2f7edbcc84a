import { sumOf } from '../money.js';
import { isBlank, isExemptMark, isPaidMark, isUnpaidMark, readMoney } from './cells.js';
import { oneOf } from './words.js';

const saysYes = oneOf('yes,y,true,vrai,oui,p,نعم,صح');
const saysNo = oneOf('no,n,false,faux,non,لا');
// Some treasurers cross off what is paid, and others what is not.
const isCross = oneOf('x,×,✕,✖,☒,*');

/** A month's cell as `{ value }`: an amount, or `paid`, `unpaid`, `exempt` or `cross`. */
function readMonthCell(cell, building) {
  if (isBlank(cell) || isUnpaidMark(cell) || saysNo(cell)) return { value: 'unpaid' };
  if (isPaidMark(cell) || saysYes(cell)) return { value: 'paid' };
  if (isExemptMark(cell)) return { value: 'exempt' };
  if (isCross(cell)) return { value: 'cross' };
  const amount = cell.split(' ').filter((word) => !isPaidMark(word));
  const read = readMoney(amount.join(' '), building);
  return read.value < 0 || read.side < 0 ? { error: 'sign_unclear' } : read;
}

export function showsPayment(cell, building) {
  const { value } = readMonthCell(cell ?? '', building);
  return value === 'paid' || value > 0;
}

/** Gives a reader for a grid's cells. A few marks repeat thousands of times, so each is read once. */
export function monthReader({ rows, grid }, building) {
  const indexes = grid.flatMap((month) => month.indexes);
  const texts = new Set();
  for (const { cells } of rows) for (const i of indexes) texts.add(cells[i] ?? '');
  const marks = new Map([...texts].map((text) => [text, readMonthCell(text, building)]));
  // Where the only figure is 1, it is a tick.
  const amounts = [...marks.values()].filter(({ value }) => value > 0);
  if (amounts.every(({ value }) => value === 10 ** building.decimals))
    for (const mark of amounts) mark.value = 'paid';
  return (text) => marks.get(text);
}

/** What one month asks and what was paid in it. A month after `through` asks nothing yet. */
export function monthFigures({ period, marks, fee: ownFee }, answers) {
  const { through, crossIs, amountsAre } = answers;
  const fee = ownFee ?? answers.fee ?? 0;
  const counts = period <= through;
  const amount = sumOf(marks.filter(Number.isInteger), (mark) => mark);
  if (amountsAre === 'owed') return { period, due: counts ? amount : 0, paid: 0 };
  const isTicked = marks.some((mark) => (mark === 'cross' ? crossIs : mark) === 'paid');
  return {
    period,
    due: counts && !marks.includes('exempt') ? fee : 0,
    paid: amount || (isTicked ? fee : 0),
  };
}

/**
 * A unit's opening figures from its balance `before` the months, and each month's `{ due, paid }`.
 * Money pays its own month first, and what is over covers the oldest gaps.
 */
export function openingOf(before, months) {
  let spare = Math.max(0, before + sumOf(months, ({ due, paid }) => Math.max(0, paid - due)));
  const openingMonths = [];
  for (const { period, due, paid } of months) {
    const gap = Math.max(0, due - paid);
    if (gap > spare) openingMonths.push({ period, amount: gap - spare });
    spare = Math.max(0, spare - gap);
  }
  return {
    openingBalance: before + sumOf(months, ({ due, paid }) => paid - due),
    ...(openingMonths.length > 0 && { openingMonths }),
  };
}
