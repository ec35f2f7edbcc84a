import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { focusManager } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { loadAsync } from 'expo-font';
import { addNetworkStateListener } from 'expo-network';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { http } from '../shared/api/client';
import { setOnline, useConnection } from '../shared/api/connection';
import { forgetAllReads, refreshAll, restoreReads } from '../shared/api/query-client';
import { flushOutbox, openOutbox } from '../shared/outbox';
import { restoreSession, useSession } from '../shared/session';
import { usePreferences } from '../shared/session/preferences';
import { FONT_FILES } from '../shared/theme/font-files';

preventAutoHideAsync();

function catchUp() {
  flushOutbox();
  refreshAll();
}

function followDevice() {
  addNetworkStateListener(({ isConnected }) => (isConnected ? catchUp() : setOnline(false)));
  useConnection.subscribe(({ online }, before) => online && !before.online && catchUp());
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') flushOutbox();
  });
}

function followSession() {
  openOutbox(useSession.getState());
  useSession.subscribe((session, before) => {
    if (session.token === before.token) return;
    openOutbox(session);
    forgetAllReads();
  });
}

const startUp = once(async (apiUrl) => {
  http.defaults.baseURL = apiUrl;
  // One part that cannot be read must not keep the app from opening.
  await Promise.allSettled([
    loadAsync({ ...FONT_FILES, ...MaterialCommunityIcons.font }),
    usePreferences.persist.rehydrate(),
    restoreSession(),
    restoreReads(),
  ]);
  followSession();
  followDevice();
});

/** Says when the fonts and everything saved on the device have been read. */
export function useStartUp(apiUrl) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    startUp(apiUrl)
      .then(() => setReady(true))
      .then(hideAsync);
  }, [apiUrl]);
  return ready;
}
