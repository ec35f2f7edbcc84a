import { useEffect, useState } from 'react';

// What the open forms hold, by name, so that it can outlive the app: see photos/interruption.js.
const readers = new Set();
let restored = {};

/** Of two screens that use one name, the later wins. */
export const stateToKeep = () =>
  Object.fromEntries([...readers].map(({ name, read }) => [name, read()]));

export const restoreState = (state) => void (restored = state);
export const forgetRestoredState = () => restoreState({});
export const restoredValue = (name) => restored[name];

/** Has what `read` gives kept under this name, until the function that this gives is called. */
export function keepAs(name, read) {
  const reader = { name, read };
  readers.add(reader);
  return () => void readers.delete(reader);
}

/** `useState` for a choice that belongs to a form with a photo, and is none of its fields. */
export function useKeptState(name, start) {
  const [value, setValue] = useState(name in restored ? restored[name] : start);
  useEffect(() => keepAs(name, () => value), [name, value]);
  return [value, setValue];
}
