import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('sullam', 'photos');
const addresses = new Map();

export const unsentPhotos = {
  keep: async (id, uri) => set(id, await (await fetch(uri)).blob(), store),
  async open(id) {
    const part = await get(id, store);
    if (part && !addresses.has(id)) addresses.set(id, URL.createObjectURL(part));
    return part ? { uri: addresses.get(id), part } : null;
  },
  ids: () => keys(store),
  drop(id) {
    URL.revokeObjectURL(addresses.get(id));
    return del(id, store);
  },
};
