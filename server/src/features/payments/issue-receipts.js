import { randomBytes } from 'node:crypto';
import {
  buildAccount,
  calendarOf,
  coverage,
  openCharges,
  receiptNumber,
  standingOf,
} from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { found } from '../../shared/refusals.js';
import { historiesOf, moveFund } from '../totals/service.js';

const TOKEN_BYTES = 16;

/**
 * Confirms payments: numbers them, freezes what each receipt says, and moves the fund. It gives
 * the confirmed `payments` and the units' new `accounts` for the caller to save.
 */
export async function issueReceipts(ctx, payments) {
  const { store, building, user, today } = ctx;
  const calendar = calendarOf(today, building.openedOn);
  const byUnit = groupBy(payments, (payment) => payment.unitId);
  const confirmed = [];
  const accounts = [];

  for await (const history of historiesOf(store, Object.keys(byUnit))) {
    found(history.buildingId === building.id);
    let account;
    for (const payment of byUnit[history.id]) {
      const covered = coverage(openCharges(history), payment.amount);
      history.paid += payment.amount;
      if (payment.status === 'pending') history.pending -= payment.amount;
      account = buildAccount(history, today);
      moveFund(ctx, payment.amount);
      building.receiptCount += 1;
      confirmed.push({
        ...payment,
        status: 'confirmed',
        receiptNo: receiptNumber(today, building.receiptCount),
        verifyToken: randomBytes(TOKEN_BYTES).toString('hex'),
        receipt: {
          ...covered,
          issuedOn: today,
          buildingName: building.name,
          unitLabel: history.label,
          payerName: payment.payerName ?? history.ownerName,
          confirmedBy: user.displayName,
          balanceAfter: standingOf(account, calendar).balance,
        },
      });
    }
    accounts.push({ id: history.id, account });
  }
  found(confirmed.length === payments.length);
  return { payments: confirmed, accounts };
}
