import { useNavigation } from '@react-navigation/native';
import { nextDuesPeriod, periodOf, periodsIn, firstDuesPeriod, viewerOf } from '@sullam/ledger';
import { use } from 'react';
import { paths, pathsIn } from '../../shared/api/paths';
import { ALREADY_STALE, queryClient } from '../../shared/api/query-client';
import { readOf, useItems, useRead } from '../../shared/api/reads';
import { openBuilding } from '../../shared/session';
import { BuildingContext } from '../../shared/session/building-context';
import { useToday } from '../../shared/session/today';

/** The building that this screen belongs to. */
export const useBuilding = () => use(BuildingContext);

export const usePaths = () => pathsIn(useBuilding());

export function useViewer() {
  const building = useBuilding();
  return viewerOf(building, building);
}

export const useBuildings = () => useItems(paths.buildings);

export const useDashboard = () => useRead(usePaths().dashboard);

/** Opens a building as the server last described it, and reads it afresh. */
export function enterBuilding(shown) {
  const building = shown.saved ?? shown;
  queryClient.setQueryData(readOf(pathsIn(building).building).queryKey, building, {
    updatedAt: ALREADY_STALE,
  });
  queryClient.invalidateQueries({ queryKey: [paths.buildings] });
  openBuilding(building);
}

/** Gives a function that goes to a building's dashboard, from any screen. */
export function useEnterBuilding() {
  const navigation = useNavigation();
  const open = useBuilding();
  return (building) =>
    building.id === open?.id
      ? navigation.popTo('Tabs', { screen: 'Dashboard' })
      : enterBuilding(building);
}

export const isUnbilled = ({ billedRuns, openedOn }, period) =>
  period >= firstDuesPeriod(openedOn) && !periodsIn(billedRuns).includes(period);

/** Which months are billed or waiting to be, and which to offer next. */
export function useBilling() {
  const building = useBuilding();
  const today = useToday();
  const waiting = building.waitingDues ?? [];
  const billed = periodsIn(building.billedRuns);
  return {
    billed,
    waiting,
    next: nextDuesPeriod({
      billedPeriods: [...billed, ...waiting],
      openedOn: building.openedOn,
      today,
    }),
    thisMonthUnbilled: isUnbilled(building, periodOf(today)) && !waiting.includes(periodOf(today)),
  };
}
