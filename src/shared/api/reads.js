import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { get } from './client';
import { isRefusal } from './failure';
import { ALREADY_STALE, queryClient } from './query-client';

/** A read is known by its path and parameters, so that a building's reads share a prefix. */
export const readOf = (path, params = {}) => ({
  queryKey: [path, params],
  queryFn: () => get(path, params),
});

export const pagesOf = (path, params = {}) => ({
  queryKey: [path, params, 'pages'],
  queryFn: ({ pageParam }) => get(path, { ...params, after: pageParam }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

const itemsOf = (list) => list.items;
const allItems = ({ pages }) => pages.flatMap(itemsOf);

export const useRead = (path, params, options) => useQuery({ ...readOf(path, params), ...options });

/** A list that comes whole. `data` is its items. */
export const useItems = (path, params, options) =>
  useRead(path, params, { select: itemsOf, ...options });

/** A list that comes in pages. `data` is the items loaded so far. */
export const usePages = (path, params, options) =>
  useInfiniteQuery({ ...pagesOf(path, params), select: allItems, ...options });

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

/** The items of every cached list at `path`, those read last first. */
export const cachedItems = (path) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [path] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state: { data } }) => (data?.pages ? allItems(data) : (data?.items ?? [])));

/** Options that start one row's read from the newest cached list at `path` that holds it. */
export function fromLists(path, id, complete = (row) => row) {
  const find = () => cachedItems(path).find((row) => row.id === id);

  return {
    enabled: Boolean(id),
    initialData: () => find() && complete(find()),
    initialDataUpdatedAt: ALREADY_STALE,
  };
}
