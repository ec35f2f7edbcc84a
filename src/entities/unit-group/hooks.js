import { useItems } from '../../shared/api/reads';
import { usePaths } from '../building/hooks';

export const useUnitGroups = () => useItems(usePaths().unitGroups());
