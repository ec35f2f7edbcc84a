import { uniqBy } from 'es-toolkit';
import { usePaths } from '../../../entities/building/hooks';
import { useWaitingPayments } from '../../../entities/payment/hooks';
import { usePages } from '../../../shared/api/reads';

/** A unit's entries, newest first, under those of its payments that are still in the outbox. */
export function useLedger(unitId) {
  const query = usePages(usePaths().units(unitId, 'ledger'));
  const waiting = useWaitingPayments(query).payments.filter((payment) => payment.unitId === unitId);
  const queued = waiting.map((payment) => ({ ...payment, type: 'payment', balance: null }));
  return { query, entries: uniqBy([...queued, ...(query.data ?? [])], (entry) => entry.id) };
}
