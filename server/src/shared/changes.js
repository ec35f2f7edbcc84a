import { isEqual, pick, pickBy } from 'es-toolkit';

/** The fields that an edit really changes, before and after, or null when it changes none. */
export function changesTo(row, patch) {
  const after = pickBy(patch, (value, key) => value !== undefined && !isEqual(value, row[key]));
  const keys = Object.keys(after);
  return keys.length > 0 ? { before: pick(row, keys), after } : null;
}

/** The filters that a query really sets. */
export const given = (filters) => pickBy(filters, (value) => value !== undefined);
