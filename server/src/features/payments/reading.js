import { cashAccountOf, paymentSearchFor, receiptSuffix, spanOf } from '@sullam/ledger';
import { keyBy, mapValues, pick } from 'es-toolkit';
import { given } from '../../shared/changes.js';
import { NEWEST_FIRST, mapPage, pageOf, wholeList } from '../../shared/paging.js';
import { found } from '../../shared/refusals.js';
import { allUnits } from '../units/lookup.js';
import { coveringIds, refundedOf } from './covering.js';
import { daysAround } from './twins.js';

const OUTLINE = ['id', 'buildingId', 'unitId', 'amount', 'date', 'method', 'status', 'byTenant'];
const SEARCHED = [
  ...OUTLINE,
  'householdId',
  'recordedBy',
  'receiptNo',
  'paidBy',
  'note',
  'cashAccountId',
];

const outlineOf = (payment) => ({
  ...mapValues(payment, () => null),
  ...pick(payment, OUTLINE),
  covers: payment.receipt?.covers,
  isOutline: true,
});

/** A payment cut to what the caller may see of it, or nothing. */
function seenBy({ viewer, user }, payment) {
  const sight = viewer.sightOf(payment, user.id);
  return sight && (sight === 'all' ? payment : outlineOf(payment));
}

export function presentPayment(ctx, payment) {
  const { seq, used, ...shown } = seenBy(ctx, payment);
  const { receiptNo, verifyToken: token } = shown;
  const cashAccountId = cashAccountOf(payment);
  return {
    ...shown,
    ...(!ctx.viewer.seesProof(payment, ctx.user.id) && { proofFileId: null, rejectReason: null }),
    cashAccountId: ctx.viewer.seesCashAccount(cashAccountId) ? cashAccountId : null,
    verifyUrl:
      receiptNo &&
      `${ctx.settings.publicUrl}/receipts/verify?receiptNo=${receiptNo}&token=${token}`,
  };
}

export async function findPayment(ctx, id = ctx.params.paymentId) {
  const payment = await ctx.store.payments.findOne({ id, buildingId: ctx.building.id });
  return found(payment && seenBy(ctx, payment) && payment);
}

/** The ids of these payments' replacements that went to someone whom the caller does not see. */
async function unseenReplacements(ctx, payments) {
  const id = payments.flatMap(({ replacedBy }) => replacedBy ?? []);
  if (id.length === 0) return [];
  const replacements = await ctx.store.payments.find({ id }, { fields: SEARCHED });
  return replacements.filter((one) => !seenBy(ctx, one)).map((one) => one.id);
}

/** Gives a function that presents any of these payments, with what has become of it since. */
async function presenterOf(ctx, payments) {
  const [refunded, unseen] = await Promise.all([
    ctx.viewer.can('keepBooks') && refundedOf(ctx, payments),
    unseenReplacements(ctx, payments),
  ]);
  return (payment) => ({
    ...presentPayment(ctx, payment),
    ...(refunded && { refunded: refunded[payment.id] ?? 0 }),
    ...(unseen.includes(payment.replacedBy) && { replacedBy: null }),
  });
}

export async function showPayment(ctx) {
  const payment = await findPayment(ctx);
  return (await presenterOf(ctx, [payment]))(payment);
}

/** Narrows a filter to the payments that can be the caller's business. */
function withinReach({ membership, viewer }, where) {
  if (viewer.can('readBooks')) return where;
  return viewer.can('collectCash')
    ? { cashAccountId: membership.cashAccountId, ...where }
    : { unitId: membership.unitIds, ...where };
}

/** The ids of the payments that the caller sees, and that what they see of each matches their search. */
async function matchingIds(ctx, where) {
  const { store, building, query } = ctx;
  const [payments, units] = await Promise.all([
    store.payments.find(withinReach(ctx, where), { fields: SEARCHED }),
    allUnits(ctx, ['id', 'label', 'ownerName']),
  ]);
  const unitOf = keyBy(units, ({ id }) => id);
  const matches = paymentSearchFor(query.search ?? '', building);
  return payments
    .map((payment) => seenBy(ctx, payment))
    .filter((payment) => payment && matches({ ...unitOf[payment.unitId], ...payment }))
    .map(({ id }) => id);
}

export async function listPayments(ctx) {
  const { store, building, viewer, query } = ctx;
  const [gte, lte] = query.period ? spanOf(query.period) : [];
  const where = given({
    buildingId: building.id,
    ...pick(query, ['status', 'unitId', 'method']),
    date: { gte, lte },
    receiptNo: query.receiptNo && { endsWith: receiptSuffix(query.receiptNo) ?? '?' },
    id: query.covers && (await coveringIds(ctx, query)),
  });
  if (query.search || !viewer.can('readBooks')) where.id = await matchingIds(ctx, where);
  const [page, [counted]] = await Promise.all([
    pageOf((options) => store.payments.find(where, options), NEWEST_FIRST, query),
    store.payments.sums({ status: 'confirmed', ...where }),
  ]);
  return { ...mapPage(page, await presenterOf(ctx, page.items)), total: counted.amount };
}

export async function listNearbyPayments(ctx) {
  const { store, building, query } = ctx;
  const where = withinReach(ctx, {
    buildingId: building.id,
    status: ['confirmed', 'pending'],
    date: daysAround(query.date),
  });
  return wholeList(
    await store.payments.find(where, { fields: ['id', 'unitId', 'amount', 'date'] }),
  );
}
