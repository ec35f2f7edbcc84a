// Lets the web app open with no connection. It keeps the app's own files only, never its data.
const CACHE = 'sullam-app';
const PAGE = /^\/($|app\/|join\/)/;
// These names hold a hash of their content, so a kept copy is never out of date.
const FILE = /^\/(_expo\/static|assets)\//;

const isOwn = (pattern, address) =>
  address.startsWith(location.origin) && pattern.test(new URL(address).pathname);

/** Keeps the page and the files that it has just loaded, and drops those of older versions. */
async function keep(addresses) {
  const cache = await caches.open(CACHE);
  const wanted = new Set(addresses.filter((address) => isOwn(FILE, address)));
  const kept = (await cache.keys()).map(({ url }) => url).filter((url) => isOwn(FILE, url));
  await cache.addAll(['/', ...[...wanted].filter((url) => !kept.includes(url))]);
  await Promise.all(kept.filter((url) => !wanted.has(url)).map((url) => cache.delete(url)));
}

addEventListener('install', () => self.skipWaiting());
addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
addEventListener('message', (event) => event.waitUntil(keep(event.data)));

addEventListener('fetch', (event) => {
  const { request } = event;
  if (isOwn(PAGE, request.url)) event.respondWith(fetch(request).catch(() => caches.match('/')));
  if (isOwn(FILE, request.url))
    event.respondWith(caches.match(request.url).then((kept) => kept ?? fetch(request)));
});
