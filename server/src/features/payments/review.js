import { changesTo } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { moveFund, refreshAccounts } from '../totals/service.js';
import { findUnit } from '../units/lookup.js';
import { announce } from './announce.js';
import { issueReceipts } from './issue-receipts.js';
import { findPayment, presentPayment } from './reading.js';

/** The payment, about to leave `status`. The building's lock lets only one such move win. */
async function takeFrom(ctx, status) {
  const payment = await findPayment(ctx);
  if (payment.status !== status) refuse('payment_moved_on', { status: payment.status });
  if (status === 'pending') ctx.building.pendingCount -= 1;
  return payment;
}

async function end(ctx, payment, patch, notice) {
  await ctx.store.payments.update({ id: payment.id }, patch);
  await refreshAccounts(ctx, [payment.unitId]);
  const { label } = await findUnit(ctx, payment.unitId);
  announce(ctx, `payment.${patch.status}`, payment, { ...notice, label, reason: ctx.body.reason });
  return presentPayment(ctx, { ...payment, ...patch });
}

export async function confirmPayment(ctx) {
  const { store, body } = ctx;
  const pending = await takeFrom(ctx, 'pending');
  const correction = changesTo(pending, body);

  const {
    payments: [payment],
    accounts,
  } = await issueReceipts(ctx, [{ ...pending, ...body }], { wasPending: pending.amount });
  await Promise.all([
    store.payments.update({ id: pending.id }, changesTo(pending, payment).after),
    store.saveAccounts(accounts),
  ]);
  announce(ctx, 'payment.confirmed', payment, { kind: 'payment_confirmed', ...correction });
  return presentPayment(ctx, payment);
}

export async function rejectPayment(ctx) {
  const payment = await takeFrom(ctx, 'pending');
  const to = { unitId: payment.unitId, allows: (_, userId) => userId === payment.recordedBy };
  return end(
    ctx,
    payment,
    { status: 'rejected', rejectReason: ctx.body.reason },
    { kind: 'payment_rejected', to },
  );
}

export async function withdrawPayment(ctx) {
  const payment = await takeFrom(ctx, 'pending');
  if (payment.recordedBy !== ctx.user.id) refuse('forbidden');
  return end(ctx, payment, { status: 'withdrawn' });
}

export async function voidPayment(ctx) {
  const payment = await takeFrom(ctx, 'confirmed');
  moveFund(ctx, -payment.amount);
  return end(
    ctx,
    payment,
    { status: 'voided', voidReason: ctx.body.reason },
    { kind: 'payment_voided' },
  );
}
