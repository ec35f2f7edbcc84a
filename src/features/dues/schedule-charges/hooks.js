import { usePaths } from '../../../entities/building/hooks';
import { fromLists, useRead } from '../../../shared/api/reads';

/** One rule. Its row in the list stands in for it, without the `history`. */
export function useRule(id) {
  const { rules } = usePaths();
  return useRead(rules(id), {}, fromLists(rules(), id));
}
