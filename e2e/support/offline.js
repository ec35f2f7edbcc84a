import { expect } from './test.js';

/** Waits until the app has fetched ahead and kept its own files, then cuts the network. */
export async function goOffline(phone) {
  await phone.settled();
  const isKept = async () =>
    Boolean(await caches.match('/')) &&
    ['notebook', 'reports', 'draft', 'expenses', 'units'].every((name) =>
      Object.keys(localStorage).join().includes(name),
    );
  await expect.poll(() => phone.page.evaluate(isKept)).toBe(true);
  await phone.setOffline(true);
}
