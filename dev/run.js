// `npm run dev`: the API with its stand-ins and the demo, and Expo. With --memory, no database.
import { spawn } from 'node:child_process';
import pino from 'pino';
import { repeatJobs } from '../server/src/jobs/index.js';
import { listen } from '../server/src/listen.js';
import { systemClock } from '../server/src/parts/clock.js';
import { folderFiles } from '../server/src/parts/files.js';
import { openStore } from '../server/src/store/index.js';
import { seedDemo } from './demo/index.js';
import { LOGINS } from './demo/logins.js';
import { DATABASE_URL, ensureDevDatabase } from './harness/database.js';
import { serveLocally } from './harness/server.js';
import { DEV_DIR, expoCommand } from './harness/web-build.js';
import { memoryStore } from './memory-store/index.js';
import { fakeBillingChecker } from './stand-ins/billing-checker.js';
import { logSender } from './stand-ins/log-sender.js';
import { webRedirect } from './stand-ins/web-redirect.js';

const port = Number(process.env.PORT || 4000);
const appPort = process.env.APP_PORT || '8081';
const logger = pino({ level: 'warn' });

async function openDevStore() {
  if (process.argv.includes('--memory')) return memoryStore();
  await ensureDevDatabase();
  return openStore(DATABASE_URL, logger);
}

async function seedIfEmpty(store, filesDir) {
  if (await store.users.findOne({})) return;
  console.log('Making the demo buildings…');
  const server = await serveLocally({ store, settings: { filesDir } });
  await seedDemo(server);
  await server.stop();
}

async function startApi() {
  const settings = {
    port,
    // Every interface, so that a phone on the same network can reach it.
    host: process.env.HOST,
    publicUrl: process.env.PUBLIC_URL || `http://localhost:${port}`,
    authSecret: 'for development only',
    filesDir: `${DEV_DIR}.data/files`,
    webDir: await webRedirect(`${DEV_DIR}.data/web`, appPort),
    trustProxy: 0,
  };
  const store = await openDevStore();
  await store.migrate();
  await seedIfEmpty(store, settings.filesDir);
  const parts = {
    settings,
    logger,
    store,
    files: await folderFiles(settings),
    clock: systemClock,
    mailer: logSender,
    sms: logSender,
    billing: fakeBillingChecker,
  };
  await listen(parts);
  repeatJobs(parts);
}

function startApp() {
  const expo = spawn(
    ...expoCommand(['start', '--port', appPort], {
      env: { EXPO_PUBLIC_DEV_API_PORT: port },
      stdio: 'inherit',
    }),
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
}

try {
  await startApi();
  console.log(`
Sullam
  In a browser:  http://localhost:${appPort}
  On a phone:    join this Wi-Fi, open Expo Go (SDK 57), and scan the QR code below
                 Android: get it at expo.dev/go. The App Store's does not run this SDK.
  API:           http://localhost:${port}
  Test logins:   ${Object.values(LOGINS)
    .map(({ email }) => email)
    .join(', ')}
  Sign-in codes are printed here.
`);
  startApp();
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : error.message,
  );
  process.exit(1);
}
