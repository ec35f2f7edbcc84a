import { OLDEST_AGE_MONTHS, isMonthly } from './account.js';
import {
  addMonths,
  dayOfMonth,
  dueDateIn,
  firstDayOf,
  monthsAfter,
  monthsBetween,
  periodOf,
} from './days.js';

export const STATUSES = ['behind', 'partial', 'upcoming', 'paid', 'credit'];

/** The days that every unit's standing is judged against, worked out once for a building. */
export function calendarOf(today, openedOn) {
  const month = periodOf(today);
  const edges = [1, 3, OLDEST_AGE_MONTHS].map((months) => monthsAfter(today, -months));
  const ageOf = (day) => (day > edges[0] ? 0 : day > edges[1] ? 1 : day > edges[2] ? 2 : 3);
  return { today, month, openedOn, ageOf };
}

function tally(account, { today, month, openedOn, ageOf }) {
  const { funds, oldDebt = 0 } = account;
  const sums = {
    balance: funds,
    latest: 0,
    ahead: 0,
    expected: 0,
    collected: 0,
    ages: [0, 0, 0, Math.max(0, -funds) - oldDebt],
    unpaid: [],
    since: oldDebt > 0 ? openedOn : account.owedSince,
    through: '',
    nextDue: null,
  };
  sums.ages[ageOf(openedOn)] += oldDebt;

  let left = Math.max(0, funds);
  let latestMonth = null;
  for (const [dueDate, period, amount, kind] of account.recent) {
    const paid = Math.min(amount, left);
    left -= paid;
    if (period === month && isMonthly(kind)) {
      sums.expected += amount;
      sums.collected += paid;
    }
    if (dueDate > today && period > month) continue;
    if (period > sums.through) sums.through = period;
    if (dueDate > today) {
      sums.ahead += amount;
      if (paid < amount) sums.nextDue ??= dueDate;
      continue;
    }
    sums.balance -= amount;
    sums.latest = periodOf(dueDate) === latestMonth ? sums.latest + amount : amount;
    latestMonth = periodOf(dueDate);
    if (paid < amount) {
      sums.ages[ageOf(dueDate)] += amount - paid;
      sums.since ??= dueDate;
      if (!sums.unpaid.includes(period)) sums.unpaid.push(period);
    }
  }
  return sums;
}

function statusOf({ balance, latest, ahead }) {
  if (balance < 0) return -balance < latest ? 'partial' : 'behind';
  if (balance < ahead) return 'upcoming';
  return balance === ahead ? 'paid' : 'credit';
}

function debtCaption({ oldDebt, owed = [] }, { unpaid }, status) {
  if (oldDebt) return { kind: 'oldBalance' };
  const apart = unpaid.filter((period) => !owed.some(([a, b]) => a <= period && period <= b));
  const period = [...owed.map(([from]) => from), ...apart].sort()[0];
  if (status === 'partial') return { kind: 'restOf', period };
  const count = owed.reduce((sum, [from, to]) => sum + monthsBetween(from, to) + 1, apart.length);
  return { kind: 'since', period, count };
}

function captionOf(account, sums, status, usual) {
  if (account.pending) return { kind: 'pending', amount: account.pending };
  if (sums.balance < 0) return debtCaption(account, sums, status);
  if (status === 'upcoming') {
    return { kind: 'dueOn', amount: sums.ahead - sums.balance, day: sums.nextDue };
  }
  if (status === 'credit') {
    const count = usual > 0 ? Math.floor((sums.balance - sums.ahead) / usual) : 0;
    return count > 0 ? { kind: 'covers', count } : { kind: 'advance' };
  }
  if (!sums.through) return { kind: 'nothingBilled' };
  return { kind: sums.ahead > 0 ? 'paidEarly' : 'paidThrough', period: sums.through };
}

/**
 * A unit's balance, status and caption on the calendar's day. `ages` splits its arrears into
 * under 1 month, 1–3, 3–6 and over 6; `expected` and `collected` are for this month.
 */
export function standingOf(account, calendar) {
  const sums = tally(account, calendar);
  const status = statusOf(sums);
  const usual = account.usual?.[1] ?? sums.latest;
  return {
    balance: sums.balance,
    status,
    caption: captionOf(account, sums, status, usual),
    ahead: sums.ahead,
    pending: account.pending ?? 0,
    usual,
    since: sums.since ?? null,
    ages: sums.balance < 0 ? sums.ages : null,
    expected: sums.expected,
    collected: sums.collected,
  };
}

/**
 * The first later day on which the standing may differ with no new entry. Charges fall due and
 * grow older on their own day of the month, and everything else turns with the month.
 */
export function nextChangeOf({ recent, oldDebt }, { today, month, openedOn }) {
  const dates = [...recent.map(([dueDate]) => dueDate), ...(oldDebt ? [openedOn] : [])];
  const coming = dates
    .filter((date) => dayOfMonth(date) > dayOfMonth(today))
    .map((date) => dueDateIn(month, dayOfMonth(date)));
  return coming.filter((day) => day > today).sort()[0] ?? firstDayOf(addMonths(month, 1));
}

/** What would bring a unit to "paid": its debt, and this month's charges that are not due yet. */
export const amountToSettle = ({ balance, ahead }, onItsWay = 0) =>
  Math.max(0, ahead - balance - onItsWay);

/** A building's figures. Arrears and credit are summed apart: units never offset each other. */
export function totalsOf(standings) {
  const totals = { totalArrears: 0, totalCredit: 0, expected: 0, collected: 0 };
  for (const { balance, expected = 0, collected = 0 } of standings) {
    if (balance < 0) totals.totalArrears -= balance;
    else totals.totalCredit += balance;
    totals.expected += expected;
    totals.collected += collected;
  }
  return totals;
}
