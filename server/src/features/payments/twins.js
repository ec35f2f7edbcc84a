import { DUPLICATE_DAYS, addDays, likelyDuplicate } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { refuse } from '../../shared/refusals.js';

export const daysAround = (first, last = first) => ({
  gte: addDays(first, -DUPLICATE_DAYS),
  lte: addDays(last, DUPLICATE_DAYS),
});

/** Marks each payment that may be the same cash as one that someone else recorded, unseen by the caller. */
export async function withTwins({ store, user }, payments) {
  const days = payments.map(({ date }) => date).sort();
  if (days.length === 0) return payments;
  const nearby = await store.payments.find(
    {
      unitId: payments.map(({ unitId }) => unitId),
      status: 'confirmed',
      date: daysAround(days[0], days.at(-1)),
    },
    { fields: ['id', 'unitId', 'amount', 'date', 'recordedBy'] },
  );
  return payments.map(({ notTwinOf = [], ...payment }) => {
    const unseen = nearby.filter(
      ({ id, recordedBy }) =>
        ![user.id, payment.recordedBy].includes(recordedBy) && !notTwinOf.includes(id),
    );
    return { ...payment, twinId: likelyDuplicate(payment, unseen)?.id ?? null };
  });
}

/** A payment that is voided as a repeat of another must still be one, or the money would be lost. */
export async function checkStillTwins({ store, body }, { id, twinId }) {
  if (!body.seen?.isTwin) return;
  if (!twinId) refuse('twins_settled', { paymentId: id });
  const { status } = await store.payments.findOne({ id: twinId });
  if (status !== 'confirmed') refuse('twins_settled', { paymentId: twinId });
}

/** The pairs that nobody has settled yet. Voiding either one settles a pair too. */
export async function unsettledTwins({ store, building, viewer }) {
  if (!viewer.can('keepBooks')) return [];
  const later = await store.payments.find(
    { buildingId: building.id, twinId: { isSet: true } },
    { order: ['seq'] },
  );
  if (later.length === 0) return [];
  const earlier = keyBy(
    await store.payments.find({ id: later.map(({ twinId }) => twinId) }),
    ({ id }) => id,
  );
  return later
    .map((payment) => [earlier[payment.twinId], payment])
    .filter((pair) => pair.every(({ status }) => status === 'confirmed'))
    .map((pair) => ({
      unitId: pair[1].unitId,
      label: pair[1].receipt.unitLabel,
      amount: pair[1].amount,
      payments: pair.map(({ id, receiptNo, date, receipt }) => ({
        id,
        receiptNo,
        date,
        confirmedBy: receipt.confirmedBy,
      })),
    }));
}
