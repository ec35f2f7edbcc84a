import { addMonths, latestMonths, periodOf, viewerOf, yearOf } from '@sullam/ledger';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cashBookParams } from '../entities/cash/hooks';
import { bookParams } from '../entities/expense/hooks';
import { PENDING } from '../entities/payment/hooks';
import { keepLedgers, ledgersOf } from '../entities/unit/kept-ledgers';
import { useOnline } from '../shared/api/connection';
import { pathsIn } from '../shared/api/paths';
import { queryClient } from '../shared/api/query-client';
import { pagesOf, readOf, revisionOf } from '../shared/api/reads';
import { useSession } from '../shared/session';
import { todayIn, useToday } from '../shared/session/today';
import { readCache } from '../shared/storage/read-cache';

// While someone is collecting, the larger reads wait for a pause.
const PAUSE_MS = 5000;

/** What is fetched again with every change, so that it opens at once. */
function everydayReads(building, today) {
  const at = pathsIn(building);
  const { can } = viewerOf(building, building);
  const forAdmins = [
    readOf(at.notebook(), latestMonths(today)),
    readOf(at.feePlan),
    pagesOf(at.payments(), PENDING),
  ];
  return [
    readOf(at.dashboard),
    readOf(at.units()),
    can('seeExpenses') && pagesOf(at.expenses(), bookParams(periodOf(today))),
    can('seeReports') && readOf(at.reports(periodOf(today))),
    can('takeMoney') && readOf(at.payments('nearby'), { date: today }),
    can('takeMoney') && readOf(at.cashAccounts()),
    ...(can('keepBooks') ? forAdmins : []),
  ].filter(Boolean);
}

/** What is only kept for when there is no signal. */
function spareReads(building, today) {
  const at = pathsIn(building);
  const { can, seesCash } = viewerOf(building, building);
  const expensesOf = (months) =>
    pagesOf(at.expenses(), bookParams(addMonths(periodOf(today), months)));
  const cashBook = pagesOf(
    at.cashBook,
    cashBookParams(periodOf(today), building.cashAccountId ?? undefined),
  );
  return [
    ...(can('seeReports') ? [readOf(at.reports(yearOf(building, today)))] : []),
    ...(can('manageMembers') ? [readOf(at.contacts)] : []),
    ...(can('seeExpenses') ? [-1, -2].map(expensesOf) : []),
    ...(seesCash ? [pagesOf(at.payments()), cashBook] : []),
    ...(can('keepBooks')
      ? [at.rules(), at.collections(), at.unitGroups(), at.meters(), at.sending('receipts')].map(
          (path) => readOf(path),
        )
      : []),
  ];
}

/** Fetches those of `reads`, and the ledgers, that are from before the building's last change. */
async function catchUpWith(building, reads) {
  const isBehind = (read) => revisionOf(read) < building.revision;
  for (const read of reads.filter(isBehind)) {
    const options = { ...read, staleTime: 0 };
    await (read.getNextPageParam
      ? queryClient.prefetchInfiniteQuery(options)
      : queryClient.prefetchQuery(options));
  }
  if (isBehind(ledgersOf(pathsIn(building)))) await keepLedgers(building);
}

const isKept = (building) => revisionOf(ledgersOf(pathsIn(building))) >= 0;

/**
 * Keeps the buildings that are not open ready to be opened with no signal, until `signal` aborts.
 * Once the phone's room is used up, only those that it already holds are followed.
 */
export async function keepOthers(buildings, signal) {
  // Every building can be opened before any has what is only spare.
  for (const readsOf of [everydayReads, spareReads])
    for (const building of buildings) {
      const isFollowed =
        (readsOf === everydayReads && isKept(building)) || (await readCache.hasRoom());
      if (signal.aborted) return;
      if (isFollowed) await catchUpWith(building, readsOf(building, todayIn(building.timeZone)));
    }
}

function KeepRead({ read }) {
  useQuery({ ...read, notifyOnChangeProps: [] });
}

function KeepPages({ read }) {
  useInfiniteQuery({ ...read, notifyOnChangeProps: [] });
}

export function ReadAhead({ building }) {
  const today = useToday();
  const online = useOnline();
  const revision = useSession((state) => state.building?.revision);

  useEffect(() => {
    if (!online) return undefined;
    const timer = setTimeout(
      () => catchUpWith({ ...building, revision }, spareReads(building, today)),
      isKept(building) ? PAUSE_MS : PAUSE_MS / 10,
    );
    return () => clearTimeout(timer);
  }, [building, revision, today, online]);

  return everydayReads(building, today).map((read) => {
    const Keep = read.getNextPageParam ? KeepPages : KeepRead;
    return <Keep key={read.queryKey[0]} read={read} />;
  });
}
