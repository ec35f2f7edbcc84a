import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { showNotices } from '../entities/notice';
import { send } from '../shared/api/client';
import { paths } from '../shared/api/paths';
import { queryClient, refreshBuilding } from '../shared/api/query-client';
import { useFormat } from '../shared/i18n';
import { tray } from '../shared/push/tray';
import { goWhenReady } from '../shared/session/destination';
import { catchUpInBackground } from './background';

/** While someone is signed in: shows their notifications, and refreshes the screens on a change. */
export function Listener({ push }) {
  const format = useFormat();

  const hear = useEffectEvent(({ notices, changed }) => {
    if (changed) refreshBuilding(changed);
    if (notices.length > 0) queryClient.invalidateQueries({ queryKey: [paths.notifications] });
    // Whatever cannot be shown now is still in the in-app list.
    showNotices(format, notices).catch(() => {});
  });

  const enrol = useEffectEvent(() =>
    Promise.allSettled([
      tray.prepare(format.t('notices.title')),
      catchUpInBackground(),
      push.register().then((token) => send('put', paths.devices, { token, platform: Platform.OS })),
    ]),
  );

  useEffect(() => {
    enrol();
    return push.onMessage((news) => hear(news));
  }, [push]);
  useEffect(() => tray.onOpen(goWhenReady), []);
  return null;
}
