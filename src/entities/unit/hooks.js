import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { readOf, revisionOf, useItems, useRead } from '../../shared/api/reads';
import { usePaths, useViewer } from '../building/hooks';
import { keptLedger } from './kept-ledgers';

const withCaptions = ({ items, captions }) =>
  captions ? items.map((unit) => ({ caption: captions[unit.id], ...unit })) : items;

export const useUnits = () => useItems(usePaths().units(), {}, { select: withCaptions });

export function useUnitsById() {
  const { data } = useUnits();
  return useMemo(() => keyBy(data ?? [], ({ id }) => id), [data]);
}

/** One unit. Its row in the list stands in while the details load, and when offline. */
export function useUnit(unitId) {
  const paths = usePaths();
  // The list's row is all that a collector may have.
  const enabled = !useViewer().can('collectCash') && Boolean(unitId);
  const query = useRead(paths.units(unitId), {}, { enabled });
  const list = useUnits();
  const listed = useMemo(() => list.data?.find(({ id }) => id === unitId), [list.data, unitId]);
  const detailed = query.data;
  const listedAt = revisionOf(readOf(paths.units()));
  const isBehindList = listed && (!detailed || revisionOf(readOf(paths.units(unitId))) < listedAt);
  const kept = isBehindList && keptLedger(paths, unitId);
  const keptOpen = kept && kept.stamp?.revision >= listedAt ? kept.open : undefined;
  // Open charges from another moment are shown only while they still explain the balance.
  const open = detailed?.balance === listed?.balance ? detailed?.open : keptOpen;
  const data = useMemo(
    () => (isBehindList ? { open, ...listed } : detailed),
    [isBehindList, detailed, listed, open],
  );
  return { data, error: query.error, refetch: query.refetch };
}
