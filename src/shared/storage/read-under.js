import AsyncStorage from '@react-native-async-storage/async-storage';

export const keysUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

/** The `[key, value]` pairs whose keys start with `prefix`, in key order. */
export const readUnder = async (prefix) => AsyncStorage.multiGet((await keysUnder(prefix)).sort());
