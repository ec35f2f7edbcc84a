import { sumOf } from '@sullam/ledger';
import { groupBy, uniq } from 'es-toolkit';
import { checkOpen } from './closed.js';

/** The kept sums of the coverage rows: each one's table and field, and the row that a link adds to. */
export const KEPT_SUMS = [
  { table: 'charges', field: 'covered', idIn: (link) => link.chargeId },
  { table: 'refunds', field: 'covered', idIn: (link) => link.refundId },
  { table: 'payments', field: 'used', idIn: (link) => link.paymentId },
  {
    table: 'units',
    field: 'openingDebtCovered',
    idIn: (link) => !link.chargeId && !link.refundId && link.unitId,
  },
  { table: 'units', field: 'openingCreditUsed', idIn: (link) => !link.paymentId && link.unitId },
];

const LINKED_BY = { charges: 'chargeId', refunds: 'refundId', payments: 'paymentId' };

const keepSums = (store, links, sign) =>
  Promise.all(
    KEPT_SUMS.map(({ table, field, idIn }) => {
      const groups = Object.entries(groupBy(links.filter(idIn), idIn));
      return store[table].addToEach(
        groups.map(([id, own]) => ({ id, [field]: sign * sumOf(own) })),
      );
    }),
  );

// Only these move a balance: an instalment counts as due from the day that it is covered.
const early = (links) => links.filter(({ day, earlyUntil }) => earlyUntil && day < earlyUntil);

export async function saveLinks(ctx, links) {
  const { store, building } = ctx;
  checkOpen(ctx, [], early(links));
  await Promise.all([
    store.coverage.insertMany(links.map((link) => ({ ...link, buildingId: building.id }))),
    keepSums(store, links, 1),
  ]);
}

/** A voided entry counts nowhere, in the past too, so its links go as if they had never been. */
export async function unlink(ctx, table, entries) {
  const { store } = ctx;
  if (!LINKED_BY[table] || entries.length === 0) return;
  const where = {
    unitId: uniq(entries.map(({ unitId }) => unitId)),
    [LINKED_BY[table]]: entries.map(({ id }) => id),
  };
  const links = await store.coverage.find(where);
  checkOpen(ctx, early(links), []);
  await keepSums(store, links, -1);
  await store.coverage.remove(where);
}
