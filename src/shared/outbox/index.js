import { replaceEqualDeep } from '@tanstack/react-query';
import { delay, uniq } from 'es-toolkit';
import { create } from 'zustand';
import { Failure } from '../api/failure';
import { newId } from '../api/new-id';
import { refreshBuilding } from '../api/query-client';
import { unsentPhotos } from '../photos/unsent-photos';
import { useSession } from '../session';
import { durable } from '../storage/durable';
import { toast } from '../ui/toast';
import { delivererFor } from './deliver';
import { readyAndHeld } from './order';
import { createQueue } from './queue';
import { entryStorageOf } from './entry-storage';

const PATIENCE_MS = 2000;

export const useOutbox = create(() => ({ entries: [], stalled: false }));

// By entry id: what to do with the answer, for as long as this run of the app lasts.
const watchers = new Map();
let queue = null;

async function removeWithPhotos(from, entries) {
  await from.remove(entries);
  await Promise.all(
    entries.filter(({ photoId }) => photoId).map(({ photoId }) => unsentPhotos.drop(photoId)),
  );
}

async function clearSent(entries) {
  const own = queue;
  const sent = entries.filter((entry) => entry.sentAt);
  for (const id of uniq(sent.map((entry) => entry.building.id))) {
    if (await refreshBuilding({ id }))
      await removeWithPhotos(
        own,
        sent.filter((entry) => entry.building.id === id),
      );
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
    if (watchers.get(entry.id)?.settle({ failure })) return;
    toast((f) => f.t('outbox.refusedToast', { reason: f.error(failure) }), {
      tone: 'red',
      opens: ['Outbox'],
    });
  },
  paused(entries) {
    useOutbox.setState({ stalled: readyAndHeld(entries).ready.length > 0 });
    for (const { id } of entries) watchers.get(id)?.settle({});
    clearSent(entries);
  },
};

/** Starts the signed-in user's queue, or stops it. Their entries stay stored for their return. */
export function openOutbox({ user, token }) {
  queue?.stop();
  useOutbox.setState({ entries: [] });
  queue =
    token &&
    createQueue({ storage: entryStorageOf(durable, user.id), deliver: delivererFor(token), on });
  flushOutbox();
}

export const flushOutbox = () => queue?.flush();

export const retryEntry = (entry) => queue.add({ ...entry, key: newId() });

/** Replaces a refused batch with its `parts`, each of which is then sent, or refused, alone. */
export async function splitEntry(entry) {
  for (const part of entry.parts)
    await retryEntry({ ...part, id: part.body.id, method: 'post', building: entry.building });
  await discardEntry(entry);
}

export async function discardEntry(entry) {
  await removeWithPhotos(queue, [entry]);
  flushOutbox();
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
  const sent = (answer) => {
    onSent?.(answer);
    settle({ answer });
  };
  watchers.set(id, { settle, sent });
  return { outcome, settle };
}

/**
 * The one path of every ledger write. `write` is `{ id, kind, method, path, body, photoId, about,
 * edit }`: `about` fills in its line in the outbox, and `edit` is the route that can correct it.
 *
 * It is stored first. Then it waits a moment for the server: a refusal in that time is thrown for
 * the form to show, a later one is kept under "Not saved". It gives the answer, if one came.
 */
export async function save(write, { patience = PATIENCE_MS, onSent } = {}) {
  const { id, name, currency, decimals } = useSession.getState().building;
  const entry = {
    method: 'post',
    ...write,
    id: write.id ?? write.body?.id ?? newId(),
    key: newId(),
    building: { id, name, currency, decimals },
  };
  const wasKept = useOutbox.getState().entries.some((kept) => kept.id === entry.id);
  const { outcome, settle } = watch(entry.id, onSent);
  await queue.add(entry).catch(() => Promise.reject(new Failure({ code: 'device_full' })));
  if (patience === 0) settle({});
  else delay(patience).then(() => settle({}));

  const { answer, failure } = await outcome;
  if (failure && !wasKept) await queue.remove([entry]);
  if (failure) throw failure;
  if (!answer) toast((f) => f.t('outbox.queued'), { tone: 'blue' });
  else if (!onSent) toast((f) => f.t('common.saved'));
  return answer;
}
