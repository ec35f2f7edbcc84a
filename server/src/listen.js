import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildApp } from './app.js';

const GRACE_MS = 10_000;
const SWEEP_MS = 50;

/** Serves the API. `stop` lets the requests in hand finish, for up to ten seconds. */
export async function listen(parts) {
  const stopping = new AbortController();
  const server = createServer(buildApp(parts, stopping.signal));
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
