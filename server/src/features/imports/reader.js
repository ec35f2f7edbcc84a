import { fork } from 'node:child_process';
import { refuse } from '../../shared/refusals.js';
import { turnsAt } from '../../shared/turns.js';
import { Unavailable } from '../../shared/unavailable.js';

const HEAP_MB = 256;
const READ_MS = 10_000;
const IDLE_MS = 60_000;

const usersTurn = turnsAt("a user's import", { atOnce: 1, waitSeconds: 30 });
const readersTurn = turnsAt('reading an import', { atOnce: 1, waitSeconds: 30 });

// A file is read in a process of its own, so that one that eats time or memory ends only that.
let reader;
let idle;

function startReader() {
  const child = fork(`${import.meta.dirname}/reader-process.js`, {
    execArgv: [`--max-old-space-size=${HEAP_MB}`],
    env: { TZ: 'UTC' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  child.unref();
  child.channel?.unref();
  return child;
}

function ask(child, request) {
  const deadline = setTimeout(() => child.kill('SIGKILL'), READ_MS);
  return new Promise((resolve, reject) => {
    const fail = (cause) => reject(new Unavailable(`The import's process failed: ${cause}`));
    child.on('message', resolve).on('error', fail);
    // Both the deadline and a full heap end it with a signal.
    child.on('exit', (code, signal) =>
      signal ? resolve({ code: 'import_too_large' }) : fail(code),
    );
    child.send(request);
  }).finally(() => {
    clearTimeout(deadline);
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
  });
}

async function preview(path, options) {
  clearTimeout(idle);
  if (!reader?.connected || reader.killed || reader.signalCode) reader = startReader();
  const { json, code, details } = await ask(reader, { path, options });
  idle = setTimeout(() => reader.kill(), IDLE_MS).unref();
  return json ?? refuse(code, details);
}

/** The preview of the file at `path`, as JSON text. */
export const previewApart = (path, options, userId) =>
  usersTurn(() => readersTurn(() => preview(path, options)), userId);
