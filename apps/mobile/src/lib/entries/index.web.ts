import { createStore, delMany, get, promisifyRequest, setMany } from 'idb-keyval';
import type { Entries, Entry } from './types';

// AsyncStorage on the web is localStorage, whose 5 MB do not last a semester.
const store = createStore('pilfer-entries', 'entries');

export const entries: Entries = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  readAll: (prefix) =>
    store('readonly', async (objects) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(objects.getAllKeys(range)),
        promisifyRequest<string[]>(objects.getAll(range)),
      ]);
      return keys.map((key, at): Entry => [String(key), values[at] ?? '']);
    }),
  write: (pairs) => setMany(pairs, store),
  remove: (keys) => delMany(keys, store),
};
