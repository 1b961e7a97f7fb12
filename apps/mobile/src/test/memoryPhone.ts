import { randomUUID } from 'node:crypto';
import { createApi } from '@/lib/api/client';
import { createAppStore } from '@/store/create';
import { openRecords } from '@/store/records';

/** What survives a restart of the app. `beforeWrite` may throw, to play a full disk or a kill. */
export function memoryDisk() {
  const disk = { entries: new Map(), files: new Map(), tokens: null, beforeWrite: () => {} };
  return disk;
}

/** The app's real store on an in-memory disk. Opening the same disk again is a restart. */
export async function openPhone({ disk = memoryDisk(), now = () => Date.now(), url = null, api = null } = {}) {
  const entries = {
    get: async (key) => disk.entries.get(key) ?? null,
    readAll: async (prefix) => [...disk.entries].filter(([key]) => key.startsWith(prefix)),
    write: async (pairs) => pairs.forEach(([key, value]) => (disk.beforeWrite(), disk.entries.set(key, value))),
    remove: async (keys) => keys.forEach((key) => (disk.beforeWrite(), disk.entries.delete(key))),
  };
  const write = async (id, name, data) => void (disk.beforeWrite(), disk.files.set(`${id}/${name}`, data));
  const files = {
    write,
    keep: write,
    readText: async (id, name) => disk.files.get(`${id}/${name}`).toString(),
    uriOf: async (id, name) => (disk.files.has(`${id}/${name}`) ? `memory:${id}/${name}` : null),
    async remove(id, name) {
      for (const path of disk.files.keys())
        if (name === undefined ? path.startsWith(`${id}/`) : path === `${id}/${name}`) disk.files.delete(path);
    },
    materialIds: async () => [...new Set([...disk.files.keys()].map((path) => path.split('/')[0]))],
  };
  const vault = { read: async () => disk.tokens, write: async (tokens) => void (disk.tokens = tokens) };
  const store = createAppStore({ entries, files, api: api?.(vault) ?? createApi(url, vault), now, newId: randomUUID });
  await store.dispatch(openRecords());
  return { ...store, disk, tables: () => store.getState().records.tables };
}
