import { hasExcess, releaseExcess, settle, standingWithTenants, withLinks } from '@sullam/ledger';
import { chunk, groupBy, isEqual } from 'es-toolkit';
import { billsByUnit } from './bills.js';
import { saveLinks } from './coverage.js';
import { readUnitBooks } from './unit-books.js';

// Books are read a few units at a time, to bound memory in the largest buildings.
const UNITS_AT_ONCE = 200;

/** Stands in the touched units for all of them, and for what they will be billed. */
export const EVERY_UNIT = Symbol('every unit');

/** The units' books, once what a waiver or a lower amount has freed is spare again. */
export async function releasedBooks(ctx, unitIds) {
  const units = await readUnitBooks(ctx, unitIds);
  const books = units.map(({ book }) => book).filter(hasExcess);
  if (books.length === 0) return units;
  const links = await ctx.store.coverage.find(
    { unitId: books.map(({ unitId }) => unitId) },
    { order: ['seq'] },
  );
  const linksOf = groupBy(links, ({ unitId }) => unitId);
  await saveLinks(
    ctx,
    books.flatMap((book) => releaseExcess(book, linksOf[book.unitId], ctx.today)),
  );
  return readUnitBooks(ctx, unitIds);
}

async function settleUnits(ctx, unitIds, newBills) {
  const settled = (await releasedBooks(ctx, unitIds)).map(({ unit, book }) => {
    const links = settle(book, ctx.today);
    const bills = newBills?.get(unit.id) ?? unit.bills;
    return {
      unit,
      links,
      bills,
      standing: standingWithTenants({ ...withLinks(book, links), bills }, ctx.today),
    };
  });
  const changed = settled.filter(
    ({ unit, bills, standing }) => !isEqual([bills, standing], [unit.bills, unit.standing]),
  );
  await saveLinks(
    ctx,
    settled.flatMap(({ links }) => links),
  );
  await ctx.store.units.updateEach(
    changed.map(({ unit, bills, standing }) => ({ id: unit.id, bills, standing })),
  );
  return changed.map(({ unit }) => unit);
}

/**
 * Puts each touched unit's spare money to its open charges, and renews its kept standing. Every
 * write ends with this; one that answers with a standing calls it sooner. Gives the units that changed.
 */
export async function settleTouched(ctx) {
  const { touched } = ctx;
  const newBills = touched.has(EVERY_UNIT) ? await billsByUnit(ctx) : null;
  const unitIds = [...(newBills ?? touched).keys()];
  touched.clear();
  const changed = [];
  for (const some of chunk(unitIds, UNITS_AT_ONCE))
    changed.push(...(await settleUnits(ctx, some, newBills)));
  return changed;
}
