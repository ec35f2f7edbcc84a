import { execFile } from 'node:child_process';
import { readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.js';
import { DEV_DIR, expoCommand, finishWebApp } from './web-build.js';

const ROOT = join(DEV_DIR, '..');
// Each new address costs a build from scratch, so the test's own is put in afterwards.
const BUILT_FOR = 'https://sullam.example.org';

async function pointAt(url, scripts) {
  for (const name of await readdir(scripts)) {
    const path = join(scripts, name);
    await writeFile(path, (await readFile(path, 'utf8')).replaceAll(BUILT_FOR, url));
  }
}

/** Exports the web app as `npm run export` does, and serves it from `npm start`'s process. */
export async function serveWebRelease(site) {
  const WEB_DIR = join(ROOT, `.expo/web-release-${process.pid}`);
  const env = { EXPO_PUBLIC_API_URL: BUILT_FOR };
  await promisify(execFile)(
    ...expoCommand(['export', '--platform', 'web', '--output-dir', WEB_DIR], { cwd: ROOT, env }),
  );
  const PORT = await freePort();
  await pointAt(`http://127.0.0.1:${PORT}`, join(WEB_DIR, '_expo/static/js/web'));
  finishWebApp(WEB_DIR);
  const server = await site.start({ PORT, WEB_DIR });
  return { ...server, stop: () => server.stop().then(() => rm(WEB_DIR, { recursive: true })) };
}
