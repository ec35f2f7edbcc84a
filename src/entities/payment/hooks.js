import { cachedItems, fromLists, useItems, useRead } from '../../shared/api/reads';
import { confirm, toast } from '../../shared/ui';
import { usePaths, useViewer } from '../building/hooks';

export const PENDING = { status: 'pending' };

export function usePayment(id) {
  const { payments } = usePaths();
  return useRead(payments(id), {}, fromLists(payments(), id));
}

/** The payments around a day, saved or still in the outbox, to check a new one against. */
export function useNearbyPayments(date) {
  const path = usePaths().payments('nearby');
  const query = useItems(path, { date }, { enabled: useViewer().can('takeMoney') });
  return query.data ?? cachedItems(path);
}

/** Asks before voiding a payment that has been paid back, and gives whether to go on. */
export const confirmDespiteRefund = (f, { refunded }) =>
  !(refunded > 0) ||
  confirm({
    title: f.t('corrections.refunded.title', { amount: f.money(refunded) }),
    message: f.t('corrections.refunded.message'),
    action: f.t('common.continue'),
    danger: true,
  });

export const announceReceipt = ({ id, receiptNo }) =>
  toast((f) => f.t('payments.recorded', { number: f.code(receiptNo) }), {
    opens: ['Receipt', { paymentId: id }],
  });
