function dependsOn(entry, earlier) {
  if (entry.method !== 'post' && entry.path === earlier.path) return true;
  const mentions = entry.path + JSON.stringify(entry.body);
  return (earlier.creates ?? [earlier.id]).some((id) => mentions.includes(id));
}

/** Splits the unsent entries into those that can go, in order, and those behind a refused one. */
export function readyAndHeld(entries) {
  const ready = [];
  const held = [];
  for (const entry of entries.filter(({ sentAt }) => !sentAt)) {
    const waits = entry.refusal || held.some((earlier) => dependsOn(entry, earlier));
    (waits ? held : ready).push(entry);
  }
  return { ready, held };
}
