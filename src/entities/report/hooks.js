import { yearOf } from '@sullam/ledger';
import { useRead } from '../../shared/api/reads';
import { useToday } from '../../shared/session/today';
import { useBuilding, usePaths } from '../building/hooks';

export const useReport = (period, options) => useRead(usePaths().reports(period), {}, options);

export const useBudget = (year) => useRead(usePaths().budgets(year));

export const useThisYear = () => yearOf(useBuilding(), useToday());
