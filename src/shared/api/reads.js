import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useEntriesAt } from '../outbox/entries-at';
import { changesAt, overlay } from '../outbox/overlay';
import { useOutbox } from '../outbox/state';
import { exchange } from './client';
import { isRefusal } from './failure';
import { ALREADY_STALE, queryClient } from './query-client';

/** An answer is kept with the moment of the books that it is from. */
export async function fetchAnswer(url, params) {
  const { data, stamp } = await exchange({ url, params });
  return stamp ? { ...data, stamp } : data;
}

/** A read is known by its path and parameters, so that a building's reads share a prefix. */
export const readOf = (path, params = {}) => ({
  queryKey: [path, params],
  queryFn: () => fetchAnswer(path, params),
});

export const pagesOf = (path, params = {}) => ({
  queryKey: [path, params, 'pages'],
  queryFn: ({ pageParam }) => fetchAnswer(path, { ...params, after: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

const itemsOf = (list) => list.items;

export const allItems = ({ pages }) => pages.flatMap(itemsOf);

/** The first page's answer, with the items of all. */
export const asOneAnswer = (paged) => ({ ...paged.pages[0], items: allItems(paged) });

// Without it, a screen whose figures have not changed is not drawn again.
const withoutMoment = ({ stamp, ...answer }) => answer;

export const asOnePage = (page) => ({ pages: [page], pageParams: [null] });

/** Gives a function that lays the outbox over an answer that is kept outside the cache. */
export function useOverlayAt(path) {
  const entries = useEntriesAt(path);
  return (answer) => overlay(answer, entries, [path]);
}

/** The options that lay the outbox over a read, before its own `select`. */
function useWithOverlay({ select, ...read }) {
  const [path, params, paged] = read.queryKey;
  const entries = useEntriesAt(path);
  const asked = JSON.stringify(params);
  const overlaid = useMemo(() => {
    const standInOf = (entry) => changesAt(path, entry).find(({ answer }) => answer)?.answer;
    const maker = entries.find(standInOf);
    const answer = maker && { ...standInOf(maker) };
    return {
      select: (data) => select(overlay(data, entries, [path, JSON.parse(asked)])),
      ...(maker && { placeholderData: paged ? asOnePage(answer) : answer }),
      ...(maker && !maker.sentAt && { enabled: false }),
    };
  }, [select, entries, path, asked, paged]);
  return { ...read, ...overlaid };
}

export const useRead = (path, params, options) =>
  useQuery(useWithOverlay({ ...readOf(path, params), select: withoutMoment, ...options }));

/** A list that comes whole. `data` is its items. */
export const useItems = (path, params, options) =>
  useRead(path, params, { select: itemsOf, ...options });

/** A list that comes in pages. `data` is the items loaded so far. */
export const usePages = (path, params, options) =>
  useInfiniteQuery(useWithOverlay({ ...pagesOf(path, params), select: allItems, ...options }));

/** The revision of the books that a kept read is from; -1 when there is none. */
export function revisionOf({ queryKey }) {
  const data = queryClient.getQueryData(queryKey);
  return (data?.pages?.[0] ?? data)?.stamp?.revision ?? -1;
}

/** A read as it is now, with all its pages. With no connection: the cached one, and its age. */
export async function loadNow(read) {
  const fresh = { ...read, staleTime: 0 };
  try {
    return {
      data: await (read.getNextPageParam
        ? queryClient.fetchInfiniteQuery({ ...fresh, pages: Infinity })
        : queryClient.fetchQuery(fresh)),
    };
  } catch (failure) {
    const { data, dataUpdatedAt } = queryClient.getQueryState(read.queryKey) ?? {};
    if (isRefusal(failure) || !data || data.pages?.at(-1).next) throw failure;
    return { data, cachedAt: dataUpdatedAt };
  }
}

const cachedPages = (path) =>
  queryClient
    .getQueriesData({ queryKey: [path] })
    .flatMap(([, data]) => data?.pages ?? data ?? [])
    .sort((a, b) => (b.stamp?.revision ?? 0) - (a.stamp?.revision ?? 0));

/** The items of every cached list at `path` as the user sees them, the newest lists first. */
export const cachedItems = (path) =>
  cachedPages(path).flatMap((page) => overlay(page, useOutbox.getState().entries, [path]).items);

/** Options that start one row's read from the newest cached list at `path` that holds it. */
export function fromLists(path, id, complete = (row) => row) {
  const rowIn = (page) => page.items.find((row) => row.id === id);
  function initialData() {
    const page = cachedPages(path).find(rowIn);
    const row = page && complete(rowIn(page));
    return row && { ...row, stamp: page.stamp };
  }
  return { enabled: Boolean(id), initialData, initialDataUpdatedAt: ALREADY_STALE };
}
