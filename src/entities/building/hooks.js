import { useNavigation } from '@react-navigation/native';
import {
  cycleOf,
  nextDuesPeriod,
  periodOf,
  periodsIn,
  firstDuesPeriod,
  viewerOf,
} from '@sullam/ledger';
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

// A session saved by release 1.0.0 has no cycles until the building is read again.
export const cycleIn = ({ cycles = [] }, period) => cycleOf(cycles, period);

export const isUnbilled = ({ billedRuns, openedOn }, period) =>
  period >= firstDuesPeriod(openedOn) && !periodsIn(billedRuns).includes(period);

/** Which months are billed or waiting to be, and which cycle to offer `next`. */
export function useBilling() {
  const building = useBuilding();
  const today = useToday();
  const waiting = building.waitingDues ?? [];
  const billed = periodsIn(building.billedRuns);
  const next = nextDuesPeriod({ ...building, billedPeriods: [...billed, ...waiting], today });
  return {
    billed,
    waiting,
    next: cycleIn(building, next),
    thisCycle: cycleIn(building, periodOf(today)),
    thisMonthUnbilled: isUnbilled(building, periodOf(today)) && !waiting.includes(periodOf(today)),
  };
}
