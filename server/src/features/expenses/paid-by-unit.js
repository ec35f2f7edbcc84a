import { SHARE_REASONS } from '@sullam/ledger';
import { changesTo } from '../../shared/changes.js';
import { wordingFor } from '../../wording/index.js';
import { reissue, voidReceipt } from '../payments/review.js';
import { draftsOf, recordConfirmed } from '../payments/service.js';

// An expense that a unit paid is also that unit's payment. Both are the first cash account's, where
// they cancel out.

export const paymentOf = ({ store }, { id }) =>
  store.payments.findOne({ expenseId: id, status: 'confirmed' });

/** Issues, reissues or voids the unit's payment, so that it agrees with the expense as it now is. */
export async function matchPayment(ctx, expense, householdId = null) {
  const { id: expenseId, paidByUnitId: unitId, amount, date, voidReason } = expense;
  const payment = await paymentOf(ctx, expense);
  const wanted = unitId && !voidReason && { unitId, amount, date };
  const { reasons, paidAnExpense: note } = await wordingFor(ctx);
  const reason = reasons[voidReason ? SHARE_REASONS.expenseVoided : SHARE_REASONS.replaced];
  if (!wanted) return payment && voidReceipt(ctx, payment, reason);
  if (payment) return changesTo(payment, wanted) && reissue(ctx, payment, { ...wanted, reason });
  return recordConfirmed(
    ctx,
    await draftsOf(ctx, [{ ...wanted, method: 'other', note, expenseId, householdId }]),
  );
}
