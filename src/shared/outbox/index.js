import { replaceEqualDeep } from '@tanstack/react-query';
import { delay, groupBy } from 'es-toolkit';
import { Failure } from '../api/failure';
import { newId } from '../api/new-id';
import { refreshBuilding, rewriteReads } from '../api/query-client';
import { unsentPhotos } from '../photos/unsent-photos';
import { useSession } from '../session';
import { durable } from '../storage/durable';
import { toast } from '../ui/toast';
import { photosOf, senderFor } from './deliver';
import { entryStorageOf } from './entry-storage';
import { kindOf, registerKind } from './kinds';
import { overlay } from './overlay';
import { agreedTo, isBackdated, lastYearEnd } from './past-years';
import { createQueue } from './queue';
import { useOutbox } from './state';

const PATIENCE_MS = 2000;

export { useOutbox };

// By entry id: what to do with the answer, for as long as this run of the app lasts.
const watchers = new Map();
let queue = null;

const dropPhotos = (entries) => Promise.all(entries.flatMap(photosOf).map(unsentPhotos.drop));

async function clearSent(entries) {
  const own = queue;
  const byBuilding = groupBy(
    entries.filter((entry) => entry.sentAt),
    (entry) => entry.building.id,
  );
  for (const [id, sent] of Object.entries(byBuilding)) {
    if (!(await refreshBuilding({ id }))) continue;
    // Reads that are not on screen were not fetched again, and must not fall back to old values.
    rewriteReads({ id }, (data, queryKey) => overlay(data, sent, queryKey));
    await own.remove(sent);
    await dropPhotos(sent);
  }
}

const on = {
  // Entries that have not changed keep their identity, so their screens are not drawn again.
  change: (entries) =>
    useOutbox.setState((state) => replaceEqualDeep(state, { ...state, entries })),
  sent(entry, answer) {
    watchers.get(entry.id)?.sent(answer);
    watchers.delete(entry.id);
  },
  refused(entry, failure) {
    // A refusal most often means that the books, or the user's place in them, have moved on.
    refreshBuilding(entry.building);
    const hasOwnCard = failure.code in kindOf(entry).clashes;
    const wasWatched = watchers.get(entry.id)?.settle(hasOwnCard ? { told: true } : { failure });
    if (wasWatched && !hasOwnCard) return;
    toast((f) => f.t('outbox.refusedToast', { reason: f.error(failure) }), {
      tone: 'red',
      opens: ['Outbox'],
    });
  },
  paused(entries, { stalled }) {
    useOutbox.setState({ stalled });
    for (const { id } of entries) watchers.get(id)?.settle({});
    clearSent(entries);
  },
};

/** Starts the signed-in user's queue, or stops it. Their entries stay stored for their return. */
export function openOutbox({ user, token }) {
  queue?.stop();
  useOutbox.setState({ entries: [] });
  queue =
    user && createQueue({ storage: entryStorageOf(durable, user.id), ...senderFor(token), on });
  flushOutbox();
}

export const flushOutbox = () => queue?.flush();

export const holdEntry = ({ id }) => queue.hold(id);

/** Sends an unsent entry again, in its place, with any `changes` to it. */
export function retryEntry(entry, changes) {
  // After a fault of the server's the key stays, in case the write did land.
  const key = entry.refusal?.status >= 500 && !changes ? entry.key : newId();
  return queue.add({ ...entry, ...changes, key });
}

/** Sends again what a building refused while it was read-only. */
export async function resumeEntries({ id }) {
  for (const entry of useOutbox.getState().entries)
    if (entry.building.id === id && entry.refusal?.code === 'building_read_only')
      await retryEntry(entry);
}

/** Replaces a batch with its parts, each of which is then sent, or refused, alone. */
export async function splitEntry(entry) {
  const { building, order } = entry;
  const parts = kindOf(entry).parts(entry);
  const release = holdEntry(entry);
  for (const [index, part] of parts.entries()) {
    const place = order + index / parts.length;
    await retryEntry({ ...part, id: part.body.id, method: 'post', building, order: place });
  }
  await queue.remove([entry]).finally(release);
}

export async function discardEntry(entry) {
  await queue.withdraw(entry);
  await dropPhotos([entry]);
  flushOutbox();
}

export async function emptyOutbox() {
  const { entries } = useOutbox.getState();
  await queue?.remove(entries);
  await dropPhotos(entries);
}

function watch(id, onSent) {
  let resolve;
  const outcome = new Promise((given) => (resolve = given));
  /** Says whether the form was still waiting for it. */
  function settle(result) {
    const waiting = resolve;
    resolve = null;
    waiting?.(result);
    return Boolean(waiting);
  }
  let takeBack;
  const sayQueued = () => (takeBack = toast((f) => f.t('outbox.queued'), { tone: 'blue' }));
  const sent = (answer) => {
    takeBack?.();
    onSent?.(answer);
    settle({ answer });
  };
  watchers.set(id, { settle, sent });
  return { outcome, settle, sayQueued };
}

/**
 * The one path of every ledger write. `write` is `{ id, kind, method, path, body, photoId,
 * morePhotoIds, about, creates }`: `about` fills in its card, and `creates` lists the ids that later
 * entries may need.
 *
 * It is stored first. Then it waits a moment for the server: a refusal in that time is thrown for
 * the form to show, a later one is kept under "Not saved". It gives the answer, if one came.
 * A `quiet` write does not say that it was saved.
 */
async function save(write, { patience = PATIENCE_MS, onSent, quiet } = {}) {
  const { building } = useSession.getState();
  const { id, name, currency, decimals } = building;
  const entry = {
    method: 'post',
    unmovedThrough: lastYearEnd(building),
    ...write,
    id: write.id ?? write.body?.id ?? newId(),
    key: newId(),
    building: { id, name, currency, decimals },
  };
  const wasKept = useOutbox.getState().entries.some((kept) => kept.id === entry.id);
  const { outcome, settle, sayQueued } = watch(entry.id, onSent);
  await queue.add(entry).catch((error) => {
    throw error instanceof Failure ? error : new Failure({ code: 'device_full' });
  });
  if (patience === 0 && !isBackdated(entry)) settle({});
  else delay(patience || PATIENCE_MS).then(() => settle({}));

  const { answer, failure, told } = await outcome;
  if (failure && !wasKept) await queue.remove([entry]);
  if (failure?.code === 'past_year_moves')
    return save(await agreedTo(entry, failure), { patience, onSent });
  if (failure) throw failure;
  if (told || quiet) return answer;
  if (!answer) sayQueued();
  else if (!onSent) toast((f) => f.t('common.saved'));
  return answer;
}

/** Declares a kind of entry (`kinds.js` lists what it may say), and gives the `save` for it. */
export function entryKind(kind, declared) {
  registerKind(kind, declared);
  return (write, options) => save({ ...write, kind }, options);
}
