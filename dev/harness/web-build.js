import { execFileSync } from 'node:child_process';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const DEV_DIR = fileURLToPath(new URL('..', import.meta.url));
export const WEB_DIR = `${DEV_DIR}dist`;

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The arguments to `spawn` or `execFile` that run Expo on the dev project. */
export function expoCommand(args, { env, ...options }) {
  // Expo refuses a public folder that is a link, so the dev project gets a copy.
  rmSync(`${DEV_DIR}public`, { recursive: true, force: true });
  cpSync(`${DEV_DIR}../public`, `${DEV_DIR}public`, { recursive: true });
  // Only an export gets the real service worker. The dev server's keeps nothing.
  writeFileSync(`${DEV_DIR}public/offline.js`, 'skipWaiting();');
  return [
    process.execPath,
    [EXPO_CLI, ...args],
    {
      cwd: DEV_DIR,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      ...options,
    },
  ];
}

export const finishWebApp = (...args) =>
  execFileSync(process.execPath, [`${DEV_DIR}../scripts/finish-web.mjs`, ...args]);

/** Exports the app with its stand-ins for a browser, as the tests and the benchmark load it. */
export function buildWebApp() {
  execFileSync(
    ...expoCommand(['export', '--platform', 'web'], { stdio: ['ignore', 'ignore', 'inherit'] }),
  );
  finishWebApp(WEB_DIR, '--uncompressed');
}
