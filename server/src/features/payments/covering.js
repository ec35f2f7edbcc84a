import { isPaidAhead, lastMonthOf, openingDebtsOf, sumOf } from '@sullam/ledger';
import { groupBy, uniq } from 'es-toolkit';

/** The months of an opening debt are one debt, which its payments cover in their order. */
async function coveringOpening({ store, building }, unit, period) {
  const parts = openingDebtsOf(unit, building.openedOn);
  const place = parts.findIndex((part) => part.period === period);
  if (place < 0) return [];
  const start = sumOf(parts.slice(0, place));
  const links = await store.coverage.find(
    { unitId: unit.id, chargeId: null, refundId: null },
    { order: ['seq'] },
  );
  let reached = 0;
  return Object.values(groupBy(links, ({ paymentId }) => paymentId)).flatMap((own) => {
    const from = Math.max(reached, start);
    reached += sumOf(own);
    return from < Math.min(reached, start + parts[place].amount) ? (own[0].paymentId ?? []) : [];
  });
}

/** A month that is paid ahead has no coverage yet, only the spare money that waits for it. */
async function coveringAhead({ store }, { id: unitId, standing }, period) {
  if (!isPaidAhead(standing.coming, period)) return [];
  const payments = await store.payments.find(
    { unitId, status: 'confirmed' },
    { fields: ['id', 'amount', 'used'] },
  );
  return payments.filter(({ amount, used }) => used < amount).map(({ id }) => id);
}

/** The ids of the payments that cover a unit's debts of one month, or will. */
export async function coveringIds(ctx, { unitId = null, covers }) {
  const { store, building } = ctx;
  const unit = await store.units.findOne({ id: unitId, buildingId: building.id });
  if (!unit) return [];
  const charges = await store.charges.find(
    { buildingId: building.id, unitId, period: { lte: covers } },
    { fields: ['id', 'period', 'months'] },
  );
  const chargeId = charges.filter((charge) => lastMonthOf(charge) >= covers).map(({ id }) => id);
  const sums = await store.coverage.sums(
    { chargeId, paymentId: { isSet: true } },
    { by: ['paymentId'] },
  );
  return [
    ...sums.filter(({ amount }) => amount > 0).map(({ paymentId }) => paymentId),
    ...(await coveringOpening(ctx, unit, covers)),
    ...(await coveringAhead(ctx, unit, covers)),
  ];
}

/** By id, how much of each of these payments has been paid back. */
export async function refundedOf({ store }, payments) {
  const unitsOf = (rows) => uniq(rows.map(({ unitId }) => unitId));
  // Few units ever have a refund, and coverage is the largest table.
  const refunds = await store.refunds.find({ unitId: unitsOf(payments) }, { fields: ['unitId'] });
  if (refunds.length === 0) return {};
  const sums = await store.coverage.sums(
    { unitId: unitsOf(refunds), refundId: { isSet: true } },
    { by: ['paymentId'] },
  );
  return Object.fromEntries(sums.map(({ paymentId, amount }) => [paymentId, amount]));
}
