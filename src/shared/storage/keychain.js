import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// Readable while the phone is locked, since notifications are fetched in the background.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const keychain = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
