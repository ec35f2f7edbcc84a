import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { editOf } from '../../../src/shared/outbox/edits.js';

export const date = '2027-05-10';
export const reason = 'A slip';

/**
 * What writes are made with, from a `view` that a treasurer last read. A write's `target` is where its
 * subject is read, `saw` what she knew of it, and `sets` what it is to hold afterwards.
 */
export function makersFor(view, below) {
  const any = (rows) => rows[below(rows.length || 1)];
  // Keeping to the first few makes the two treasurers meet.
  const live = (list, where = () => true) =>
    any(view[list].filter((row) => !row.voidReason && where(row)).slice(0, 2));

  function edit(path, row, choices) {
    const sets = any(choices);
    const body = row && editOf(row, sets);
    return (
      body && { method: 'PATCH', path, body, target: path, saw: pick(row, Object.keys(sets)), sets }
    );
  }

  /** A step on one of a list's rows that `where` allows, naming the `seen` fields of it. */
  function move(list, step, { where, seen = [], body, sets }) {
    const row = live(list, where);
    if (!row) return null;
    const [target, saw] = [`/${list}/${row.id}`, pick(row, seen)];
    return { path: `${target}/${step}`, body: { ...body, seen: saw }, target, saw, sets };
  }

  function removeFrom(list) {
    const row = live(list);
    const path = `/${list}/${row?.id}`;
    return row && { method: 'DELETE', path, target: path, sets: { isGone: true } };
  }

  return {
    view,
    below,
    any,
    live,
    edit,
    move,
    removeFrom,
    amount: () => 10000 * (1 + below(4)),
    word: () => `Word ${below(1e6)}`,
    add: (path, fields) => ({ path, body: { id: randomUUID(), ...fields } }),
    editIn: (list, choices, row = live(list)) => edit(`/${list}/${row?.id}`, row, choices),
    voidIn: (list, seen, where) =>
      move(list, 'void', { where, seen, body: { reason }, sets: { voidReason: reason } }),
  };
}
