/** What a kind of entry may declare, and what holds where it says nothing. */
const USUAL = {
  /** The translation key of its card's title, or `(entry) => key`. */
  title: 'outbox.entry',
  /** `(entry, paths) => ({ [path of a read]: change })`. A `*` stands for one part of a path. */
  shows: () => ({}),
  /** `(f, entry) => texts`: what its card says besides `about` and the fields of an edit. */
  lines: () => [],
  /** `(entry) => [screen, params]`: its form, which also gets `entryId`. */
  editIn: () => null,
  /** For an entry typed in a sheet: the schema by which its amount, reason and date are edited. */
  amendBy: null,
  /** `(viewer, entry)`: whether this member could still make it. */
  allowed: (viewer) => viewer.can('keepBooks'),
  /** `(entry) => names`: the body's field or fields for its photos, if it can go without them. */
  optionalPhoto: () => null,
  /** `(entry) => writes`, for a batch that can also go one by one. */
  parts: () => null,
  /** By error code: a component that takes `{ entry }`, shows the clash and settles it. */
  clashes: {},
};

const kinds = new Map();

export const registerKind = (name, declared) => void kinds.set(name, { ...USUAL, ...declared });

export const kindOf = (entry) => kinds.get(entry.kind) ?? USUAL;
