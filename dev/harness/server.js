import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pino from 'pino';
import { listen } from '../../server/src/listen.js';
import { folderFiles } from '../../server/src/parts/files.js';
import { openStore } from '../../server/src/store/index.js';
import { fakeBillingChecker } from '../stand-ins/billing-checker.js';
import { apiClient, signIn } from './client.js';
import { movableClock } from './clock.js';
import { query, scratchDatabase } from './database.js';

export const quietLogger = pino({ level: 'error' });

/** The real app on a free local port, with a clock to move and its messages kept in `sent`. */
export async function serveLocally({ settings, ...given }) {
  const sent = [];
  const sender = { send: async (message) => sent.push(message) };
  const parts = {
    settings: { port: 0, host: '127.0.0.1', authSecret: randomUUID(), trustProxy: 0, ...settings },
    logger: quietLogger,
    clock: movableClock(),
    files: await folderFiles(settings),
    billing: fakeBillingChecker,
    mailer: sender,
    sms: sender,
    ...given,
  };
  const { port, stop } = await listen(parts);
  const url = `http://127.0.0.1:${port}`;
  parts.settings.publicUrl ??= url;
  return {
    url,
    parts,
    sent,
    stop,
    clock: parts.clock,
    visitor: apiClient(url),
    signIn: (...who) => signIn({ url, sent }, ...who),
  };
}

/** The same, with the clock at `today`, on a folder and a database of its own, or of a `dump`. */
export async function startTestServer({ today = '2027-05-10', dump, settings, ...given } = {}) {
  const database = given.store ? null : await scratchDatabase();
  const store = given.store ?? openStore(database.url, quietLogger);
  const filesDir = await mkdtemp(join(tmpdir(), 'sullam-'));
  if (dump) await query(database.url, dump);
  await store.migrate();
  const server = await serveLocally({ ...given, store, settings: { filesDir, ...settings } });
  server.clock.moveTo(today);
  return {
    ...server,
    databaseUrl: database?.url,
    sql: (text, values) => query(database.url, text, values),
    async stop() {
      await server.stop();
      await store.close();
      await Promise.all([database?.drop(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}
