import { after, before, beforeEach } from 'node:test';
import { setUpBuilding } from '../../dev/harness/building.js';
import { startTestServer } from '../../dev/harness/server.js';

/** One server for a test file. Each test starts on 10 May 2027. */
export function testServer(options) {
  const server = { building: (details) => setUpBuilding(server, details) };
  before(async () => Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.moveTo('2027-05-10'));
  after(() => server.stop());
  return server;
}

export const times = (count, start) =>
  Promise.all(Array.from({ length: count }, (_, i) => start(i)));
