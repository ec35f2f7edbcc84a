const OUTBOX_FORMAT = 1;

function parse([, text]) {
  try {
    const entry = JSON.parse(text);
    return entry.format === OUTBOX_FORMAT ? [entry] : [];
  } catch {
    return [];
  }
}

/**
 * One user's queued writes in storage. Each has a key of its own, so that two browser tabs never
 * overwrite each other's. An entry that this version cannot read is left where it is.
 */
export function entryStorageOf(storage, userId) {
  const prefix = `outbox:${userId}:`;
  return {
    read: async () =>
      (await storage.readUnder(prefix)).flatMap(parse).sort((a, b) => a.order - b.order),
    put: (entry) =>
      storage.setItem(prefix + entry.id, JSON.stringify({ ...entry, format: OUTBOX_FORMAT })),
    remove: (entry) => storage.removeItem(prefix + entry.id),
    /** False once the entry was discarded, edited or settled elsewhere while it was being sent. */
    async stillHolds(entry) {
      const [stored] = parse([entry.id, await storage.getItem(prefix + entry.id)]);
      return stored?.key === entry.key && !stored.sentAt;
    },
  };
}
