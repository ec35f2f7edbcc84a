import { isEqual, pick, pickBy } from 'es-toolkit';
import { refuse } from './refusals.js';

/** The fields that an edit really changes, before and after, or null when it changes none. */
export function changesTo(row, patch) {
  const after = pickBy(patch, (value, key) => value !== undefined && !isEqual(value, row[key]));
  const keys = Object.keys(after);
  return keys.length > 0 ? { before: pick(row, keys), after } : null;
}

function refuseConflicts(code, row, seen, yours) {
  const clashes = Object.keys(yours).filter(
    (key) =>
      key in seen && Object.hasOwn(row, key) && !isEqual(row[key] ?? null, seen[key] ?? null),
  );
  if (clashes.length === 0) return;
  refuse(code, {
    conflicts: Object.fromEntries(
      clashes.map((key) => [key, { theirs: row[key], yours: yours[key] }]),
    ),
  });
}

/** The one way to edit: as `changesTo`, unless someone has changed one of those fields since it was `seen`. */
export function editOf(row, { seen = {}, ...patch }) {
  const changes = changesTo(row, patch);
  refuseConflicts('edit_conflict', row, seen, changes?.after ?? {});
  return changes;
}

/** A correction is of the thing that its author has `seen`, and is refused if that has changed. */
export const checkSeen = (row, { seen = {} }) => refuseConflicts('changed_since', row, seen, seen);

/** The filters that a query really sets. */
export const given = (filters) => pickBy(filters, (value) => value !== undefined);
