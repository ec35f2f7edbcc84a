import { experimental_createQueryPersister as createPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, notifyManager, replaceEqualDeep } from '@tanstack/react-query';
import { minBy } from 'es-toolkit';
import { readCache } from '../storage/read-cache';
import { paths, pathsIn } from './paths';

// Raise it when an answer changes shape: older cached reads are then dropped.
const CACHE_FORMAT = '2';

/** The date of data taken from another read: so old that it is fetched as soon as it can be. */
export const ALREADY_STALE = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      // Offline, a read fails at once and the screen says so, instead of waiting in silence.
      networkMode: 'always',
      retry: (count, failure) => failure.status >= 500 && count < 1,
    },
  },
});

const persister = createPersister({ storage: readCache, buster: CACHE_FORMAT, maxAge: Infinity });

queryClient.getQueryCache().subscribe(({ action, query }) => {
  const isKept = queryClient.getQueryCache().get(query.queryHash) === query;
  if (action?.type === 'success' && !action.manual && isKept) persister.persistQuery(query);
});

const readsOf = (building) => ({
  predicate: ({ queryKey: [path] }) => path.startsWith(pathsIn(building).building),
});

/** Changes the building's kept answers in place. Each stays as old, and as stale, as it was. */
export function rewriteReads(building, rewrite, type = 'all') {
  for (const query of queryClient.getQueryCache().findAll({ ...readsOf(building), type })) {
    const kept = query.state.data;
    const data = kept && replaceEqualDeep(kept, rewrite(kept, query.queryKey));
    if (data === kept) continue;
    query.setState({ data });
    persister.persistQuery(query);
  }
}

export const watchReads = (notify) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(notify));

/** When the oldest of the building's figures now in use was read. */
export function oldestReadOf(building) {
  const inUse = queryClient.getQueryCache().findAll({ ...readsOf(building), type: 'active' });
  return minBy(
    inUse.map(({ state }) => state.dataUpdatedAt).filter((time) => time > ALREADY_STALE),
    Number,
  );
}

export async function restoreReads() {
  await persister.restoreQueries(queryClient).catch(() => readCache.clear());
  await refreshAll();
}

export const refreshAll = () => queryClient.invalidateQueries();

async function fetchAgain(building) {
  const ofBuilding = readsOf(building).predicate;
  const changed = {
    predicate: (query) => ofBuilding(query) || query.queryKey[0] === paths.buildings,
  };
  // A first load that began before the write would otherwise be taken as fresh.
  await queryClient.cancelQueries({ ...changed, type: 'active' });
  await queryClient.invalidateQueries(changed);
  return queryClient
    .getQueryCache()
    .findAll({ ...changed, type: 'active' })
    .every((query) => !query.state.isInvalidated);
}

const newestRefresh = {};

/** Fetches again what a write to the building may have changed. Says whether it all arrived. */
export function refreshBuilding(building) {
  // One that a later refresh has cut short ends when that one does.
  const refresh = fetchAgain(building).then((arrived) =>
    newestRefresh[building.id] === refresh ? arrived : newestRefresh[building.id],
  );
  newestRefresh[building.id] = refresh;
  return refresh;
}

export function forgetBuilding(building, type = 'all') {
  queryClient.removeQueries({ ...readsOf(building), type });
  return readCache.clear(building.id);
}

/** Drops the building's reads that are not on screen, and fetches the rest again. */
export const forgetUnseen = (building) =>
  forgetBuilding(building, 'inactive').then(() => refreshBuilding(building));

export function forgetAllReads() {
  queryClient.clear();
  return readCache.clear();
}
