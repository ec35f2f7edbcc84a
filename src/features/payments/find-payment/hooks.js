import { keepPreviousData } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { usePaths } from '../../../entities/building/hooks';
import { usePages } from '../../../shared/api/reads';

const TYPING_PAUSE_MS = 250;

/** Newest first, each marked if it is the `first` or `last` of its day. */
function select({ pages }) {
  const payments = orderBy(
    pages.flatMap(({ items }) => items),
    ['date'],
    ['desc'],
  );
  const rows = payments.map((payment, index) => ({
    id: payment.id,
    payment,
    first: payments[index - 1]?.date !== payment.date,
    last: payments[index + 1]?.date !== payment.date,
  }));
  return { rows, total: pages[0].total };
}

export function usePaymentBook(typed, filters) {
  const [search, setSearch] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(setSearch, TYPING_PAUSE_MS, typed.trim());
    return () => clearTimeout(timer);
  }, [typed]);
  return usePages(
    usePaths().payments(),
    { ...filters, search: search || undefined },
    { select, placeholderData: keepPreviousData },
  );
}
