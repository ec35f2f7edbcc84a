import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { cachedItems, fromLists, useItems, useRead } from '../../shared/api/reads';
import { useWaiting } from '../../shared/outbox/hooks';
import { toast } from '../../shared/ui';
import { usePaths, useViewer } from '../building/hooks';

const KINDS = ['payment', 'payments', 'confirm'];
const MOVES = ['confirm', 'reject', 'withdraw', 'void'];

export const PENDING = { status: 'pending' };

export function usePayment(id) {
  const { payments } = usePaths();
  return useRead(payments(id), {}, fromLists(payments(), id));
}

/** Gives a test for a payment that has a decision on its way, and so must not be given another. */
export function useIsMoving(query) {
  const moves = useWaiting(MOVES, query);
  return ({ id }) => moves.some(({ path }) => path.includes(id));
}

/** The outbox's new payments that `query` lacks, and all the money on its way for each unit. */
export function useWaitingPayments(query) {
  const entries = useWaiting(KINDS, query);
  return useMemo(() => {
    const [confirmations, recorded] = partition(entries, ({ kind }) => kind === 'confirm');
    const payments = recorded
      .flatMap(({ body }) => body.payments ?? body)
      .map((payment) => ({ ...payment, waiting: true }));
    const byUnit = {};
    for (const { unitId, amount } of [...payments, ...confirmations.map(({ about }) => about)])
      byUnit[unitId] = (byUnit[unitId] ?? 0) + amount;
    return { payments: payments.reverse(), byUnit };
  }, [entries]);
}

/** The payments around a day, saved or still in the outbox, to check a new one against. */
export function useNearbyPayments(date) {
  const path = usePaths().payments('nearby');
  const query = useItems(path, { date }, { enabled: useViewer().can('takeMoney') });
  return [...useWaitingPayments(query).payments, ...(query.data ?? cachedItems(path))];
}

export const announceReceipt = ({ id, receiptNo }) =>
  toast((f) => f.t('payments.recorded', { number: f.code(receiptNo) }), {
    opens: ['Receipt', { paymentId: id }],
  });
