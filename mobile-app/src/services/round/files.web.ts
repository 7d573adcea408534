import { createStore, del, get, keys, set } from 'idb-keyval';

import type { Files } from './ports';

const store = createStore('round', 'files');

// Without this a browser that is short of room may clear the queue along with its caches.
if (isSecureContext) void navigator.storage.persist();

export const files: Files = {
  names: () => keys<string>(store),
  readText: async (name) => (await get<string>(name, store)) ?? null,
  writeText: (name, text) => set(name, text, store),
  async openPhoto(name) {
    const bytes = await get<ArrayBuffer>(name, store);
    return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
  },
  // As bytes: a stored Blob points at a file of its own, and if that is lost every upload fails like a lost signal.
  keepPhoto: async (name, photo) => set(name, await (photo as Blob).arrayBuffer(), store),
  remove: (name) => del(name, store),
};
