import { once } from 'node:events';
import { productionSite } from '../../dev/harness/production.js';

export { until } from '../../dev/harness/until.js';

export async function siteFor(t) {
  const site = await productionSite();
  t.after(site.remove);
  return site;
}

/** Starts a server of the test's own on a free local port, and gives the port. */
export async function portOf(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return server.address().port;
}
