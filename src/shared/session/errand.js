import { setPreference } from './preferences';

/**
 * Goes to `{ route, buildingId? }` as soon as it can: after signing in, with that building open.
 * It is saved, so that it outlives a reload while the user fetches their code.
 */
export const goWhenReady = (errand) => void setPreference('errand', errand);
