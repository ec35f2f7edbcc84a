import { isPaidMark, isUnpaidMark, readPhone, sideIn } from './cells.js';
import { toLatinDigits } from '../digits.js';
import { cycleIn } from './headings.js';
import { partLabel } from './label-cells.js';
import { gridCycle } from './months.js';
import { anyOf, isMost, namesUnit, wordsOf } from './words.js';

/** What the admin can say that a column holds. */
export const UNIT_COLUMNS = [
  'label',
  'place',
  'ownerName',
  'phone',
  'areaM2',
  'shares',
  'typeName',
  'fee',
  'debt',
  'credit',
  'balance',
];

const REPEATABLE = [null, 'place', 'ownerName', 'debt', 'credit', 'month'];
const SAMPLE_ROWS = 40;
const STATUS = /^(owner|tenant|propriétaire|locataire|مالك|مست[أا]جر)$/i;
// Under any other heading, such as "Arrears to December", a month's name makes no grid.
const GRID_KINDS = [undefined, 'paid', 'fee', 'amount'];

const saysPartOfName = anyOf('first last family surname prénom لقب عائلة');

/** Each column's role, but for the balance, which `chooseBalance` finds once the units are known. */
export function guessColumns({ headings, kinds, months, body }, building) {
  const inGrid = kinds.map((kind, i) => Boolean(months[i]) && GRID_KINDS.includes(kind));
  const isGrid = inGrid.filter(Boolean).length > 1;
  const columns = inGrid.map((isMonth) => (isGrid && isMonth ? 'month' : null));

  const sample = (i) =>
    body
      .slice(0, SAMPLE_ROWS)
      .map(({ cells }) => cells[i])
      .filter(Boolean);
  const headed = (kind) => (i) => kinds[i] === kind;
  const holding =
    (test, ...among) =>
    (i) =>
      [undefined, ...among].includes(kinds[i]) && isMost(sample(i), test);
  const hasNoHeader = !headings.some(Boolean);
  const isSerial = (i) => isMost(sample(i), (cell, row) => toLatinDigits(cell) === String(row + 1));
  const holdsNames = holding((cell) => /^\p{L}\D{2,}$/u.test(cell));
  function give(role, ...tests) {
    const firsts = tests.map((test) => columns.findIndex((taken, i) => !taken && test(i)));
    const at = firsts.find((i) => i >= 0);
    if (at !== undefined) columns[at] = role;
  }

  give(
    'label',
    (i) => kinds[i] === 'label' && isMost(sample(i), (cell) => /[\d٠-٩]/.test(cell)),
    headed('label'),
    (i) => kinds[i] === 'number' && !isSerial(i),
    holding((cell) => namesUnit(wordsOf(cell)) && wordsOf(cell).length > 1, 'name'),
    holding(partLabel, 'ownerName', 'occupant', 'name'),
    holding((cell) => /^[A-Z]{1,2}-?\d{1,4}$/i.test(cell)),
    headed('number'),
    headed('floor'),
    (i) =>
      hasNoHeader &&
      i === 1 &&
      isSerial(0) &&
      holdsNames(2) &&
      holding((cell) => /^[\d٠-٩]{1,4}$/.test(cell))(i),
    (i) => !headings.slice(0, i + 1).some(Boolean) && sample(i).length > 0,
  );
  give(
    'phone',
    headed('phone'),
    holding((cell) => /^[+0٠]/.test(cell) && readPhone(cell, building).value),
  );
  give('side', holding(sideIn, 'other', 'typeName', 'balance'));
  // "Paid" settles an amount that was asked for. Beside arrears it is about this month only.
  if (!kinds.some((kind) => ['arrears', 'remaining', 'balance', 'paid'].includes(kind)) && !isGrid)
    give(
      'side',
      holding((cell) => isPaidMark(cell) || isUnpaidMark(cell), 'other'),
    );
  give(
    'ownerName',
    ...['ownerName', 'name', 'occupant'].map(
      // A column of "Owner" and "Tenant" says who lives there, and names nobody.
      (kind) => (i) => kinds[i] === kind && !isMost(sample(i), (cell) => STATUS.test(cell)),
    ),
    (i) => hasNoHeader && holdsNames(i),
  );
  if (
    headings.some(
      (heading) => saysPartOfName(wordsOf(heading)) && kinds[headings.indexOf(heading)] === 'name',
    )
  )
    give('ownerName', headed('name'));
  for (const role of ['areaM2', 'shares']) give(role, headed(role));
  const cycle = gridCycle(months.filter((_, i) => columns[i] === 'month'));
  give(
    'fee',
    (i) => kinds[i] === 'fee' && cycleIn(headings[i]) === cycle,
    (i) => kinds[i] === 'fee' && cycleIn(headings[i]) === 1,
    (i) => kinds[i] === 'fee' && !isGrid,
  );
  if (columns.includes('fee')) give('typeName', headed('typeName'));
  for (const kind of ['block', 'floor']) give('place', headed(kind));
  return columns;
}

/** The admin's choices, `{ index: role }`, over the guess. A role moves to where she puts it. */
export function withChoices(columns, chosen = {}) {
  const moved = Object.values(chosen).filter((role) => !REPEATABLE.includes(role));
  return columns.map((role, i) => (i in chosen ? chosen[i] : moved.includes(role) ? null : role));
}

/** Her choices after one more. */
export const chooseColumn = (chosen, index, role) => ({
  ...Object.fromEntries(
    Object.entries(chosen ?? {}).map(([i, old]) => [
      i,
      old === role && !REPEATABLE.includes(role) ? null : old,
    ]),
  ),
  [index]: role,
});
