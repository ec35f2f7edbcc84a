import { setImmediate as breathe } from 'node:timers/promises';

/** A phone's storage: it outlives each run of the app, and answers a moment late. */
export function deviceStorage(stored = {}) {
  const items = new Map(Object.entries(stored));
  const late =
    (work) =>
    (...args) =>
      breathe().then(() => work(...args));
  return {
    getItem: late((key) => items.get(key)),
    setItem: late((key, value) => items.set(key, value)),
    removeItem: late((key) => items.delete(key)),
    readUnder: late((prefix) => [...items].filter(([key]) => key.startsWith(prefix))),
  };
}
