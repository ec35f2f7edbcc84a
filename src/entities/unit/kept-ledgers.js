import { pathsIn } from '../../shared/api/paths';
import { ALREADY_STALE, queryClient, rewriteReads } from '../../shared/api/query-client';
import { asOnePage, fetchAnswer, readOf } from '../../shared/api/reads';

// Of the 3 MB that the phone keeps, in characters.
const ROOM = 1_200_000;

/** In a large building each unit keeps fewer rows, and at last no open charges, so that all fit. */
export function fitted(units, room = ROOM) {
  let kept = units;
  let rows = Math.max(0, ...units.map(({ ledger }) => ledger.items.length));
  const shortened = ({ ledger, ...unit }) => ({
    ...unit,
    ledger:
      ledger.items.length > rows ? { items: ledger.items.slice(0, rows), next: null } : ledger,
  });
  while (JSON.stringify(kept).length > room) {
    if (rows <= 1) return kept.map(({ open, ...unit }) => unit);
    rows = Math.floor(rows / 2);
    kept = units.map(shortened);
  }
  return kept;
}

async function fetchLedgers(path) {
  const units = [];
  let after;
  do {
    const { items, next, stamp } = await fetchAnswer(path, { after });
    // Pages can be from different moments. Each is told once, on the page's first unit.
    units.push(...items.map((unit, index) => (index === 0 ? { ...unit, stamp } : unit)));
    after = next;
  } while (after);
  return { items: fitted(units), stamp: units[0]?.stamp };
}

export const ledgersOf = (paths) => ({
  ...readOf(paths.ledgers),
  queryFn: () => fetchLedgers(paths.ledgers),
});

/** One unit's `{ open, ledger, stamp }` from those that were fetched ahead. */
export function keptLedger(paths, unitId) {
  const units = queryClient.getQueryData(ledgersOf(paths).queryKey)?.items ?? [];
  const index = units.findIndex((unit) => unit.unitId === unitId);
  if (index < 0) return undefined;
  return { ...units[index], stamp: units.findLast((unit, i) => i <= index && unit.stamp)?.stamp };
}

// A unit with only older entries must not be shown as having none.
const hasPage = (kept) => kept && (kept.ledger.items.length > 0 || !kept.ledger.next);
const firstPage = (kept) =>
  hasPage(kept) ? asOnePage({ ...kept.ledger, stamp: kept.stamp }) : undefined;

/** Options that start a unit's ledger from the one that was fetched ahead. */
export const fromKeptLedgers = (paths, unitId) => ({
  initialData: () => firstPage(keptLedger(paths, unitId)),
  initialDataUpdatedAt: ALREADY_STALE,
});

/** Fetches every unit's recent ledger. It replaces what is left from older visits. */
export async function keepLedgers(building) {
  const paths = pathsIn(building);
  await queryClient.prefetchQuery({ ...ledgersOf(paths), staleTime: 0 });
  function newerOf(data, [path]) {
    const [, unitId] = /\/units\/([^/]+)\/ledger$/.exec(path) ?? [];
    const kept = unitId && keptLedger(paths, unitId);
    const isNewer = kept?.stamp?.revision > (data.pages?.[0].stamp?.revision ?? -1);
    return (isNewer && firstPage(kept)) || data;
  }
  rewriteReads(building, newerOf, 'inactive');
}
