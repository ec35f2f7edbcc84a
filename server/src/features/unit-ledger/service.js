import { addMonths, firstDayOf, sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { readUnitBook, readUnitBooks } from '../../books/unit-books.js';
import { NEWEST_FIRST, cursorOf, pageOf } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { allUnits } from '../units/lookup.js';
import { openChargesOf } from '../units/reading.js';
import { ledgerOf, lineFor } from './entries.js';

const RECENT = { months: 2, entries: 12, units: 200 };

export async function wholeLedger(ctx) {
  const { unitId } = ctx.params;
  const [own, rows] = await Promise.all([
    readUnitBook(ctx, unitId),
    ctx.store.unitEntries.find({ unitId }, NEWEST_FIRST),
  ]);
  return ledgerOf(ctx, own, rows);
}

export function listEntries(ctx) {
  async function find({ after: [date, seq] = [], limit }) {
    const isOlder = (entry) =>
      !date || entry.seq === 0 || entry.date < date || (entry.date === date && entry.seq < seq);
    return (await wholeLedger(ctx)).filter(isOlder).slice(0, limit);
  }
  return pageOf(find, NEWEST_FIRST, ctx.query);
}

/** Each unit's open charges and last few entries, for an app to have at hand with no signal. */
export async function listRecentLedgers(ctx) {
  const { store, building, viewer, query, today } = ctx;
  const all = (await allUnits(ctx, ['id'])).map(({ id }) => id).filter(viewer.opens);
  const end = query.after + RECENT.units;
  const unitId = all.slice(query.after, end);
  const from = firstDayOf(addMonths(today, -RECENT.months));
  const [books, rows, firstDay] = await Promise.all([
    readUnitBooks(ctx, unitId),
    store.unitEntries.find({ unitId, date: { gte: from } }, NEWEST_FIRST),
    store.firstEntryDay(building.id),
  ]);
  const rowsOf = groupBy(rows, (row) => row.unitId);
  const whole = !(firstDay < from);

  const items = books.map(async (own) => {
    const entries = await ledgerOf(ctx, own, rowsOf[own.unit.id] ?? [], whole ? null : from);
    const shown = entries.slice(
      0,
      RECENT.entries + entries.filter(({ date }) => date > today).length,
    );
    const next =
      whole && shown.length === entries.length
        ? null
        : cursorOf(shown.at(-1) ?? { date: from, seq: 0 }, NEWEST_FIRST);
    return { unitId: own.unit.id, open: openChargesOf(ctx, own), ledger: { items: shown, next } };
  });
  return { items: await Promise.all(items), next: end < all.length ? String(end) : null };
}

export async function showStatement(ctx) {
  const { from } = ctx.query;
  const to = ctx.query.to < ctx.today ? ctx.query.to : ctx.today;
  const movedIn = ctx.viewer.seesFrom(ctx.params.unitId);
  if (to < movedIn) refuse('before_move_in', { field: 'to', day: movedIn });
  if (from > to) refuse('day_in_future', { field: 'from' });
  const entries = (await wholeLedger(ctx)).filter(
    (entry) => entry.effect !== 0 || entry.type === 'earlier',
  );
  // An opening balance counts in every period, so it is never a line of its own.
  const isBefore = (entry) => entry.type === 'opening' || entry.date < from;
  const items = entries.filter((entry) => !isBefore(entry) && entry.date <= to).reverse();
  if (items[0]?.type === 'earlier') {
    // Their own payments from before the range have no line here, so they fold in as well.
    const own = sumOf(entries.filter(isBefore), ({ effect }) => effect);
    items[0] = { ...items[0], ...lineFor(items[0].balance + own) };
  }
  const openingBalance = items[0]
    ? items[0].balance - items[0].effect
    : (entries.find(isBefore)?.balance ?? 0);
  return {
    from,
    to,
    openingBalance,
    openingMonths: entries.find(isBefore)?.openingMonths ?? [],
    closingBalance: items.at(-1)?.balance ?? openingBalance,
    items,
    notDue: to < ctx.today ? [] : entries.filter(({ date, seq }) => date > to && seq > 0).reverse(),
  };
}
