import { periodOf, viewerOf } from '@sullam/ledger';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import { bookParams } from '../entities/expense/hooks';
import { PENDING } from '../entities/payment/hooks';
import { changeProfile } from '../entities/user/hooks';
import { paths, pathsIn } from '../shared/api/paths';
import { forgetBuilding, forgetUnseen, refreshAll } from '../shared/api/query-client';
import { pagesOf, readOf, useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { openBuilding, setUser, useSession } from '../shared/session';
import { useToday } from '../shared/session/today';
import { toast } from '../shared/ui';

export function KeepUserCurrent() {
  const { language } = useFormat();
  const { data: user, isFetchedAfterMount } = useRead(paths.me);
  useEffect(() => {
    if (!user || !isFetchedAfterMount) return;
    setUser(user);
    // Emails follow the app's language. If this fails, the next launch tries again.
    if (user.locale !== language) changeProfile({ locale: language }).catch(() => {});
  }, [user, language, isFetchedAfterMount]);
  return null;
}

/** The reads that are kept fresh in the background, so that they open at once, and offline. */
function readsAhead(building, today) {
  const at = pathsIn(building);
  const { can } = viewerOf(building, building);
  const forAdmins = [
    readOf(at.notebook(today.slice(0, 4))),
    readOf(at.dues('draft')),
    readOf(at.payments('nearby'), { date: today }),
    pagesOf(at.payments(), PENDING),
  ];
  return [
    readOf(at.dashboard),
    readOf(at.units()),
    can('seeExpenses') && pagesOf(at.expenses(), bookParams(periodOf(today))),
    can('seeReports') && readOf(at.reports(periodOf(today))),
    ...(can('keepBooks')
      ? forAdmins
      : building.unitIds.map((id) => pagesOf(at.units(id, 'ledger')))),
  ].filter(Boolean);
}

function KeepRead({ read }) {
  useQuery({ ...read, notifyOnChangeProps: [] });
}

function KeepPages({ read }) {
  useInfiniteQuery({ ...read, notifyOnChangeProps: [] });
}

const accessOf = ({ role, unitIds, visibility }) => [role, unitIds, visibility[role]];

export function KeepBuildingCurrent({ building }) {
  const { data, error, isFetchedAfterMount, isSuccess } = useRead(pathsIn(building).building);
  const fresh = isFetchedAfterMount && isSuccess && data;
  const isGone = isFetchedAfterMount && error?.status === 404;
  const today = useToday();

  useEffect(() => {
    if (!fresh) return;
    // What was read under another role or other settings may be more than is allowed now.
    if (!isEqual(accessOf(fresh), accessOf(useSession.getState().building))) forgetUnseen(fresh);
    openBuilding(fresh);
  }, [fresh]);

  useEffect(() => {
    if (!isGone) return undefined;
    openBuilding(null);
    toast((f) => f.t('building.noLongerMember', { name: f.text(building.name) }), { tone: 'blue' });
    // Its reads go once its screens have, or they would only be fetched again.
    return () => void forgetBuilding(building).then(refreshAll);
  }, [isGone, building]);

  return readsAhead(building, today).map((read) => {
    const Keep = read.getNextPageParam ? KeepPages : KeepRead;
    return <Keep key={read.queryKey[0]} read={read} />;
  });
}
