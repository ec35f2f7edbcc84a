// These imports name their extensions, so that the queue also runs under plain Node.
import { isRefusal } from '../api/failure.js';
import { readyAndHeld } from './order.js';

// A new entry is painted before it is sent, or a quick answer would hold that frame up.
const PAINT_MS = 20;

const backoff = (failures) => Math.min(60_000, 500 * 2 ** failures);

/**
 * Sends one user's writes in order, each until the server takes it or refuses it. `on.change`
 * gets the entries; `on.sent`, `on.refused` and `on.paused` tell what became of them.
 */
export function createQueue({ storage, deliver, on, retryAfter = backoff }) {
  let entries = [];
  let failures = 0;
  let state = 'idle';
  let again = false;
  let timer;

  async function reload() {
    entries = await storage.read();
    if (state !== 'stopped') on.change(entries);
    return entries;
  }

  async function settle(entry, outcome) {
    if (await storage.stillHolds(entry)) await storage.put({ ...entry, ...outcome });
    await reload();
  }

  async function attempt(entry) {
    let answer;
    try {
      answer = await deliver(entry);
    } catch (failure) {
      if (!isRefusal(failure)) throw failure;
      const { status, code, fields, details } = failure;
      await settle(entry, { refusal: { status, code, fields, details } });
      return on.refused(entry, failure);
    }
    // It stays, marked, until the screens have read figures that include it.
    await settle(entry, { sentAt: Date.now() });
    return on.sent(entry, answer);
  }

  async function drain() {
    for (;;) {
      again = false;
      const [next] = readyAndHeld(await reload()).ready;
      if (state === 'stopped' || (!next && !again)) return;
      if (next) await attempt(next);
      failures = 0;
    }
  }

  async function flush() {
    again = true;
    if (state !== 'idle') return;
    state = 'sending';
    clearTimeout(timer);
    const drained = await drain().then(
      () => true,
      () => false,
    );
    if (state === 'stopped') return;
    state = 'idle';
    if (!drained) timer = setTimeout(flush, again ? 0 : retryAfter((failures += 1)));
    on.paused(entries);
  }

  return {
    flush,
    /** Resolves once the entry is stored. A refused entry with the same id is replaced in place. */
    async add(entry) {
      const stored = await storage.read();
      const same = stored.find(({ id }) => id === entry.id);
      if (!same || same.refusal) {
        const order = same?.order ?? Math.max(Date.now(), (stored.at(-1)?.order ?? 0) + 1);
        await storage.put({ ...entry, order, refusal: undefined });
      }
      // The form closes first, or it would be drawn again just to show its own entry.
      setTimeout(() => reload().finally(() => setTimeout(flush, PAINT_MS)));
    },
    async remove(gone) {
      await Promise.all(gone.map(storage.remove));
      await reload();
    },
    stop() {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
