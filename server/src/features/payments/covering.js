import { lastMonthOf, openingDebtsOf, sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';

/** The months of an opening debt are one debt, which its payments cover in their order. */
async function coveringOpening({ store, building }, unitId, period) {
  const unit = await store.units.findOne({ id: unitId, buildingId: building.id });
  const parts = unit ? openingDebtsOf(unit, building.openedOn) : [];
  const place = parts.findIndex((part) => part.period === period);
  if (place < 0) return [];
  const start = sumOf(parts.slice(0, place));
  const links = await store.coverage.find(
    { unitId, chargeId: null, refundId: null },
    { order: ['seq'] },
  );
  let reached = 0;
  return Object.values(groupBy(links, ({ paymentId }) => paymentId)).flatMap((own) => {
    const from = Math.max(reached, start);
    reached += sumOf(own);
    return from < Math.min(reached, start + parts[place].amount) ? (own[0].paymentId ?? []) : [];
  });
}

/** The ids of the payments that cover a unit's debts of one month. */
export async function coveringIds(ctx, { unitId = null, covers }) {
  const { store, building } = ctx;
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
    ...(await coveringOpening(ctx, unitId, covers)),
  ];
}

/** How much of a payment has been paid back. */
export const refundedOf = async ({ store }, { id, unitId }) =>
  sumOf(await store.coverage.sums({ unitId, paymentId: id, refundId: { isSet: true } }));
