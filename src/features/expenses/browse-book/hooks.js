import { searchFor, sumOf } from '@sullam/ledger';
import { keepPreviousData } from '@tanstack/react-query';
import { usePaths } from '../../../entities/building/hooks';
import { bookParams, newestFirst } from '../../../entities/expense/hooks';
import { useOnline } from '../../../shared/api/connection';
import { usePages } from '../../../shared/api/reads';

const NO_ROWS = [];
const select = ({ pages }) => ({
  rows: pages.flatMap((page) => page.items),
  total: pages[0].total,
});

/**
 * A month's expenses, those of one category, or its other income. A search covers every month,
 * and with no connection, the month on screen.
 */
export function useBook({ period, filter, search }) {
  const paths = usePaths();
  const kind = filter === 'income' ? 'income' : 'expense';
  const category = ['all', 'income'].includes(filter) ? undefined : filter;
  const everywhere = useOnline() && kind === 'expense' && search.trim() !== '';

  const month = usePages(
    kind === 'income' ? paths.incomes() : paths.expenses(),
    bookParams(period),
    { select },
  );
  // A month that has come whole is narrowed here, at once and offline. Any other asks the server.
  const asksServer = everywhere || Boolean(category && month.hasNextPage);
  const params = {
    ...bookParams(everywhere ? undefined : period),
    category,
    search: everywhere ? search : undefined,
  };
  const narrowed = usePages(
    paths.expenses(),
    { ...params, limit: 50 },
    { select, enabled: asksServer, placeholderData: keepPreviousData },
  );

  const query = asksServer ? narrowed : month;
  const matches = searchFor(search);
  const isWanted = (row) =>
    (everywhere || row.date.startsWith(period)) &&
    (!category || row.category === category) &&
    matches(row.vendor, row.source, row.note);
  const listed = query.data?.rows ?? NO_ROWS;
  const rows = newestFirst(listed.filter(isWanted));
  // The total is that of the books, as in the report: what is waiting is not in it yet.
  const saved = listed.filter((row) => !row.isNew).map((row) => row.saved ?? row);
  const total = query.hasNextPage
    ? query.data.total
    : sumOf(saved.filter((row) => !row.voidReason && isWanted(row)));
  return { kind, query, rows, total, everywhere };
}
