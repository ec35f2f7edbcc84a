import { isBlank, isPaidMark, readMoney, sideIn } from './cells.js';
import { MONEY_KINDS, saysArrears, saysEarlier, statedDirection } from './headings.js';
import { yearIn } from './months.js';
import { anyOf, isMost, namesTotal, wordsOf } from './words.js';

/** The sign that a role's positive figure has in a balance, where a debt is negative. */
const SIGNS = { debt: -1, owed: -1, credit: 1 };
export const BALANCE_ROLES = ['debt', 'credit', 'balance'];

const saysNet = anyOf('net صافي');
const isBareDue = (heading) =>
  /^(amount |montant )?(due?|مبلغ مستحق|مستحق|مبلغ مطلوب|مطلوب)$/.test(wordsOf(heading).join(' '));

const figureAt = ({ cells }, i, building) =>
  isBlank(cells[i]) ? {} : readMoney(cells[i], building);
const sumAt = (row, indexes, building) =>
  indexes.reduce((sum, i) => sum + (figureAt(row, i, building).value ?? 0), 0);
const headed = ({ kinds }, ...wanted) =>
  kinds.flatMap((kind, i) => (wanted.includes(kind) ? [i] : []));
const as = (role, indexes) => Object.fromEntries(indexes.map((i) => [i, role]));

/** Which columns make a unit's balance, as `{ index: role }`. */
export function chooseBalance(table, building) {
  const { headings, columns, rows, title, months } = table;
  const says = (test) => (i) => test(wordsOf(headings[i]));
  const free = (...kinds) => headed(table, ...kinds).filter((i) => !columns[i]);
  const isEarlier = says(saysEarlier);

  // Beside a grid, only what was brought forward counts: the rest is worked out from the months.
  if (columns.includes('month')) {
    const gridYear = months[columns.indexOf('month')].year ?? table.year ?? Infinity;
    const hasGap = ({ cells }) => columns.some((role, i) => role === 'month' && !cells[i]);
    const standsAhead = (i) =>
      table.kinds[i] === 'arrears' &&
      i < columns.indexOf('month') &&
      rows.some((row) => sumAt(row, [i], building) && !hasGap(row));
    const brought = (...kinds) =>
      free(...kinds).filter(
        (i) => isEarlier(i) || standsAhead(i) || yearIn(headings[i]) < gridYear,
      );
    return {
      ...as('debt', brought('arrears', 'remaining', 'due')),
      ...as('credit', brought('credit')),
      ...as('balance', brought('balance')),
    };
  }

  /** A total stands for its parts. */
  function totalOr(parts) {
    const isSum = (i) => {
      const others = parts.filter((other) => other !== i);
      return (
        others.length > 1 &&
        rows.every((row) => sumAt(row, [i], building) === sumAt(row, others, building))
      );
    };
    const isFilled = (i) => rows.some(({ cells }) => cells[i]);
    const unnamed = [...parts.filter((i) => !yearIn(headings[i]) && !months[i]), ...free('total')];
    // "Amount due" beside "Past due" includes it, if it is never the smaller.
    const includesRest = (i) =>
      isBareDue(headings[i]) &&
      free('paid').length === 0 &&
      rows.every((row) => 2 * sumAt(row, [i], building) >= sumAt(row, parts, building));
    const total =
      parts.filter(isFilled).findLast(says((words) => namesTotal(words) || saysNet(words))) ??
      unnamed.findLast(isSum) ??
      parts.findLast(includesRest);
    return total === undefined ? parts : [total];
  }

  const hasTurnover = free('due').length > 0;
  const credits = as('credit', totalOr(free('credit')));
  const closing = (kind) =>
    free(kind).filter((i) => !isEarlier(i) && rows.some(({ cells }) => cells[i]));
  if (closing('remaining').length > 0)
    return { ...as('debt', totalOr(closing('remaining'))), ...(!hasTurnover && credits) };
  if (closing('balance').length > 0) return as('balance', closing('balance').slice(-1));

  const arrears = free('arrears', 'remaining');
  const current = arrears.filter((i) => !isEarlier(i));
  if (current.length > 0 && (free('paid').length > 0 || !free('due').some(says(namesTotal))))
    return { ...as('debt', totalOr(arrears)), ...credits };
  const debts = totalOr([...arrears, ...free('due')]);
  if (debts.length + free('credit').length > 0) {
    const paid = hasTurnover ? totalOr(free('paid')) : [];
    const opening = debts.some(says(namesTotal)) ? [] : free('balance').slice(-1);
    return { ...as('debt', debts), ...credits, ...as('credit', paid), ...as('balance', opening) };
  }
  if (free('balance').length > 0) return as('balance', free('balance').slice(-1));
  // Under the title "Arrears", or beside a status or the months late, a plain "Amount" or "2026" is one.
  const plain = [...free('amount', 'total'), ...free(undefined).filter((i) => yearIn(headings[i]))];
  const isOfArrears =
    saysArrears(wordsOf(title)) ||
    columns.includes('side') ||
    free('count').some(says(saysArrears));
  return isOfArrears ? as('debt', totalOr(plain)) : {};
}

