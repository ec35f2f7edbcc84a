import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const DEV_DIR = fileURLToPath(new URL('..', import.meta.url));
export const WEB_DIR = `${DEV_DIR}dist`;
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Exports the app with its stand-ins for a browser, as the tests and the benchmark load it. */
export function buildWebApp() {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: DEV_DIR,
    env: EXPO_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
