import { readInviteCode } from '@sullam/ledger';
import { focusManager } from '@tanstack/react-query';
import { once, throttle } from 'es-toolkit';
import { Image } from 'expo-image';
import { addEventListener as addLinkListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { endLeftSessions } from '../features/account/sign-out/api';
import { fetchAppUpdate } from '../features/account/update-app/updates';
import { setOnline, useConnection } from '../shared/api/connection';
import { forgetAllReads, refreshAll } from '../shared/api/query-client';
import { flushOutbox, openOutbox } from '../shared/outbox';
import { sweepPhotos } from '../shared/outbox/sweep-photos';
import { forgetInterruptedForm, freshLaunchLink } from '../shared/photos/interruption';
import { tray } from '../shared/push/tray';
import { useSession } from '../shared/session';
import { goWhenReady } from '../shared/session/destination';
import { forgetCachedFiles } from '../shared/storage/cached-files';
import { loadFonts } from '../shared/theme/load-fonts';
import { forgetDrafts } from '../shared/ui/draft';
import { closePrompt } from '../shared/ui/prompt';
import { clearToasts } from '../shared/ui/toast';
import { followBrowser } from './browser';
import { restoreSaved } from './restore-saved';
import { withSignedInCode } from './signed-in-code';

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
      forgetDrafts,
      Image.clearMemoryCache,
      Image.clearDiskCache,
      tray.clear,
      closePrompt,
      clearToasts,
      () => sweepPhotos(0),
    ].map(async (forget) => forget()),
  );

function reopenOutbox({ user }) {
  const open = () => openOutbox(useSession.getState());
  // The kinds of entry are declared beside their forms.
  return user ? withSignedInCode(open) : open();
}

function followSession() {
  useSession.subscribe((session, before) => {
    const isAnother = session.user?.id !== before.user?.id;
    if (isAnother || session.token !== before.token) reopenOutbox(session);
    if (isAnother) forgetFigures();
  });
}

const startUp = once(async () => {
  await Promise.allSettled([loadFonts(), restoreSaved()]);
  followSession();
  await reopenOutbox(useSession.getState());
  followDevice();
  Promise.allSettled([followBrowser(), sweepPhotos(), fetchAppUpdate(), endLeftSessions()]);
});

/** Says when the fonts and everything saved on the device have been read. */
export function useStartUp() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    startUp()
      // Android can give a running app a new Activity, whose link arrives with no event.
      .then(() => freshLaunchLink(getLinkingURL()))
      .then(followLink)
      .then(() => setReady(true))
      .then(hideAsync);
  }, []);
  return ready;
}