/** For each row, the side that the sheet's own debits and credits put its balance on. */
function workedSides(table, at, building) {
  const [debits, credits] = [headed(table, 'due', 'arrears'), headed(table, 'credit', 'paid')].map(
    (indexes) => indexes.filter((i) => i !== at),
  );
  if (debits.length === 0) return undefined;
  const nets = table.rows.map(
    (row) => sumAt(row, credits, building) - sumAt(row, debits, building),
  );
  const agrees = (row, i) => Math.abs(sumAt(row, [at], building)) === Math.abs(nets[i]);
  return table.rows.every(agrees) ? nets.map(Math.sign) : undefined;
}

/**
 * Which way a column runs. Gives `signed(figure, rowIndex)`, and in `doubt` a row to ask about
 * when neither the heading nor the sheet's own arithmetic settles it.
 */
export function directionOf(table, at, { positiveIs, ...building }) {
  const { columns, headings, rows } = table;
  const role = columns[at];
  const worked = role === 'balance' && workedSides(table, at, building);
  const statuses = rows.map(({ cells }) => cells[columns.indexOf('side')] ?? '');
  const sides = worked || statuses.map(sideIn);
  const bare = rows
    .map((row, index) => ({ index, ...figureAt(row, at, building) }))
    .filter(({ value, side, index }) => value && !side && !sides[index]);
  const isMostlyMinus = isMost(bare, ({ value }) => value < 0);

  const known = SIGNS[role === 'balance' ? statedDirection(headings[at]) : !isMostlyMinus && role];
  // Until she answers: most of a column is what its heading says, and most balances are debts.
  const likely = (SIGNS[role] ?? SIGNS.debt) * (isMostlyMinus ? -1 : 1);
  const sign = known ?? SIGNS[positiveIs] ?? likely;
  return {
    doubt: known ? undefined : bare.find(({ value }) => value < 0 === isMostlyMinus),
    signed({ value, side }, index) {
      if (value > 0 && statuses[index] && isPaidMark(statuses[index])) return 0;
      return side || sides[index] ? Math.abs(value) * (side || sides[index]) : value * sign;
    },
  };
}

/** The headings of debt columns that add to each other, or to a grid's months. */
export function addedUpIn({ columns, headings, grid }) {
  const debts = headings.filter((heading, i) => heading && columns[i] === 'debt');
  return debts.length > (grid.length > 0 ? 0 : 1) ? debts : [];
}

/** The columns of figures that nothing reads, so that she can be told before saving. */
export function leftOutOf(table, building) {
  const { columns, headings, rows } = table;
  return headed(table, ...MONEY_KINDS, 'fee', 'count', 'label', undefined).flatMap((index) => {
    if (columns[index]) return [];
    const figures = rows.map((row) => figureAt(row, index, building));
    const read = figures.filter(({ value, error }) => value || error);
    const isFigure = ({ error }) => error !== 'not_a_number';
    return isMost(read, isFigure) ? [{ index, heading: headings[index] }] : [];
  });
}
