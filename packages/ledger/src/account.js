import { fill, fundsOf, netOf } from './allocation.js';
import { addMonths, firstDayOf, monthsBetween, periodOf, periodsBetween } from './days.js';
import { minor, sumOf } from './money.js';

// An account is a unit's history condensed so that its standing can be read on any day from
// `asOf` on, at a cost that does not grow with the years:
//   funds    what is left for `recent` after the folded charges; negative when some are unpaid
//   oldDebt  the unpaid part of the opening debt
//   owed     [from, to, left, monthly part of it] for runs of periods with the same unpaid amount
//            in folded charges; `owedSince` is the first of their due dates
//   cut      the due date of the last folded charge; `paidTo` is the last one's period paid into
//   recent   [dueDate, period, net amount, kind, name] for the other charges
//   usual    the period and amount of the newest dues charge

/** Unpaid charges older than this are all one age, so they can be folded. */
export const OLDEST_AGE_MONTHS = 6;

const MONTHLY_KINDS = new Set(['dues', 'recurring']);

/** Whether a charge is part of a month's "collected against expected". */
export const isMonthly = (kind) => MONTHLY_KINDS.has(kind);

const toRow = (charge) => [charge.dueDate, charge.period, netOf(charge), charge.kind, charge.name];

/** The balance once every charge, due or not, is counted. */
export const finalBalanceOf = ({ funds, recent }) => minor(funds - sumOf(recent, (row) => row[2]));

function addDebt(debts, period, left, kind) {
  const monthly = isMonthly(kind) ? left : 0;
  const debt = debts.get(period) ?? { left: 0, monthly: 0 };
  debts.set(period, { left: debt.left + left, monthly: debt.monthly + monthly });
}

function foldedDebts({ owed = [] }, first = '', last = '9999') {
  const debts = new Map();
  for (const [from, to, left, monthly] of owed) {
    if (to < first || from > last) continue;
    for (const period of periodsBetween(from < first ? first : from, to > last ? last : to))
      debts.set(period, { left, monthly });
  }
  return debts;
}

function runsOf(debts) {
  const runs = [];
  for (const period of [...debts.keys()].sort()) {
    const { left, monthly } = debts.get(period);
    const run = runs[runs.length - 1];
    if (run && monthsBetween(run[1], period) === 1 && run[2] === left && run[3] === monthly)
      run[1] = period;
    else runs.push([period, period, left, monthly]);
  }
  return runs;
}

const paidOn = (rows, funds) =>
  fill(
    rows.map((row) => ({ amount: row[2] })),
    funds,
  );

/**
 * What is unpaid: `months` maps each period from `first` to `last` to `{ left, monthly }`, and
 * `earlier` is all that comes before them.
 */
export function unpaidIn(account, first, last) {
  const months = foldedDebts(account, first, last);
  let earlier = account.oldDebt ?? 0;
  for (const [from, to, left] of account.owed ?? []) {
    if (from < first)
      earlier += left * (to < first ? monthsBetween(from, to) + 1 : monthsBetween(from, first));
  }
  const paid = paidOn(account.recent, account.funds);
  account.recent.forEach(([, period, amount, kind], i) => {
    const left = amount - paid[i];
    if (period < first) earlier += left;
    else if (left > 0 && period <= last) addDebt(months, period, left, kind);
  });
  return { months, earlier };
}

function condense(account, charges, today) {
  const rows = [...account.recent, ...charges.map(toRow)];
  rows.sort(([a], [b]) => (a < b ? -1 : Number(a > b)));
  const paid = paidOn(rows, account.funds);

  const month = periodOf(today);
  const lastDue = rows.findLast(([dueDate]) => dueDate <= today);
  const latestFrom = firstDayOf(lastDue ? periodOf(lastDue[0]) : month);
  const ageFrom = firstDayOf(addMonths(month, -OLDEST_AGE_MONTHS));

  const next = { ...account, asOf: today };
  let debts;
  let count = 0;
  for (const [dueDate, period, amount, kind] of rows) {
    const unpaid = amount - paid[count];
    if (dueDate >= latestFrom || period >= month || (unpaid && dueDate >= ageFrom)) break;
    if (unpaid) {
      debts ??= foldedDebts(account);
      addDebt(debts, period, unpaid, kind);
      next.owedSince ??= dueDate;
    }
    if (paid[count] > 0) next.paidTo = period;
    next.funds -= amount;
    next.cut = dueDate;
    count += 1;
  }
  if (debts) next.owed = runsOf(debts);
  for (const { kind, period, amount } of charges) {
    if (kind === 'dues' && !(next.usual?.[0] >= period)) next.usual = [period, amount];
  }
  next.recent = rows.slice(count);
  // Refuses a total too large to stay exact now, while it can still be rolled back.
  finalBalanceOf(next);
  return next;
}

/** `history` is `{ openingBalance, paid, refunded, pending, charges }`, live charges in due order. */
export function buildAccount(history, today) {
  const funds = fundsOf(history);
  const account = { ...history.folded, funds, recent: [] };
  if (funds < 0) account.oldDebt = -funds;
  if (history.pending > 0) account.pending = history.pending;
  return condense(account, history.charges, today);
}

/** The account with new charges added, or null when they reach into its folded past. */
export function extendAccount(account, charges, today) {
  const fits = today >= account.asOf && !charges.some(({ dueDate }) => dueDate < account.cut);
  return fits ? condense(account, charges, today) : null;
}

/** An account as a short history that a payment can be put to, or null if folded debt is left. */
export function recentHistoryOf({ funds, pending = 0, recent, asOf, ...folded }, today) {
  if (funds < 0 || today < asOf) return null;
  const charges = recent.map(([dueDate, period, amount, kind, name]) => ({
    dueDate,
    period,
    amount,
    kind,
    name,
  }));
  return { openingBalance: funds, paid: 0, refunded: 0, pending, charges, folded };
}
