import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildApp } from './app.js';

// Just inside the ten seconds after which a container is killed.
export const GRACE_MS = 9500;
// Longer than a proxy keeps an idle connection, so that it never reuses one that is being closed.
const KEEP_ALIVE_MS = 620_000;
const SWEEP_MS = 50;

/** Serves the API. `stop` lets the requests in hand finish, for up to ten seconds. */
export async function listen(parts) {
  const stopping = new AbortController();
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    buildApp(parts, stopping.signal),
  );
  await once(server.listen(parts.settings.port, parts.settings.host), 'listening');

  async function stop() {
    stopping.abort();
    const sweep = setInterval(() => server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
    await once(server.close(), 'close');
    clearInterval(sweep);
    clearTimeout(deadline);
  }
  return { port: server.address().port, stop };
}
