import { isUnusuallyLarge, likelyDuplicate, twinsShown } from '@sullam/ledger';
import { useViewer } from '../../../entities/building/hooks';
import { useUsualAccounts } from '../../../entities/cash/hooks';
import { useNearbyPayments } from '../../../entities/payment/hooks';
import { useFormat } from '../../../shared/i18n';
import { confirm } from '../../../shared/ui';

export const withProof = (schema) =>
  schema.refine((payment) => payment.proofFileId, {
    path: ['proofFileId'],
    error: 'proof_required',
  });

/** Asks about an amount that looks like a slip of the finger, and gives whether to go on. */
export const confirmAmount = (f, amount, unit) =>
  !isUnusuallyLarge(amount, unit) ||
  confirm({
    title: f.t('payments.largeTitle', { amount: f.money(amount) }),
    message: f.t('payments.large', { usual: f.money(unit.usual), unit: f.unit(unit.label) }),
    action: f.t('payments.recordAnyway'),
  });

/**
 * Gives a check that asks before recording payments like ones already made around `date`. It gives
 * the payments as they are to be sent, or false.
 */
export function useDuplicateCheck(date, replacedId) {
  const f = useFormat();
  const nearby = useNearbyPayments(date).filter(({ id }) => id !== replacedId);
  // So that the server never takes a former treasurer's cash for a transfer to review.
  const confirmed = useViewer().can('takeMoney') || undefined;
  const { settleOn } = useUsualAccounts();
  return async (payments, labelOf) => {
    const twins = payments.map((payment) => likelyDuplicate(payment, nearby)).filter(Boolean);
    const describe = (twin) =>
      f.t('payments.twin', {
        unit: f.unit(labelOf(twin.unitId)),
        amount: f.money(twin.amount),
        day: f.day(twin.date),
      });
    const question = {
      title: f.t('payments.twinTitle'),
      message: twins.map(describe).join('\n'),
      action: f.t('payments.recordAnyway'),
    };
    if (twins.length > 0 && !(await confirm(question))) return false;
    return payments.map((payment) => ({
      ...payment,
      confirmed,
      cashAccountId: confirmed && settleOn(payment.method, payment.cashAccountId),
      notTwinOf: twinsShown([payment], nearby),
    }));
  };
}
