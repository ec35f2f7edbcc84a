import { setPreference, usePreferences } from './preferences';

// The name that it has in stored preferences.
const STORED_AS = 'errand';

/**
 * Goes to `{ route, buildingId? }` as soon as it can: after signing in, with that building open.
 * It is saved, so that it outlives a reload while the user fetches their code.
 */
export const goWhenReady = (destination) => void setPreference(STORED_AS, destination);

export const useDestination = () => usePreferences((state) => state[STORED_AS]);
