import { once } from 'es-toolkit';
import pino from 'pino';
import { recoverIfRestored } from './features/restores/service.js';
import { repeatJobs } from './jobs/index.js';
import { GRACE_MS, listen } from './listen.js';
import { noStoreBilling } from './parts/billing.js';
import { systemClock } from './parts/clock.js';
import { folderFiles } from './parts/files.js';
import { smtpMailer } from './parts/mailer.js';
import { gatewaySms } from './parts/sms.js';
import { readSettings } from './settings.js';
import { openStore } from './store/index.js';

const blame = (setting) => (error) => {
  throw new Error(`${setting} does not work (${error.message || error.code})`);
};

async function start() {
  const settings = readSettings(process.env);
  const logger = pino({ level: settings.logLevel });
  const store = openStore(settings.databaseUrl, logger);
  await store.migrate().catch(blame('DATABASE_URL'));

  const parts = {
    settings,
    logger,
    store,
    files: await folderFiles(settings).catch(blame('FILES_DIR')),
    billing: noStoreBilling,
    mailer: smtpMailer(settings),
    sms: gatewaySms(settings),
    clock: systemClock,
  };
  await recoverIfRestored(parts);
  const server = await listen(parts).catch(blame('HOST or PORT'));
  logger.info({ port: server.port }, 'listening');
  const stopJobs = repeatJobs(parts);

  const stop = once(async () => {
    // PostgreSQL rolls back whatever is unfinished by then, and its caller tries again.
    setTimeout(() => process.exit(0), GRACE_MS).unref();
    await Promise.all([server.stop(), stopJobs()]);
    await store.close();
    logger.info('stopped');
  });
  process.on('SIGTERM', stop).on('SIGINT', stop);
}

start().catch((error) => {
  console.error(`Sullam cannot start: ${error.message}`);
  process.exit(1);
});
