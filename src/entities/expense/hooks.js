import { orderBy, uniqBy } from 'es-toolkit';
import { fromLists, useRead } from '../../shared/api/reads';
import { useWaiting } from '../../shared/outbox/hooks';
import { usePaths } from '../building/hooks';

const KINDS = { expense: ['expense', 'expenseEdit', 'void'], income: ['income', 'void'] };

/** A month of the book in as few pages as can be, with its voided rows. */
export const bookParams = (period) => ({ period, withVoided: true, limit: 200 });

/**
 * Expenses or other income as read by `query`, with what the outbox holds laid over them: new rows
 * are added, and rows with a change on its way are marked.
 */
export function useWithWaiting(kind, rows, query) {
  const entries = useWaiting(KINDS[kind], query);
  if (entries.length === 0) return rows;
  const added = entries
    .filter((entry) => entry.kind === kind)
    .map(({ body }) => ({ ...body, waiting: true }));
  const changed = rows.map((row) => {
    const change = entries.findLast(({ path }) => path.includes(row.id));
    return change ? { ...row, ...change.body, waiting: true } : row;
  });
  return orderBy(
    uniqBy([...added.reverse(), ...changed], ({ id }) => id),
    ['date'],
    ['desc'],
  );
}

export function useExpense(id) {
  const { expenses } = usePaths();
  // A list's row has no shares, so it can stand in only for an expense that was not split.
  return useRead(
    expenses(id),
    {},
    fromLists(expenses(), id, (row) => (row.splitMode ? undefined : { ...row, shares: [] })),
  );
}
