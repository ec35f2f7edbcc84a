import { comingBills } from './coming-bills.js';
import { firstDayOf, monthsAfter, periodOf } from './days.js';
import { monthsOf } from './dues.js';
import { lastMonthOf } from './fee-plan.js';
import { minor, netOf, sumOf } from './money.js';
import {
  MONTHLY_KINDS,
  hasBegun,
  holdsCredit,
  isInstalment,
  leftOf,
  openDebts,
} from './unit-book.js';

export const STATUSES = ['behind', 'partial', 'upcoming', 'paid', 'credit'];

const AGE_EDGES = [1, 3, 6];

const coveredOf = (charge) => netOf(charge) - charge.left;

export function balanceOf({ debts, money }, today) {
  const due = debts.filter(({ dueDate }) => dueDate <= today);
  const notDue = debts.filter((debt) => holdsCredit(debt, today));
  return minor(sumOf(money, leftOf) + sumOf(notDue, coveredOf) - sumOf(due, leftOf));
}

/** What fell due in the last month in which anything did. What was paid before it did not. */
function latestOf(charges, early, today) {
  const paidBefore = ({ chargeId, dueDate }) =>
    sumOf(
      early.filter(
        (link) => link.chargeId === chargeId && link.day < firstDayOf(periodOf(dueDate)),
      ),
    );
  const fallen = charges
    .filter(({ dueDate }) => dueDate <= today)
    .map((charge) => ({
      month: periodOf(charge.dueDate),
      net: netOf(charge),
      before: paidBefore(charge),
    }))
    .filter(({ net, before }) => before === 0 || before < net);
  return sumOf(
    fallen.filter(({ month }) => month === fallen.at(-1).month),
    ({ net, before }) => net - before,
  );
}

/** The overdue debts as far as they are arrears: credit that is tied up offsets the oldest. */
function arrearsOf(book, balance, today) {
  const overdue = openDebts(book).filter(({ dueDate }) => dueDate <= today);
  let offset = sumOf(overdue, leftOf) + balance;
  return overdue.flatMap((debt) => {
    const left = debt.left - Math.max(0, offset);
    offset -= debt.left;
    return left > 0 ? [{ ...debt, left }] : [];
  });
}

function agesOf(arrears, today) {
  const edges = AGE_EDGES.map((months) => monthsAfter(today, -months));
  const ages = [0, 0, 0, 0];
  for (const { dueDate, left } of arrears)
    ages[edges.filter((edge) => dueDate <= edge).length] += left;
  return ages;
}

function statusOf(balance, latest, ahead) {
  if (balance < 0) return -balance < latest ? 'partial' : 'behind';
  if (balance < ahead) return 'upcoming';
  return balance === ahead ? 'paid' : 'credit';
}

/** Months alone read as dues. So arrears that are all of one other charge are named for it. */
function onlyChargeOf(arrears, periods) {
  const [{ kind, name, dueDate }] = arrears;
  const isAlone = arrears.every((debt) => debt.kind === kind && debt.name === name);
  return kind !== 'dues' && isAlone && { charge: { kind, name, dueDate, periods } };
}

function debtCaption(arrears, status) {
  if (arrears[0].kind === 'opening') return { kind: 'oldBalance' };
  if (arrears[0].kind === 'refund') return { kind: 'refundOwed', day: arrears[0].dueDate };
  const periods = [...new Set(arrears.filter(({ period }) => period).flatMap(monthsOf))].sort();
  const owed = { period: periods[0], ...onlyChargeOf(arrears, periods) };
  return status === 'partial'
    ? { kind: 'restOf', ...owed, ...(arrears[0].months > 1 && { months: arrears[0].months }) }
    : { kind: 'since', ...owed, count: periods.length };
}

/** The months that spare money covers. The rest of a running cycle is paid for without it. */
function monthsCovered({ from, amounts, covered }, begun) {
  const running = new Set(begun.flatMap(monthsOf).filter((period) => period >= from)).size;
  return (
    covered -
    Math.max(
      0,
      amounts.findIndex((amount, i) => amount > 0 || i === running),
    )
  );
}

function captionOf({ status, balance, ahead, coming }, { arrears, asked, begun }) {
  if (balance < 0) return debtCaption(arrears, status);
  if (asked.length > 0)
    return { kind: 'dueOn', amount: sumOf(asked, leftOf), day: asked[0].dueDate };
  if (status === 'credit')
    return coming.covered > 0
      ? { kind: 'covers', count: monthsCovered(coming, begun) }
      : { kind: 'advance' };
  if (begun.length === 0) return { kind: 'nothingBilled' };
  const period = begun.map(lastMonthOf).sort().at(-1);
  const isWaived = begun.every(
    (charge) => lastMonthOf(charge) < period || (charge.waived > 0 && netOf(charge) === 0),
  );
  if (isWaived) return { kind: 'waived', period };
  return { kind: ahead > 0 ? 'paidEarly' : 'paidThrough', period };
}

/**
 * A unit's balance, status and caption today. `toPay` is what is open and asked for by now. `ages`
 * splits its arrears into under 1 month, 1–3, 3–6 and over 6. `expected` and `collected` are for
 * this month, with the dues of the cycle that holds it.
 */
export function standingOf(book, today) {
  const begun = book.debts.filter((debt) => debt.chargeId && hasBegun(debt, today));
  const asked = openDebts(book).filter((debt) => hasBegun(debt, today));
  const monthly = begun.filter(
    (charge) => monthsOf(charge).includes(periodOf(today)) && MONTHLY_KINDS.includes(charge.kind),
  );
  const balance = balanceOf(book, today);
  const latest = latestOf(
    begun,
    book.links.filter(({ earlyUntil }) => earlyUntil),
    today,
  );
  const ahead = sumOf(
    begun.filter(({ dueDate }) => dueDate > today),
    (charge) => (isInstalment(charge) ? charge.left : netOf(charge)),
  );
  const arrears = arrearsOf(book, balance, today);
  const coming = comingBills(book, today);
  const isNextFee = ({ kind, until }) => kind === 'dues' && (!until || until >= coming.from);
  const figures = {
    balance,
    status: statusOf(balance, latest, ahead),
    ahead,
    toPay: sumOf(asked, leftOf),
    spare: sumOf(book.money, leftOf),
    pending: sumOf(book.pending),
    usual: book.bills.find(isNextFee)?.amount ?? latest,
    coming,
    since: arrears[0]?.dueDate ?? null,
    ages: balance < 0 ? agesOf(arrears, today) : null,
    expected: sumOf(monthly, netOf),
    collected: sumOf(monthly, coveredOf),
  };
  const oldMonths = book.debts.filter(({ kind, chargeId }) => kind === 'dues' && !chargeId);
  return {
    ...figures,
    caption: captionOf(figures, { arrears, asked, begun: [...oldMonths, ...begun] }),
  };
}

const NOT_REALLY_PAID = { nothingBilled: 'unbilled', waived: 'waived' };

/** The status that a unit is shown and counted under. Only one that has paid is "paid". */
export const shownStatusOf = ({ status, caption }) => NOT_REALLY_PAID[caption?.kind] ?? status;

/** What a form asks a unit for, beyond the money that is on its way. */
export const amountToSettle = ({ toPay }, onItsWay = 0) => Math.max(0, toPay - onItsWay);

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
