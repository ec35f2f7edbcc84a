import { periodOf, roleCan } from '@sullam/ledger';
import { keyBy, orderBy } from 'es-toolkit';
import { isUnbilled } from '../../../entities/building/hooks';
import { paths } from '../../../shared/api/paths';
import { useItems } from '../../../shared/api/reads';
import { todayIn } from '../../../shared/session/today';

const hasJobWaiting = (building) =>
  roleCan(building.role, 'keepBooks') &&
  building.subscriptionStatus !== 'expired' &&
  (building.pendingCount > 0 || isUnbilled(building, periodOf(todayIn(building.timeZone))));

/** Arrears in months of dues, which compares buildings of any size and currency. */
const monthsBehind = ({ totals }) =>
  totals ? totals.totalArrears / (totals.expected || totals.totalArrears || 1) : 0;

/** The buildings with the `totals` of those that the user keeps. Those that need attention come first. */
export function usePortfolio(buildings = []) {
  const enabled = buildings.some(({ role }) => roleCan(role, 'readBooks'));
  const { data = [] } = useItems(paths.portfolio, {}, { enabled, refetchOnMount: 'always' });
  const totalsOf = keyBy(data, ({ id }) => id);
  const totalled = buildings.map((building) => ({
    ...building,
    totals: roleCan(building.role, 'readBooks') ? totalsOf[building.id] : undefined,
  }));
  return orderBy(totalled, [hasJobWaiting, monthsBehind], ['desc', 'desc']);
}
