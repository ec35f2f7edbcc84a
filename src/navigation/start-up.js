import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { readInviteCode } from '@sullam/ledger';
import { focusManager } from '@tanstack/react-query';
import { once, throttle } from 'es-toolkit';
import { loadAsync } from 'expo-font';
import { Image } from 'expo-image';
import { addEventListener as addLinkListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { endLeftSessions } from '../features/account/sign-out/api';
import { fetchAppUpdate } from '../features/account/update-app/UpdateOffer';
import { setOnline, useConnection } from '../shared/api/connection';
import { forgetAllReads, refreshAll, restoreReads } from '../shared/api/query-client';
import { flushOutbox, openOutbox } from '../shared/outbox';
import { sweepPhotos } from '../shared/outbox/sweep-photos';
import { forgetInterruptedForm } from '../shared/photos/interruption';
import { tray } from '../shared/push/tray';
import { restoreSession, useSession } from '../shared/session';
import { goWhenReady } from '../shared/session/destination';
import { usePreferences } from '../shared/session/preferences';
import { forgetCachedFiles } from '../shared/storage/cached-files';
import { FONT_FILES } from '../shared/theme/font-files';
import { closePrompt } from '../shared/ui/prompt';
import { clearToasts } from '../shared/ui/toast';
import { followBrowser } from './browser';

preventAutoHideAsync();

const FLICKER_MS = 5000;

function catchUp() {
  flushOutbox();
  refreshAll();
  endLeftSessions();
}

function followNetwork() {
  let wasConnected = true;
  // Android also calls this for every change of signal strength.
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    if (isConnected) catchUp();
    else setOnline(false);
  });
}

function followLink(url) {
  // Or it would be followed again after each reload, as on a change of language.
  clearInitialURL();
  if (url?.includes('/join/')) goWhenReady({ route: ['Join', { code: readInviteCode(url) }] });
}

function followDevice() {
  addLinkListener('url', ({ url }) => followLink(url));
  followNetwork();
  // A line that loses only some answers goes off and on all the time, and would start every read anew.
  const catchUpCalmly = throttle(catchUp, FLICKER_MS);
  useConnection.subscribe(({ online }, before) => online && !before.online && catchUpCalmly());
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') Promise.all([flushOutbox(), fetchAppUpdate()]);
  });
}

const forgetFigures = () =>
  Promise.allSettled(
    [
      forgetAllReads,
      forgetCachedFiles,
      forgetInterruptedForm,
      Image.clearMemoryCache,
      Image.clearDiskCache,
      tray.clear,
      closePrompt,
      clearToasts,
      () => sweepPhotos(0),
    ].map(async (forget) => forget()),
  );

function followSession() {
  openOutbox(useSession.getState());
  useSession.subscribe((session, before) => {
    const isAnother = session.user?.id !== before.user?.id;
    if (isAnother || session.token !== before.token) openOutbox(session);
    if (isAnother) forgetFigures();
  });
}

// One part that cannot be read must not keep the app from opening.
export const restoreSaved = once(() =>
  Promise.allSettled([
    usePreferences.persist.rehydrate(),
    useConnection.persist.rehydrate(),
    restoreSession(),
    restoreReads(),
  ]),
);

const startUp = once(async () => {
  await Promise.allSettled([
    loadAsync({ ...FONT_FILES, ...MaterialCommunityIcons.font }),
    restoreSaved(),
  ]);
  followSession();
  followDevice();
  Promise.allSettled([followBrowser(), sweepPhotos(), fetchAppUpdate(), endLeftSessions()]);
});

/** Says when the fonts and everything saved on the device have been read. */
export function useStartUp() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    startUp()
      // Android can give a running app a new Activity, whose link arrives with no event.
      .then(() => followLink(getLinkingURL()))
      .then(() => setReady(true))
      .then(hideAsync);
  }, []);
  return ready;
}
