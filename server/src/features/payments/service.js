import { LIMITS } from '@sullam/ledger';
import { v7 as timeOrderedId } from 'uuid';
import { addEntries, addEntry, changeEntry } from '../../books/entries.js';
import { wholeList } from '../../shared/paging.js';
import { found, refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { attachFile } from '../files/service.js';
import { findUnit } from '../units/lookup.js';
import { announce } from './announce.js';
import { issueReceipts } from './issue-receipts.js';
import { findPayment, presentPayment } from './reading.js';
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
  replacedBy: null,
  cashAccountId: null,
  expenseId: null,
};

/** What a payment is for may be paid or voided by now, but it must be the unit's own. */
async function checkPurpose(ctx, { unitId, collectionId, chargeIds }) {
  if (collectionId) await findRow(ctx, 'collections', collectionId);
  if (chargeIds)
    found((await ctx.store.charges.count({ id: chargeIds, unitId })) === new Set(chargeIds).size);
}

/** A rejected payment can be sent again once. */
async function markResent(ctx, { id, resends }) {
  const rejected = await findPayment(ctx, resends);
  if (rejected.status !== 'rejected' || rejected.replacedBy)
    refuse('payment_moved_on', { status: rejected.status });
  await changeEntry(ctx, 'payments', rejected, { replacedBy: id });
}

/** Checks a request's payments, and gives them as rows. One may keep the photo that it already has. */
export async function draftsOf(ctx, given, keptFileId) {
  const entries = given.map(({ id = timeOrderedId(), ...entry }) => ({ id, ...entry }));
  for (const day of new Set(entries.map((entry) => entry.date))) await checkCashDay(ctx, day);
  for (const entry of entries) {
    if (entry.proofFileId !== keptFileId) await attachFile(ctx, entry.proofFileId, 'proofFileId');
    await checkPurpose(ctx, entry);
    if (entry.resends) await markResent(ctx, entry);
  }
  return entries.map(({ confirmed, resends, ...entry }) => ({
    ...BLANK,
    ...entry,
    recordedBy: ctx.user.id,
  }));
}

export async function recordConfirmed(ctx, drafts) {
  const payments = await issueReceipts(ctx, await withTwins(ctx, drafts), (confirmed) =>
    addEntries(ctx, 'payments', confirmed),
  );
  for (const payment of payments)
    announce(ctx, 'payment.recorded', payment, { kind: 'payment_confirmed' });
  return payments;
}

async function submitForReview(ctx, entry) {
  const { store, viewer, user } = ctx;
  const { unitId } = entry;
  if (entry.confirmed || !viewer.can('sendMoney')) refuse('forbidden');
  found(viewer.holds(unitId));
  if (!entry.proofFileId) refuse('proof_required', { field: 'proofFileId' });
  if (
    (await store.payments.count({ unitId, status: 'pending', recordedBy: user.id })) >=
    LIMITS.pendingPayments
  )
    refuse('too_many_pending');

  const [{ notTwinOf, ...draft }] = await draftsOf(ctx, [entry]);
  const payerName = draft.payerName ?? (user.displayName || null);
  const payment = await addEntry(ctx, 'payments', {
    ...draft,
    status: 'pending',
    // Whoever confirms it says where it arrived.
    cashAccountId: null,
    payerName,
    paidBy: payerName,
    householdId: viewer.householdIn(unitId),
    byTenant: Boolean(viewer.tenancyIn(unitId)),
  });
  const { label } = await findUnit(ctx, unitId);
  announce(ctx, 'payment.submitted', payment, { kind: 'payment_pending', to: 'keepBooks', label });
  return payment;
}

function asCollected({ membership: { cashAccountId } }, entry) {
  if (entry.method !== 'cash' || (entry.cashAccountId ?? cashAccountId) !== cashAccountId)
    refuse('forbidden');
  return { ...entry, cashAccountId };
}

async function record(ctx, given) {
  const entries = ctx.viewer.can('collectCash') ? given.map((one) => asCollected(ctx, one)) : given;
  const payments = [];
  if (ctx.viewer.can('takeMoney'))
    payments.push(...(await recordConfirmed(ctx, await draftsOf(ctx, entries))));
  else for (const entry of entries) payments.push(await submitForReview(ctx, entry));
  return payments.map((payment) => presentPayment(ctx, payment));
}

export const recordPayment = async (ctx) => (await record(ctx, [ctx.body]))[0];

export const recordPayments = async (ctx) => wholeList(await record(ctx, ctx.body.payments));
