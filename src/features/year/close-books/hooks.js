import { isClosedOn, periodAway, spanIn } from '@sullam/ledger';
import { useBuilding } from '../../../entities/building/hooks';
import { useThisYear } from '../../../entities/report/hooks';

/** Last `year` and its last day, `through`, if the books had begun by then and are still open. */
export function useYearToClose() {
  const building = useBuilding();
  const year = periodAway(useThisYear(), -1);
  const [, through] = spanIn(building, year);
  return through >= building.openedOn && !isClosedOn(building, through) ? { year, through } : null;
}
