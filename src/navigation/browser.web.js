import { flushOutbox } from '../shared/outbox';

export async function followBrowser() {
  addEventListener('storage', ({ key, oldValue, newValue }) => {
    if (key?.startsWith('outbox:')) flushOutbox();
    // Another tab has signed out, or in as someone else.
    if (key === 'sullam.token' && oldValue !== newValue) location.reload();
  });

  // The worker keeps the app's own files, so that a reload works with no connection.
  await navigator.serviceWorker.register('/offline.js');
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  (await navigator.serviceWorker.ready).active.postMessage(loaded);
}
