import { useMemo } from 'react';
import { useWaiting } from '../../shared/outbox/hooks';

const KINDS = ['payment', 'payments'];

/** Payments in the outbox that `query` has not read yet, and their total for each unit. */
export function useWaitingPayments(query) {
  const entries = useWaiting(KINDS, query);
  return useMemo(() => {
    const payments = entries
      .flatMap(({ body }) => body.payments ?? body)
      .map((payment) => ({ ...payment, waiting: true }));
    const byUnit = {};
    for (const { unitId, amount } of payments) byUnit[unitId] = (byUnit[unitId] ?? 0) + amount;
    return { payments: payments.reverse(), byUnit };
  }, [entries]);
}
