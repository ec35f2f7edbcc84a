import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { get } from './client';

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
