import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Entries, Entry } from './types';

// The library rejects an empty list of keys.
export const entries: Entries = {
  get: (key) => AsyncStorage.getItem(key),
  async readAll(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const found = keys.length ? await AsyncStorage.multiGet(keys) : [];
    return found.map(([key, value]): Entry => [key, value ?? '']);
  },
  async write(pairs) {
    if (pairs.length) await AsyncStorage.multiSet(pairs);
  },
  async remove(keys) {
    if (keys.length) await AsyncStorage.multiRemove(keys);
  },
};
