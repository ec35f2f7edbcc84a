import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';
import { readCache } from './read-cache';
import { readUnder } from './read-under';

/** Storage for what cannot be fetched again. When the device is full, the cache makes way. */
export const durable = {
  readUnder,
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, value);
    } catch {
      await readCache.clear();
      await AsyncStorage.setItem(key, value);
    }
  },
};

/** Options for a zustand store that is saved, and read back by start-up. */
export const savedAs = (name) => ({
  name,
  version: 1,
  storage: createJSONStorage(() => durable),
  skipHydration: true,
});
