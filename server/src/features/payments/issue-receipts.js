import { randomBytes } from 'node:crypto';
import { balanceOf, receiptNumber, receive } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { settleTouched } from '../../books/settling.js';
import { readUnitBooks } from '../../books/unit-books.js';
import { found } from '../../shared/refusals.js';

const TOKEN_BYTES = 16;

function confirmationOf(ctx, unit, payment, { book, coverage }) {
  const { building, user, today } = ctx;
  building.receiptCount += 1;
  return {
    status: 'confirmed',
    receiptNo: receiptNumber(today, building.receiptCount),
    verifyToken: randomBytes(TOKEN_BYTES).toString('hex'),
    receipt: {
      ...coverage,
      issuedOn: today,
      buildingName: building.name,
      unitLabel: unit.label,
      payerName: payment.payerName ?? unit.ownerName,
      confirmedBy: user.displayName,
      balanceAfter: balanceOf(book, today),
    },
  };
}

/**
 * Confirms payments: works out what each covers, numbers it, and freezes what its receipt says. It
 * gives the confirmed `payments` and their `links` for the caller to save.
 */
export async function issueReceipts(ctx, unconfirmed) {
  const byUnit = groupBy(unconfirmed, (payment) => payment.unitId);
  const [payments, links] = [[], []];
  await settleTouched(ctx);
  for (const { unit, book } of await readUnitBooks(ctx, Object.keys(byUnit))) {
    let outcome = { book };
    for (const payment of byUnit[unit.id]) {
      outcome = receive(outcome.book, payment, ctx.today);
      payments.push({ ...payment, ...confirmationOf(ctx, unit, payment, outcome) });
      links.push(...outcome.links);
    }
  }
  found(payments.length === unconfirmed.length);
  return { payments, links };
}
