import { fromLists, useItems, useRead } from '../../shared/api/reads';
import { usePaths } from '../building/hooks';

/** A month of the book in as few pages as can be, with its voided rows. */
export const bookParams = (period) => ({ period, withVoided: true, limit: 200 });

/** Waiting rows come first in a read, whatever their dates. */
export const newestFirst = (rows) => [...rows].sort((a, b) => b.date.localeCompare(a.date));

export function useExpense(id) {
  const { expenses } = usePaths();
  // A list's row has no shares, so it can stand in only for an expense that was not split.
  return useRead(
    expenses(id),
    {},
    fromLists(expenses(), id, (row) => (row.splitMode ? undefined : { ...row, shares: [] })),
  );
}

/** The collections that are not voided, newest first. */
export const useRepairs = () =>
  (useItems(usePaths().collections()).data ?? []).filter(({ voidReason }) => !voidReason);
