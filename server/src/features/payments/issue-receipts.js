import {
  householdOn,
  isChosenBy,
  isInstalment,
  isTenancy,
  occupantOn,
  openDebts,
  receiptNumber,
  receive,
  standingOf,
  sumOf,
  tenantBookOf,
} from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { saveLinks } from '../../books/coverage.js';
import { releasedBooks } from '../../books/settling.js';
import { found } from '../../shared/refusals.js';
import { newVerifyToken } from '../receipts/token.js';

/** Unless it says whose it is, a payment is the occupant's, or the owner's if it is for their charges. */
function payerOf(book, payment) {
  const { households } = book;
  if (payment.householdId) return found(households.find(({ id }) => id === payment.householdId));
  const chosen = openDebts(book).filter(isChosenBy(payment));
  const isForOwner = chosen.length > 0 && chosen.every(({ tenantId }) => !tenantId);
  return isForOwner
    ? householdOn(households, 'owner', payment.date)
    : occupantOn(households, payment.date);
}

function confirm(ctx, unit, before, payment) {
  const { building, user, today } = ctx;
  const payer = payerOf(before, payment);
  const own = {
    householdId: payer.id,
    byTenant: isTenancy(payer),
    paidBy: payment.payerName ?? payer.name,
  };
  const { book, links, coverage } = receive(before, { ...payment, ...own }, today);
  const after = standingOf(own.byTenant ? tenantBookOf(book, payer, today) : book, today);
  building.receiptCount += 1;
  const receipt = {
    ...coverage,
    issuedOn: today,
    buildingName: building.name,
    unitLabel: unit.label,
    payerName: own.paidBy,
    confirmedBy: user.displayName,
    balanceAfter: after.balance,
    notDue: after.ahead,
  };
  const receiptNo = receiptNumber(today, building.receiptCount);
  return {
    book,
    links,
    payment: {
      ...payment,
      ...own,
      status: 'confirmed',
      receiptNo,
      verifyToken: newVerifyToken(),
      receipt,
      forRepairs: sumOf(coverage.covers.filter(isInstalment)) || null,
    },
  };
}

/**
 * Confirms payments: works out what each covers, numbers it, and freezes what its receipt says.
 * `save(payments)` stores them, as new rows or over pending ones, and its result is given.
 */
export async function issueReceipts(ctx, unconfirmed, save) {
  const byUnit = groupBy(unconfirmed, (payment) => payment.unitId);
  const outcomes = [];
  // Spare money is settled afterwards, or it would take the months of a receipt that is reissued.
  for (const { unit, book } of await releasedBooks(ctx, Object.keys(byUnit))) {
    let last = { book };
    for (const payment of byUnit[unit.id])
      outcomes.push((last = confirm(ctx, unit, last.book, payment)));
  }
  found(outcomes.length === unconfirmed.length);
  const saved = await save(outcomes.map(({ payment }) => payment));
  await saveLinks(
    ctx,
    outcomes.flatMap(({ links }) => links),
  );
  return saved;
}
