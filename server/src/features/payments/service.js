import { LIMITS } from '@sullam/ledger';
import { v7 as timeOrderedId } from 'uuid';
import { wholeList } from '../../shared/paging.js';
import { found, refuse } from '../../shared/refusals.js';
import { checkCashDay } from '../buildings/opening.js';
import { attachFile } from '../files/service.js';
import { refreshAccounts } from '../totals/service.js';
import { findUnit } from '../units/lookup.js';
import { announce } from './announce.js';
import { issueReceipts } from './issue-receipts.js';
import { presentPayment } from './reading.js';

const BLANK = {
  payerName: null,
  note: null,
  proofFileId: null,
  rejectReason: null,
  voidReason: null,
};
const THE_ADMINS = {};

async function draftsOf(ctx, entries) {
  for (const day of new Set(entries.map((entry) => entry.date))) await checkCashDay(ctx, day);
  for (const { proofFileId } of entries) await attachFile(ctx, proofFileId, 'proofFileId');
  return entries.map(({ id = timeOrderedId(), ...entry }) => ({
    id,
    ...BLANK,
    ...entry,
    buildingId: ctx.building.id,
    recordedBy: ctx.user.id,
  }));
}

async function recordConfirmed(ctx, entries) {
  const { payments, accounts } = await issueReceipts(ctx, await draftsOf(ctx, entries));
  await ctx.store.payments.insertMany(payments);
  await ctx.store.saveAccounts(accounts);
  for (const payment of payments)
    announce(ctx, 'payment.recorded', payment, { kind: 'payment_confirmed' });
  return payments.map((payment) => presentPayment(ctx, payment));
}

async function submitForReview(ctx) {
  const { store, viewer, user, body } = ctx;
  found(viewer.holds(body.unitId));
  if (!body.proofFileId) refuse('proof_required', { field: 'proofFileId' });
  const waiting = { unitId: body.unitId, status: 'pending', recordedBy: user.id };
  if ((await store.payments.count(waiting)) >= LIMITS.pendingPayments) refuse('too_many_pending');
  const [draft] = await draftsOf(ctx, [body]);
  const payment = await store.payments.insert({
    ...draft,
    status: 'pending',
    payerName: draft.payerName ?? (user.displayName || null),
  });
  ctx.building.pendingCount += 1;
  await refreshAccounts(ctx, [body.unitId]);
  const { label } = await findUnit(ctx, body.unitId);
  announce(ctx, 'payment.submitted', payment, { kind: 'payment_pending', to: THE_ADMINS, label });
  return presentPayment(ctx, payment);
}

export const recordPayment = async (ctx) =>
  ctx.viewer.isAdmin ? (await recordConfirmed(ctx, [ctx.body]))[0] : submitForReview(ctx);

export const recordPayments = async (ctx) =>
  wholeList(await recordConfirmed(ctx, ctx.body.payments));
