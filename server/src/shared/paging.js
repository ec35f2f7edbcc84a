import { field } from '@sullam/ledger';
import { z } from 'zod';
import { refuse } from './refusals.js';

const count = z.coerce.number().int().min(0);
const CURSOR_PARTS = { seq: count, date: field.day, period: field.period };

export const NEWEST_FIRST = { order: ['date', 'seq'], descending: true };
export const LATEST_FIRST = { order: ['seq'], descending: true };

/** A cursor is the sort values of the last row that the caller has. */
function readCursor(after, order) {
  if (after === undefined) return undefined;
  const cursor = z.tuple(order.map((key) => CURSOR_PARTS[key])).safeParse(after.split('_'));
  return cursor.data ?? refuse('invalid_input', { fields: { after: 'invalid' } });
}

export const cursorOf = (row, { order }) => order.map((key) => row[key]).join('_');

/** One page, as `{ items, next }`, of what `find(options)` gives in the order of `sort`. */
export async function pageOf(find, sort, { limit, after }) {
  const rows = await find({ ...sort, after: readCursor(after, sort.order), limit: limit + 1 });
  const items = rows.slice(0, limit);
  const next = rows.length > limit ? cursorOf(items.at(-1), sort) : null;
  return { items, next };
}

export const wholeList = (items) => ({ items, next: null });

export const mapPage = (page, present) => ({ ...page, items: page.items.map(present) });

/** The route parts of a list that is short enough to come whole, unless a `limit` is given. */
export const shortList = (list) => ({
  query: z.object({ limit: field.paging.limit.unwrap().optional(), after: count.default(0) }),
  async run(ctx) {
    const { items } = await list(ctx);
    const { after, limit = items.length } = ctx.query;
    return {
      items: items.slice(after, after + limit),
      next: after + limit < items.length ? String(after + limit) : null,
    };
  },
});
