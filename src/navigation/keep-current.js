import { subscriptionOf } from '@sullam/ledger';
import { useQuery } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { changeProfile } from '../entities/user/hooks';
import { paths, pathsIn } from '../shared/api/paths';
import {
  forgetBuilding,
  forgetUnseen,
  refreshAll,
  refreshBuilding,
} from '../shared/api/query-client';
import { readOf, useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { resumeEntries } from '../shared/outbox';
import { openBuilding, setUser, useSession } from '../shared/session';
import { useToday } from '../shared/session/today';
import { readCache } from '../shared/storage/read-cache';
import { toast } from '../shared/ui';
import { ReadAhead, keepOthers } from './reads-ahead';

export function KeepUserCurrent() {
  const { language } = useFormat();
  const { data, isFetchedAfterMount, isSuccess } = useRead(paths.me);
  // A fetch that failed leaves an older saved read, which must not replace the session's.
  const user = isFetchedAfterMount && isSuccess && data;
  useEffect(() => {
    if (!user) return;
    setUser(user);
    // Emails follow the app's language. If this fails, the next launch tries again.
    if (user.locale !== language) changeProfile({ locale: language }).catch(() => {});
  }, [user, language]);
  return null;
}

const accessOf = ({ role, unitIds, visibility }) => [role, unitIds, visibility[role]];

/** Follows all the user's buildings: their renewals, and the figures of those that are not open. */
export function KeepBuildingsCurrent() {
  const { data, dataUpdatedAt, isFetchedAfterMount, isSuccess } = useQuery(readOf(paths.buildings));
  const buildings = isFetchedAfterMount && isSuccess && data.items;
  const known = useRef(data?.items ?? []);
  useEffect(() => {
    if (!buildings) return undefined;
    const work = new AbortController();
    for (const building of buildings)
      if (building.subscriptionStatus !== 'expired') resumeEntries(building);
    const openId = useSession.getState().building?.id;
    // What was kept of a building goes when the user has left it, or may now see less of it.
    for (const before of known.current.filter(({ id }) => id !== openId)) {
      const now = buildings.find(({ id }) => id === before.id);
      if (!now || !isEqual(accessOf(now), accessOf(before))) forgetBuilding(before);
    }
    known.current = buildings;
    keepOthers(
      buildings.filter(({ id }) => id !== openId),
      work.signal,
    );
    return () => work.abort();
  }, [buildings, dataUpdatedAt]);
  return null;
}

/** A new day changes what is due, and may end the plan, with or without a connection. */
function useTurnOfDay() {
  const today = useToday();
  const last = useRef(today);
  useEffect(() => {
    const { building } = useSession.getState();
    if (!building) return;
    const plan = subscriptionOf(building, today);
    if (plan.daysLeft < building.daysLeft) openBuilding({ ...building, ...plan });
    if (last.current !== today) refreshBuilding(building);
    last.current = today;
  }, [today]);
}

export function KeepBuildingCurrent({ building }) {
  // The session keeps the server's own answer. The outbox is laid over it on the way to the screens.
  const { data, error, isFetchedAfterMount, isSuccess } = useQuery(
    readOf(pathsIn(building).building),
  );
  const fresh = isFetchedAfterMount && isSuccess && data;
  const isGone = isFetchedAfterMount && error?.status === 404;
  useTurnOfDay();
  useEffect(() => readCache.favour(building.id), [building.id]);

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

  return <ReadAhead building={building} />;
}
