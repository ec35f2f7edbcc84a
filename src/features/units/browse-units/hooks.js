import { STATUSES, isListed, shownStatusOf, unitSearchFor } from '@sullam/ledger';
import { useMemo } from 'react';
import { ownBalanceOf } from '../../../entities/unit/status';

const FILTERS = {
  all: isListed,
  ...Object.fromEntries(
    [...STATUSES, 'waived', 'unbilled'].map((status) => [
      status,
      (unit) => shownStatusOf(unit) === status && isListed(unit),
    ]),
  ),
  archived: (unit) => unit.archived,
};

// The units behind the dashboard's figures. Each has a pill only while it is chosen.
const FIGURES = {
  owing: (unit) => ownBalanceOf(unit) < 0,
  ahead: (unit) => ownBalanceOf(unit) > 0,
  uncollected: (unit) => unit.collected < unit.expected,
};

/** The units that pass the search and the filter, and how many each filter would show. */
export function useUnitFilter(units, filter, search) {
  return useMemo(() => {
    const found = units.filter(unitSearchFor(search));
    const tests = {
      all: FILTERS.all,
      ...(FIGURES[filter] && { [filter]: FIGURES[filter] }),
      ...FILTERS,
    };
    const counts = Object.entries(tests).map(([name, test]) => [name, found.filter(test).length]);
    return {
      shown: found.filter(tests[filter] ?? isListed),
      counts: counts.filter(([name, count]) => count > 0 || name === 'all' || name === filter),
    };
  }, [units, filter, search]);
}
