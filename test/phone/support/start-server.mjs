import { seedDemo } from '../../../dev/demo/index.js';
import { startTestServer } from '../../../dev/harness/server.js';

export default async function startServer() {
  const server = await startTestServer();
  const { treasurer } = await seedDemo(server);
  globalThis.server = server;
  process.env.DEMO = JSON.stringify({
    url: server.url,
    token: treasurer.token,
    user: treasurer.person.user,
    building: await treasurer.get(''),
  });
}
