import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('sullam', 'photos');
const addresses = new Map();

export const unsentPhotos = {
  async keep(id, uri) {
    const photo = await (await fetch(uri)).blob();
    // A private tab in Safari stores bytes, but no Blob.
    await set(id, { type: photo.type, content: await photo.arrayBuffer() }, store);
  },
  async open(id) {
    const kept = await get(id, store);
    // Version 1.0.0 stored the Blob itself.
    const part = kept && new Blob([kept.content ?? kept], { type: kept.type });
    if (part && !addresses.has(id)) addresses.set(id, URL.createObjectURL(part));
    return part ? { uri: addresses.get(id), part } : null;
  },
  ids: () => keys(store),
  drop(id) {
    URL.revokeObjectURL(addresses.get(id));
    return del(id, store);
  },
};
