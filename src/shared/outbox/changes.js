// The changes that a kind's `shows` is made of. Each is `(answer, { params, isFirst }) => answer`.

/** Changes one thing's fields. It is marked `waiting`, and `saved` keeps it as the server has it. */
export const setFields =
  ({ seen, ...fields } = {}) =>
  (thing) => ({ ...thing, ...fields, waiting: true, saved: thing.saved ?? thing });

/** Marks a thing that is being voided or decided, and so takes no further action. */
export const lock = setFields({ locked: true });

/** Changes rows of a list: `changes` holds a change for each of their ids. */
export const inRows =
  (changes, { list = 'items', key = 'id' } = {}) =>
  (answer) => ({
    ...answer,
    [list]: answer[list]?.map((row) => changes[row[key]]?.(row) ?? row),
  });

export const dropRow =
  (id, { list = 'items' } = {}) =>
  (answer) => ({ ...answer, [list]: answer[list]?.filter((row) => row.id !== id) });

const asNew = (row) => ({ ...row, waiting: true, isNew: true });

/** Adds rows at the top of a list, or `last`. `where(params)` says which lists at the path. */
export const addRows =
  (rows, { list = 'items', key = 'id', last = false, where = () => true } = {}) =>
  (answer, { params, isFirst }) => {
    const saved = answer[list];
    if (!saved || !isFirst || !where(params)) return answer;
    const known = new Set(saved.map((row) => row[key]));
    const added = rows.filter((row) => !known.has(row[key])).map(asNew);
    return { ...answer, [list]: last ? [...saved, ...added] : [...added, ...saved] };
  };

/** The answer of a read that the server cannot give until it has the entry. */
export const standIn = (answer) => Object.assign((given) => given, { answer: asNew(answer) });
