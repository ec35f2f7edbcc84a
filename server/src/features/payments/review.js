import { pick } from 'es-toolkit';
import { changeEntry } from '../../books/entries.js';
import { changesTo, checkSeen } from '../../shared/changes.js';
import { wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findUnit } from '../units/lookup.js';
import { announce } from './announce.js';
import { issueReceipts } from './issue-receipts.js';
import { findPayment, presentPayment } from './reading.js';
import { draftsOf, recordConfirmed } from './service.js';
import { checkStillTwins, withTwins } from './twins.js';

// What a reissued payment keeps, and what it keeps only if it stays with its unit.
const KEPT = [
  'unitId',
  'amount',
  'date',
  'method',
  'payerName',
  'note',
  'proofFileId',
  'collectionId',
  'paysAhead',
  'cashAccountId',
  'expenseId',
];
const KEPT_IN_UNIT = ['chargeIds', 'householdId'];

/** The payment, about to leave `status`. The building's lock lets only one such move win. */
async function takeFrom(ctx, status, id) {
  const payment = await findPayment(ctx, id);
  if (payment.status !== status)
    refuse('payment_moved_on', {
      paymentId: payment.id,
      status: payment.status,
      reason: payment.voidReason ?? payment.rejectReason,
    });
  checkSeen(payment, ctx.body);
  return payment;
}

async function end(ctx, payment, patch, notice) {
  const ended = await changeEntry(ctx, 'payments', payment, patch);
  const { label } = await findUnit(ctx, payment.unitId);
  const reason = patch.voidReason ?? patch.rejectReason;
  announce(ctx, `payment.${patch.status}`, payment, { ...notice, label, reason });
  return presentPayment(ctx, ended);
}

async function confirmOne(ctx, id) {
  const { amount, notTwinOf, cashAccountId = null } = ctx.body;
  const pending = await takeFrom(ctx, 'pending', id);
  const changes = changesTo(pending, { amount });
  const payment = await issueReceipts(
    ctx,
    await withTwins(ctx, [{ ...pending, ...changes?.after, cashAccountId, notTwinOf }]),
    ([confirmed]) => changeEntry(ctx, 'payments', pending, changesTo(pending, confirmed).after),
  );
  announce(ctx, 'payment.confirmed', payment, {
    kind: changes ? 'payment_amended' : 'payment_confirmed',
    ...changes,
  });
  return presentPayment(ctx, payment);
}

export const confirmPayment = (ctx) => confirmOne(ctx, ctx.params.paymentId);

export async function confirmPayments(ctx) {
  const payments = [];
  for (const id of ctx.body.paymentIds) payments.push(await confirmOne(ctx, id));
  return wholeList(payments);
}

export async function rejectPayment(ctx) {
  const payment = await takeFrom(ctx, 'pending');
  return end(
    ctx,
    payment,
    { status: 'rejected', rejectReason: ctx.body.reason },
    { kind: 'payment_rejected', onlyTo: payment.recordedBy },
  );
}

export async function withdrawPayment(ctx) {
  if ((await findPayment(ctx)).recordedBy !== ctx.user.id) refuse('forbidden');
  return end(ctx, await takeFrom(ctx, 'pending'), { status: 'withdrawn' });
}

export const voidReceipt = (ctx, payment, reason, replacedBy = null) =>
  end(
    ctx,
    payment,
    { status: 'voided', voidReason: reason, replacedBy },
    { kind: 'payment_voided' },
  );

export async function voidPayment(ctx) {
  const payment = await takeFrom(ctx, 'confirmed');
  await checkStillTwins(ctx, payment);
  return voidReceipt(ctx, payment, ctx.body.reason);
}

/** Voids a payment, and gives the one that is issued in its place with these changes. */
export async function reissue(ctx, old, { reason, ...changes }) {
  const staysInUnit = (changes.unitId ?? old.unitId) === old.unitId;
  const kept = pick(old, staysInUnit ? [...KEPT, ...KEPT_IN_UNIT] : KEPT);
  const drafts = await draftsOf(ctx, [{ ...kept, ...changes }], old.proofFileId);
  await voidReceipt(ctx, old, reason, drafts[0].id);
  return presentPayment(ctx, (await recordConfirmed(ctx, drafts))[0]);
}

export const reissuePayment = async (ctx) =>
  reissue(ctx, await takeFrom(ctx, 'confirmed'), ctx.body);

export async function keepPayment(ctx) {
  const payment = await changeEntry(ctx, 'payments', await takeFrom(ctx, 'confirmed'), {
    twinId: null,
  });
  announce(ctx, 'payment.kept', payment, {});
  return presentPayment(ctx, payment);
}
