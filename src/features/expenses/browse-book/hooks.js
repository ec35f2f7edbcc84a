import { entrySearchFor, sumOf } from '@sullam/ledger';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { categoryOf } from '../../../entities/expense/categories';
import { bookParams, newestFirst } from '../../../entities/expense/hooks';
import { useOnline } from '../../../shared/api/connection';
import { asOneAnswer, usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';

const NO_ROWS = [];

/**
 * A month's expenses, those of one category, or its other income. A search covers every month,
 * and with no connection, the month on screen.
 */
export function useBook({ period, filter, search }) {
  const f = useFormat();
  const building = useBuilding();
  const paths = usePaths();
  const kind = filter === 'income' ? 'income' : 'expense';
  const path = kind === 'income' ? paths.incomes() : paths.expenses();
  const category = ['all', 'income'].includes(filter) ? undefined : filter;
  const everywhere = useOnline() && search.trim() !== '';

  const month = usePages(path, bookParams(period), { select: asOneAnswer });
  // A month that has come whole is narrowed here, at once and offline. Any other asks the server.
  const asksServer = everywhere || Boolean(category && month.hasNextPage);
  const params = {
    ...bookParams(everywhere ? undefined : period),
    category,
    search: everywhere ? search : undefined,
  };
  const placeholderData = (data, before) => (before?.queryKey[0] === path ? data : undefined);
  const narrowed = usePages(
    path,
    { ...params, limit: 50 },
    { select: asOneAnswer, enabled: asksServer, placeholderData },
  );

  const query = asksServer ? narrowed : month;
  const matches = entrySearchFor(search, building);
  // The server also knows a category by its name in the other language.
  const isFound = (row) =>
    (everywhere && !query.isPlaceholderData && !row.waiting) ||
    matches(
      row.amount,
      row.vendor,
      row.source ?? categoryOf(f, building, row.category).title,
      row.note,
    );
  const isWanted = (row) =>
    (everywhere || row.date.startsWith(period)) &&
    (!category || row.category === category) &&
    isFound(row);
  const listed = query.data?.items ?? NO_ROWS;
  const rows = newestFirst(listed.filter(isWanted));
  // The total is that of the books, as in the report: what is waiting is not in it yet.
  const saved = listed.filter((row) => !row.isNew).map((row) => row.saved ?? row);
  const total = query.hasNextPage
    ? query.data.total
    : sumOf(saved.filter((row) => !row.voidReason && isWanted(row)));
  return { kind, query, rows, total, everywhere };
}
