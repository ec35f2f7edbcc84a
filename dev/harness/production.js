import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { apiClient, signIn } from './client.js';
import { query, scratchDatabase } from './database.js';
import { mailServer } from './mail-server.js';

const script = (name) => fileURLToPath(new URL(`../../server/src/${name}`, import.meta.url));
const KEPT_OUTPUT = 100_000;

/** What an operator would set up: a database, a mail relay and a folder, for real server processes. */
export async function productionSite() {
  const [database, smtp, filesDir] = await Promise.all([
    scratchDatabase(),
    mailServer(),
    mkdtemp(join(tmpdir(), 'sullam-')),
  ]);
  const { sent } = smtp;
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    PORT: '0',
    HOST: '127.0.0.1',
    PUBLIC_URL: 'http://127.0.0.1',
    AUTH_SECRET: randomUUID(),
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
    MAIL_FROM: 'sullam@example.com',
    FILES_DIR: filesDir,
  };
  const stops = [];

  /** Starts `npm start`'s process. With `at`, its `Date.now()` runs from that moment. */
  async function start({ at, ...settings } = {}) {
    const shift = at ? Date.parse(at) - Date.now() : 0;
    const shifted = `data:text/javascript,const { now } = Date; Date.now = () => now() + ${shift};`;
    const child = spawn(process.execPath, ['--import', shifted, script('main.js')], {
      env: { ...env, ...settings },
    });
    const ended = once(child, 'close');
    const stop = async (signal = 'SIGTERM') => (child.kill(signal), (await ended)[0]);
    stops.push(stop);

    let output = '';
    const port = await new Promise((resolve, reject) => {
      function read(chunk) {
        if (output.length > KEPT_OUTPUT) return;
        output += chunk;
        const [, listening] = /"port":(\d+)/.exec(output) ?? [];
        if (listening) resolve(listening);
      }
      child.stdout.on('data', read);
      child.stderr.on('data', read);
      ended.then(([code]) => reject(new Error(`exit ${code}: ${output}`)));
    });
    const url = `http://127.0.0.1:${port}`;
    return {
      url,
      stop,
      pid: child.pid,
      output: () => output,
      visitor: apiClient(url),
      clock: { now: () => Date.now() + shift },
      signIn: (...who) => signIn({ url, sent }, ...who),
    };
  }

  return {
    env,
    sent,
    smtp,
    start,
    sql: (...statement) => query(database.url, ...statement),
    admin: async (...args) =>
      (
        await promisify(execFile)(process.execPath, [script('admin/main.js'), ...args], { env })
      ).stdout.trim(),
    async remove() {
      await Promise.all(stops.map((stop) => stop('SIGKILL')));
      smtp.close();
      await Promise.all([database.drop(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}
