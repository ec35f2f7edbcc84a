import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useItems, useRead } from '../../shared/api/reads';
import { usePaths } from '../building/hooks';

export const useUnits = () => useItems(usePaths().units());

export function useUnitsById() {
  const { data } = useUnits();
  return useMemo(() => keyBy(data ?? [], ({ id }) => id), [data]);
}

/** One unit. Its row in the list stands in while the details load, and when offline. */
export function useUnit(unitId) {
  const query = useRead(usePaths().units(unitId), {}, { enabled: Boolean(unitId) });
  const list = useUnits();
  const listed = useMemo(() => list.data?.find(({ id }) => id === unitId), [list.data, unitId]);
  const isBehindList =
    listed && query.data?.balance !== listed.balance && query.dataUpdatedAt < list.dataUpdatedAt;
  const { dataUpdatedAt } = isBehindList ? list : query;
  return {
    data: isBehindList ? listed : query.data,
    dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
  };
}
