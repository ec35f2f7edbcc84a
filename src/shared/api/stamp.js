/** Which moment of a building's books an answer is from, as the server tells it. */
export const stampFrom = (headers) =>
  headers.revision === undefined
    ? undefined
    : { revision: Number(headers.revision), keys: headers['recent-keys']?.match(/[^,\s]+/g) ?? [] };

/** Whether a read holds a queued entry. Its key tells when the entry's own answer was lost. */
export const includes = (stamp, { key, sentAt, revision = 0 }) =>
  Boolean(stamp && (stamp.keys.includes(key) || (sentAt && stamp.revision >= revision)));
