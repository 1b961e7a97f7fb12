import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { Files } from './types';

const store = createStore('pilfer-files', 'files');
const addresses = new Map<string, string>();
const pathOf = (materialId: string, name: string) => `${materialId}/${name}`;

function forget(path: string) {
  URL.revokeObjectURL(addresses.get(path) ?? '');
  addresses.delete(path);
}

function put(path: string, content: string | Blob) {
  forget(path);
  return set(path, content, store);
}

export const files: Files = {
  write: (materialId, name, data) =>
    put(pathOf(materialId, name), typeof data === 'string' ? data : new Blob([new Uint8Array(data)])),
  keep: async (materialId, name, sourceUri) => put(pathOf(materialId, name), await (await fetch(sourceUri)).blob()),
  async readText(materialId, name) {
    const content = await get<string | Blob>(pathOf(materialId, name), store);
    if (content === undefined) throw new Error('The file is missing.');
    return typeof content === 'string' ? content : content.text();
  },
  async uriOf(materialId, name) {
    const path = pathOf(materialId, name);
    if (!addresses.has(path)) {
      const content = await get<string | Blob>(path, store);
      if (content !== undefined)
        addresses.set(path, URL.createObjectURL(typeof content === 'string' ? new Blob([content]) : content));
    }
    return addresses.get(path) ?? null;
  },
  async remove(materialId, name) {
    if (name !== undefined) {
      forget(pathOf(materialId, name));
      return del(pathOf(materialId, name), store);
    }
    const paths = (await keys<string>(store)).filter((path) => path.startsWith(pathOf(materialId, '')));
    paths.forEach(forget);
    return delMany(paths, store);
  },
  materialIds: async () => [...new Set((await keys<string>(store)).map((path) => path.slice(0, path.indexOf('/'))))],
};
