import { useMemo } from 'react';
import { usePaths } from '../../../entities/building/hooks';
import { fromKeptLedgers } from '../../../entities/unit/kept-ledgers';
import { usePages } from '../../../shared/api/reads';

/** An instalment that was all paid early shows only where it was paid. That row `standsFor` it. */
function withEarlyFolded(entries) {
  const early = new Set(entries.filter((entry) => entry.early).map(({ chargeId }) => chargeId));
  return entries
    .filter(({ id, effect, voidReason }) => !early.has(id) || effect !== 0 || voidReason)
    .map((entry) => {
      const standsFor = entry.early && entries.find(({ id }) => id === entry.chargeId);
      return standsFor ? { ...entry, standsFor, waiting: standsFor.waiting } : entry;
    });
}

/** A unit's entries, newest first. */
export function useLedger(unitId) {
  const paths = usePaths();
  const query = usePages(paths.units(unitId, 'ledger'), {}, fromKeptLedgers(paths, unitId));
  const entries = useMemo(() => withEarlyFolded(query.data ?? []), [query.data]);
  return { query, entries };
}
