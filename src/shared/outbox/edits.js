import { isEqual, mapValues, pickBy } from 'es-toolkit';

/** An edit's body: the fields that differ from what the user `saw`, and those values as `seen`. */
export function editOf(saw, values) {
  const changes = pickBy(
    values,
    (value, name) => value !== undefined && !isEqual(value, saw[name] ?? null),
  );
  if (Object.keys(changes).length === 0) return null;
  return { ...changes, seen: mapValues(changes, (_, name) => saw[name] ?? null) };
}

/** Where a refused entry and someone else's work differ, as `{ field: { theirs, yours } }`. */
export function conflictsOf({ body, refusal }) {
  const { conflicts, current } = refusal?.details ?? {};
  if (conflicts || !current) return conflicts;
  // Release 1.0.0 queued a whole expense, and is answered with the whole of the other's.
  const { version, ...mine } = body;
  return mapValues(editOf(current, mine)?.seen ?? {}, (theirs, name) => ({
    theirs,
    yours: mine[name],
  }));
}

export const theirValues = (conflicts = {}) => mapValues(conflicts, ({ theirs }) => theirs);

/** The same write, by someone who has now seen the other's values. */
export const overruling = ({ version, ...body }, conflicts) => ({
  ...body,
  seen: { ...body.seen, ...theirValues(conflicts) },
});

/** What is left of an edit once the other's values stand, or null if nothing is. */
export function yielding({ seen = {}, ...changes }, conflicts) {
  const isFree = (_, name) => !(name in conflicts);
  const rest = pickBy(seen, isFree);
  return Object.keys(rest).length > 0 ? { ...pickBy(changes, isFree), seen: rest } : null;
}
