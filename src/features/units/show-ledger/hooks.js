import { usePaths } from '../../../entities/building/hooks';
import { fromKeptLedgers } from '../../../entities/unit/kept-ledgers';
import { usePages } from '../../../shared/api/reads';

/** A unit's entries, newest first. */
export function useLedger(unitId) {
  const paths = usePaths();
  const query = usePages(paths.units(unitId, 'ledger'), {}, fromKeptLedgers(paths, unitId));
  return { query, entries: query.data ?? [] };
}
