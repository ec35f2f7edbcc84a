import { fill, fundsOf, netOf } from './allocation.js';
import { addMonths, firstDayOf, periodOf, periodRuns, periodsIn } from './days.js';
import { minor, sumOf } from './money.js';

// An account is a unit's history condensed so that its standing can be read on any day from
// `asOf` on, at a cost that does not grow with the years:
//   funds    what is left for `recent` after the folded charges; negative when some are unpaid
//   oldDebt  the unpaid part of the opening debt
//   owed     runs of periods with an unpaid folded charge; `owedSince` is the first due date
//   cut      the due date of the last folded charge
//   recent   [dueDate, period, net amount, counts as the month's dues] for the other charges
//   usual    the period and amount of the newest dues charge

/** Unpaid charges older than this are all one age, so they can be folded. */
export const OLDEST_AGE_MONTHS = 6;

const MONTHLY_KINDS = new Set(['dues', 'recurring']);

/** Whether a charge is part of a month's "collected against expected". */
export const isMonthly = (charge) => MONTHLY_KINDS.has(charge.kind);

const toRow = (charge) => [charge.dueDate, charge.period, netOf(charge), isMonthly(charge) ? 1 : 0];

/** The balance once every charge, due or not, is counted. */
export const finalBalanceOf = ({ funds, recent }) => minor(funds - sumOf(recent, (row) => row[2]));

function condense(account, charges, today) {
  const rows = [...account.recent, ...charges.map(toRow)];
  rows.sort(([a], [b]) => (a < b ? -1 : Number(a > b)));
  const paid = fill(
    rows.map((row) => ({ amount: row[2] })),
    account.funds,
  );

  const month = periodOf(today);
  const lastDue = rows.findLast(([dueDate]) => dueDate <= today);
  const latestFrom = firstDayOf(lastDue ? periodOf(lastDue[0]) : month);
  const ageFrom = firstDayOf(addMonths(month, -OLDEST_AGE_MONTHS));

  const next = { ...account, asOf: today };
  const newlyOwed = [];
  let count = 0;
  for (const [dueDate, period, amount] of rows) {
    const unpaid = paid[count] < amount;
    if (dueDate >= latestFrom || period >= month || (unpaid && dueDate >= ageFrom)) break;
    if (unpaid) {
      newlyOwed.push(period);
      next.owedSince ??= dueDate;
    }
    next.funds -= amount;
    next.cut = dueDate;
    count += 1;
  }
  if (newlyOwed.length > 0)
    next.owed = periodRuns([...periodsIn(account.owed ?? []), ...newlyOwed]);
  for (const { kind, period, amount } of charges) {
    if (kind === 'dues' && !(next.usual?.[0] > period)) next.usual = [period, amount];
  }
  next.recent = rows.slice(count);
  // Refuses a total too large to stay exact now, while it can still be rolled back.
  finalBalanceOf(next);
  return next;
}

/** `history` is `{ openingBalance, paid, refunded, pending, charges }`, live charges in due order. */
export function buildAccount(history, today) {
  const funds = fundsOf(history);
  const account = { funds, recent: [] };
  if (funds < 0) account.oldDebt = -funds;
  if (history.pending > 0) account.pending = history.pending;
  return condense(account, history.charges, today);
}

/** The account with new charges added, or null when they reach into its folded past. */
export function extendAccount(account, charges, today) {
  const fits = today >= account.asOf && !charges.some(({ dueDate }) => dueDate < account.cut);
  return fits ? condense(account, charges, today) : null;
}
