import { dayIn, isTimeZone } from '@sullam/ledger';
import { useSyncExternalStore } from 'react';
import { serverNow, useConnection } from '../api/connection';
import { deviceTimeZone } from '../i18n/device';
import { useSession } from './index';

const CHECK_EVERY_MS = 30_000;

function watchClock(notify) {
  const timer = setInterval(notify, CHECK_EVERY_MS);
  const unsubscribe = useConnection.subscribe(notify);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Today in a time zone, by default the open building's, on the server's clock. */
export function todayIn(timeZone = useSession.getState().building?.timeZone) {
  // An older phone may not know the zone's name.
  return dayIn(timeZone && isTimeZone(timeZone) ? timeZone : deviceTimeZone(), serverNow());
}

/** The same, and the screen follows midnight. */
export function useToday(timeZone) {
  const buildingZone = useSession((state) => state.building?.timeZone);
  return useSyncExternalStore(watchClock, () => todayIn(timeZone ?? buildingZone));
}
