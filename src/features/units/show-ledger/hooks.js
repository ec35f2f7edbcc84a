import { uniqBy } from 'es-toolkit';
import { usePaths } from '../../../entities/building/hooks';
import { useWaitingPayments } from '../../../entities/payment/hooks';
import { usePages } from '../../../shared/api/reads';
import { useWaiting } from '../../../shared/outbox/hooks';
import { useToday } from '../../../shared/session/today';

const NEW_ROWS = ['waiver', 'refund'];
const CHANGES = ['void', 'waiver', 'confirm', 'reject', 'withdraw'];

/** A unit's entries, newest first, with what the outbox holds for it added or marked. */
export function useLedger(unitId) {
  const query = usePages(usePaths().units(unitId, 'ledger'));
  const date = useToday();
  const payments = useWaitingPayments(query).payments.map((payment) => ({
    ...payment,
    type: 'payment',
  }));
  const corrections = useWaiting(NEW_ROWS, query).map(({ kind, about, body }) => ({
    date,
    ...about,
    ...body,
    type: kind,
  }));
  const changes = useWaiting(CHANGES, query);

  const queued = [...payments, ...corrections]
    .filter((row) => row.unitId === unitId)
    .map((row) => ({ ...row, waiting: true, balance: null }));
  const saved = (query.data ?? []).map((row) =>
    changes.some(({ path }) => path.includes(row.id)) ? { ...row, waiting: true } : row,
  );
  return { query, entries: uniqBy([...queued, ...saved], (entry) => entry.id) };
}
