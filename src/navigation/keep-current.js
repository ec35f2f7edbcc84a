import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { changeProfile } from '../entities/user/hooks';
import { paths, pathsIn } from '../shared/api/paths';
import { forgetBuilding, refreshAll } from '../shared/api/query-client';
import { readOf, useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { openBuilding, setUser } from '../shared/session';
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
function readsAhead(building) {
  const at = pathsIn(building);
  return [
    readOf(paths.buildings),
    readOf(at.dashboard),
    readOf(at.units()),
    readOf(at.dues('draft')),
  ];
}

export function KeepBuildingCurrent({ building }) {
  const { data, error, isFetchedAfterMount, isSuccess } = useRead(pathsIn(building).building);
  const fresh = isFetchedAfterMount && isSuccess && data;
  const isGone = isFetchedAfterMount && error?.status === 404;
  useQueries({
    queries: readsAhead(building).map((read) => ({ ...read, notifyOnChangeProps: [] })),
  });

  useEffect(() => {
    if (fresh) openBuilding(fresh);
  }, [fresh]);

  useEffect(() => {
    if (!isGone) return undefined;
    openBuilding(null);
    toast((f) => f.t('building.noLongerMember', { name: f.text(building.name) }), { tone: 'blue' });
    // Its reads go once its screens have, or they would only be fetched again.
    return () => void forgetBuilding(building).then(refreshAll);
  }, [isGone, building]);
  return null;
}
