function dependsOn(entry, earlier) {
  if (entry.method !== 'post' && entry.path === earlier.path) return true;
  const mentions = entry.path + JSON.stringify(entry.body);
  return (earlier.creates ?? [earlier.id]).some((id) => mentions.includes(id));
}

/** The books certainly do not hold it, so it can still be edited or discarded. */
export const isUnsent = ({ untried, refusal }) => Boolean(untried || refusal);

/** Splits the entries to send into those that can go, in order, and those that must wait. */
export function readyAndHeld(entries, beingEdited = new Set()) {
  const ready = [];
  const held = [];
  for (const entry of entries.filter(({ sentAt }) => !sentAt)) {
    const waits =
      entry.refusal ||
      beingEdited.has(entry.id) ||
      held.some((earlier) => dependsOn(entry, earlier));
    (waits ? held : ready).push(entry);
  }
  return { ready, held };
}
