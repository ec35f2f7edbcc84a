import { create } from 'zustand';

export const useUpdateIsReady = create(() => false);

async function keepNewestFiles() {
  // On a slow line, what the first screen needs goes first.
  await document.fonts.ready;
  const registration = await navigator.serviceWorker.register('/offline.js');
  function watch() {
    if (registration.active && registration.waiting) useUpdateIsReady.setState(true);
    registration.installing?.addEventListener('statechange', watch);
  }
  registration.onupdatefound = watch;
  watch();
  await registration.update();
}

/** The service worker fetches a version whole. It takes over at a restart, or once every tab closes. */
export const fetchAppUpdate = () => keepNewestFiles().catch(() => {});

export async function restartApp() {
  const { waiting } = await navigator.serviceWorker.ready;
  // Another tab has let it take over already.
  if (!waiting) return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  return waiting.postMessage({ type: 'SKIP_WAITING' });
}
