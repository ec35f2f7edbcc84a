import { useItems } from '../../shared/api/reads';
import { usePaths } from '../building/hooks';

/** A unit's owners and tenants, oldest first. */
export const useHouseholds = (unitId) =>
  useItems(usePaths().units(unitId, 'households'), {}, { enabled: Boolean(unitId) });
