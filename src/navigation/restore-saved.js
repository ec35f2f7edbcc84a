import { once } from 'es-toolkit';
import { useConnection } from '../shared/api/connection';
import { restoreReads } from '../shared/api/query-client';
import { restoreSession } from '../shared/session';
import { usePreferences } from '../shared/session/preferences';

// One part that cannot be read must not keep the app from opening.
export const restoreSaved = once(() =>
  Promise.allSettled([
    usePreferences.persist.rehydrate(),
    useConnection.persist.rehydrate(),
    restoreSession(),
    restoreReads(),
  ]),
);
