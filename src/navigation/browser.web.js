import { flushOutbox } from '../shared/outbox';
import { useSession } from '../shared/session';

export async function followBrowser() {
  addEventListener('storage', ({ key, oldValue, newValue }) => {
    if (key?.startsWith('outbox:')) flushOutbox();
    // Another tab has signed out, or in as someone else.
    if (key === 'sullam.token' && oldValue !== newValue) location.reload();
  });

  // Safari otherwise clears a monthly visitor's session and queue. Firefox asks its user first.
  const askToLast = () => navigator.storage?.persist?.().catch(() => {});
  if (useSession.getState().user) askToLast();
  useSession.subscribe(({ user }, before) => user && !before.user && askToLast());

  // Where version 1.0.0 kept its files.
  await caches.delete('sullam-app');
}
