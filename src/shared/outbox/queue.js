// These imports name their extensions, so that the queue also runs under plain Node.
import { Failure, isRefusal } from '../api/failure.js';
import { isUnsent, readyAndHeld } from './order.js';

// A new entry is painted before it is sent, or a quick answer would hold that frame up.
const PAINT_MS = 20;
const FAULTS_TO_SET_ASIDE = 3;
const PHOTO_FAULTS = ['storage_unavailable', 'upload_too_slow', 'too_many_requests'];

const backoff = (failures) => Math.min(60_000, 500 * 2 ** failures) * (0.75 + Math.random() / 4);

/** The server is up and fails on this one entry, so those behind it may well get through. */
const isOwnFault = ({ status, code, details }) =>
  status === 500 || Boolean(details?.ofPhoto && PHOTO_FAULTS.includes(code));

const alreadySent = () => new Failure({ code: 'already_sent' });

/**
 * Sends one user's writes in order, each until the server takes it or refuses it. `prepare` does
 * what must come first, and sends nothing of the entry itself. `deliver` gives `{ answer, revision }`.
 * `on.change` gets the entries; `on.sent`, `on.refused` and `on.paused` tell what became of them.
 */
export function createQueue({ storage, prepare, deliver, on, retryAfter = backoff }) {
  const beingEdited = new Set();
  const faults = new Map();
  let entries = [];
  let failures = 0;
  let state = 'idle';
  let again = false;
  let lastTurn = Promise.resolve();
  let timer;

  /** Changes to storage take turns, so that an entry is never edited just as it goes out. */
  function inTurn(change) {
    const done = lastTurn.then(change);
    lastTurn = done.catch(() => {});
    return done;
  }

  async function reload() {
    entries = await storage.read();
    if (state !== 'stopped') on.change(entries);
    return entries;
  }

  const mark = (entry, outcome) =>
    inTurn(async () => {
      const holds = await storage.stillHolds(entry);
      if (holds) await storage.put({ ...entry, untried: undefined, ...outcome });
      return holds;
    });

  function hasFailedEnough({ key }, failure) {
    if (!isOwnFault(failure)) return false;
    faults.set(key, (faults.get(key) ?? 0) + 1);
    return faults.get(key) >= FAULTS_TO_SET_ASIDE;
  }

  async function attempt(entry) {
    let delivered;
    try {
      await prepare?.(entry);
      if (state === 'stopped' || beingEdited.has(entry.id) || !(await mark(entry))) return;
      delivered = await deliver(entry);
    } catch (failure) {
      if (!isRefusal(failure) && !hasFailedEnough(entry, failure)) throw failure;
      const { status, code, fields, details } = failure;
      await mark(entry, { refusal: { status, code, fields, details } });
      await reload();
      await on.refused(entry, failure);
      return;
    }
    // It stays, marked, until the screens have read figures that include it.
    await mark(entry, { sentAt: Date.now(), revision: delivered?.revision });
    await reload();
    await on.sent(entry, delivered?.answer);
  }

  const ready = () => readyAndHeld(entries, beingEdited).ready;

  async function drain() {
    for (;;) {
      again = false;
      await reload();
      const [next] = ready();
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
    on.paused(entries, { stalled: ready().length > 0 });
  }

  async function store(entry) {
    const stored = await storage.read();
    const same = stored.find(({ id }) => id === entry.id);
    if (same && !isUnsent(same)) {
      if (JSON.stringify(same.body) !== JSON.stringify(entry.body)) throw alreadySent();
      return;
    }
    const order =
      same?.order ?? entry.order ?? Math.max(Date.now(), (stored.at(-1)?.order ?? 0) + 1);
    await storage.put({ ...entry, order, untried: true, refusal: undefined });
  }

  return {
    flush,
    /** Resolves once the entry is stored. An unsent entry with the same id is replaced in place. */
    async add(entry) {
      await inTurn(() => store(entry));
      beingEdited.delete(entry.id);
      // The form closes first, or it would be drawn again just to show its own entry.
      setTimeout(() => reload().finally(() => setTimeout(flush, PAINT_MS)));
    },
    /** Takes an entry back, unless it has gone out meanwhile. */
    async withdraw({ id }) {
      await inTurn(async () => {
        const stored = (await storage.read()).find((entry) => entry.id === id);
        if (!stored || !isUnsent(stored)) throw alreadySent();
        await storage.remove(stored);
      });
      await reload();
    },
    /** Keeps an entry from going out while its form is open. Gives the way to let it go. */
    hold(id) {
      beingEdited.add(id);
      return () => {
        beingEdited.delete(id);
        flush();
      };
    },
    async remove(gone) {
      await inTurn(() => Promise.all(gone.map(storage.remove)));
      await reload();
    },
    stop() {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
