import { LIMITS } from '@sullam/ledger';
import { v7 as timeOrderedId } from 'uuid';
import { saveLinks } from '../../books/coverage.js';
import { addEntries, addEntry } from '../../books/entries.js';
import { wholeList } from '../../shared/paging.js';
import { found, refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { attachFile } from '../files/service.js';
import { findUnit } from '../units/lookup.js';
import { announce } from './announce.js';
import { issueReceipts } from './issue-receipts.js';
import { presentPayment } from './reading.js';
import { withTwins } from './twins.js';

const BLANK = {
  payerName: null,
  note: null,
  proofFileId: null,
  collectionId: null,
  chargeIds: null,
  paysAhead: false,
  rejectReason: null,
  voidReason: null,
};

/** What a payment is for may be paid or voided by now, but it must be the unit's own. */
async function checkPurpose(ctx, { unitId, collectionId, chargeIds }) {
  if (collectionId) await findRow(ctx, 'collections', collectionId);
  if (chargeIds)
    found((await ctx.store.charges.count({ id: chargeIds, unitId })) === new Set(chargeIds).size);
}

async function draftsOf(ctx, entries) {
  for (const day of new Set(entries.map((entry) => entry.date))) await checkCashDay(ctx, day);
  for (const entry of entries) {
    await attachFile(ctx, entry.proofFileId, 'proofFileId');
    await checkPurpose(ctx, entry);
  }
  return entries.map(({ id = timeOrderedId(), confirmed, ...entry }) => ({
    id,
    ...BLANK,
    ...entry,
    buildingId: ctx.building.id,
    recordedBy: ctx.user.id,
  }));
}

async function recordConfirmed(ctx, entries) {
  const { payments, links } = await issueReceipts(
    ctx,
    await withTwins(ctx, await draftsOf(ctx, entries)),
  );
  await addEntries(ctx, 'payments', payments);
  await saveLinks(ctx, links);
  for (const payment of payments)
    announce(ctx, 'payment.recorded', payment, { kind: 'payment_confirmed' });
  return payments.map((payment) => presentPayment(ctx, payment));
}

async function submitForReview(ctx) {
  const { store, viewer, user, body } = ctx;
  if (body.confirmed || !viewer.can('sendMoney')) refuse('forbidden');
  found(viewer.holds(body.unitId));
  if (!body.proofFileId) refuse('proof_required', { field: 'proofFileId' });
  const waiting = { unitId: body.unitId, status: 'pending', recordedBy: user.id };
  if ((await store.payments.count(waiting)) >= LIMITS.pendingPayments) refuse('too_many_pending');
  const [{ notTwinOf, ...draft }] = await draftsOf(ctx, [body]);
  const payment = await addEntry(ctx, 'payments', {
    ...draft,
    status: 'pending',
    payerName: draft.payerName ?? (user.displayName || null),
  });
  ctx.building.pendingCount += 1;
  const { label } = await findUnit(ctx, body.unitId);
  announce(ctx, 'payment.submitted', payment, {
    kind: 'payment_pending',
    audience: { to: 'keepBooks' },
    label,
  });
  return presentPayment(ctx, payment);
}

export const recordPayment = async (ctx) =>
  ctx.viewer.can('takeMoney') ? (await recordConfirmed(ctx, [ctx.body]))[0] : submitForReview(ctx);

export const recordPayments = async (ctx) =>
  wholeList(await recordConfirmed(ctx, ctx.body.payments));
