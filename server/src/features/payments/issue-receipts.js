import { randomBytes } from 'node:crypto';
import {
  buildAccount,
  coverage,
  openCharges,
  receiptNumber,
  recentHistoryOf,
} from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { found } from '../../shared/refusals.js';
import { historiesOf, moveFund, withStandings } from '../totals/service.js';

const TOKEN_BYTES = 16;

/** Only a unit with old debt needs its years of rows read. */
async function* historiesToPay({ store, building, today }, unitIds) {
  const fields = ['id', 'label', 'ownerName', 'account'];
  const indebted = [];
  for (const unit of await store.units.find(
    { id: unitIds, buildingId: building.id },
    { order: ['position'], fields },
  )) {
    const recent = recentHistoryOf(unit.account, today);
    if (recent) yield Object.assign(recent, unit);
    else indebted.push(unit.id);
  }
  yield* historiesOf(store, indebted);
}

/**
 * Confirms payments: numbers them, freezes what each receipt says, and moves the fund. It gives
 * the confirmed `payments` and the units' new `accounts` for the caller to save.
 */
export async function issueReceipts(ctx, payments, { wasPending = 0 } = {}) {
  const { building, user, today } = ctx;

  const byUnit = groupBy(payments, (payment) => payment.unitId);
  const confirmed = [];
  const accounts = [];

  for await (const history of historiesToPay(ctx, Object.keys(byUnit))) {
    let kept;
    for (const payment of byUnit[history.id]) {
      const { covers, advance } = coverage(openCharges(history), payment.amount);
      history.paid += payment.amount;
      history.pending -= wasPending;
      [kept] = withStandings(ctx, [{ id: history.id, account: buildAccount(history, today) }]);
      moveFund(ctx, payment.amount);
      building.receiptCount += 1;
      const confirmation = {
        status: 'confirmed',
        receiptNo: receiptNumber(today, building.receiptCount),
        verifyToken: randomBytes(TOKEN_BYTES).toString('hex'),
        receipt: {
          covers,
          advance,
          issuedOn: today,
          buildingName: building.name,
          unitLabel: history.label,
          payerName: payment.payerName ?? history.ownerName,
          confirmedBy: user.displayName,
          balanceAfter: kept.standing.balance,
        },
      };
      confirmed.push(Object.assign({}, payment, confirmation));
    }
    accounts.push(kept);
  }
  found(confirmed.length === payments.length);
  return { payments: confirmed, accounts };
}
