import { LATEST_FIRST, pageOf } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';

// Under the minute after which most proxies drop a quiet request.
const LONGEST_WAIT = 55;
const fields = ['id', 'seq', 'kind', 'buildingId', 'details', 'createdAt', 'read'];

async function newest({ store, user, query }) {
  const where = { userId: user.id };
  const [page, [unread]] = await Promise.all([
    pageOf(
      (options) => store.notifications.find(where, { ...options, fields }),
      LATEST_FIRST,
      query,
    ),
    store.notifications.sums({ ...where, read: false }, { of: [] }),
  ]);
  return { ...page, cursor: String(page.items[0]?.seq ?? 0), unread: unread.count };
}

async function newSince({ store, user, query }) {
  const where = { userId: user.id, seq: { gt: query.since } };
  const page = await pageOf(
    (options) => store.notifications.find(where, { ...options, fields }),
    { order: ['seq'] },
    query,
  );
  return { ...page, cursor: String(page.items.at(-1)?.seq ?? query.since) };
}

export function readInbox(ctx) {
  const { store, user, tokenHash, query, waitFor, hungUp } = ctx;
  const { since, watch, wait } = query;
  return waitFor(
    { userId: user.id, buildingId: watch, seconds: Math.min(wait, LONGEST_WAIT), hungUp },
    async () => {
      // Checked on every look: the session or the membership may end while the request is held.
      const [watched, list] = await Promise.all([
        store.watchedBy(tokenHash, watch ?? null),
        since === undefined ? newest(ctx) : newSince(ctx),
      ]);
      const revision = (watched ?? refuse('signed_out')).revision ?? 0;
      const hasMoved = watch && revision !== query.revision;
      return {
        isNews: hasMoved || list.items.length > 0,
        answer: watch ? { ...list, revision } : list,
      };
    },
  );
}

export async function markRead({ store, user, body }) {
  await store.notifications.update(
    { userId: user.id, read: false, seq: { lte: body.through } },
    { read: true },
  );
  return {};
}

export async function registerDevice({ store, user, tokenHash, body }) {
  await store.devices.remove({ anyOf: [{ token: body.token }, { tokenHash }] });
  await store.devices.insert({ ...body, userId: user.id, tokenHash });
  return {};
}
