import { monthsAfter, yearOf } from '@sullam/ledger';
import { useRead } from '../../shared/api/reads';
import { useToday } from '../../shared/session/today';
import { useBuilding, usePaths } from '../building/hooks';

const MONTHS_TO_MEET_IN = 4;

export const useReport = (period, options) => useRead(usePaths().reports(period), {}, options);

export const useBudget = (year) => useRead(usePaths().budgets(year));

export const useThisYear = () => yearOf(useBuilding(), useToday());

/** The year that the meeting is about: the one `shown`, or while that has only begun, the one before. */
export function useMeetingYear(shown) {
  const building = useBuilding();
  const day = [monthsAfter(useToday(), -MONTHS_TO_MEET_IN), building.openedOn].sort()[1];
  return [shown, yearOf(building, day)].sort()[0];
}
