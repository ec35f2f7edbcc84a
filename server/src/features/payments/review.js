import { saveLinks } from '../../books/coverage.js';
import { changeEntry } from '../../books/entries.js';
import { changesTo, checkSeen } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { findUnit } from '../units/lookup.js';
import { announce } from './announce.js';
import { issueReceipts } from './issue-receipts.js';
import { findPayment, presentPayment } from './reading.js';

/** The payment, about to leave `status`. The building's lock lets only one such move win. */
async function takeFrom(ctx, status) {
  const payment = await findPayment(ctx);
  if (payment.status !== status)
    refuse('payment_moved_on', {
      status: payment.status,
      reason: payment.voidReason ?? payment.rejectReason,
    });
  checkSeen(payment, ctx.body);
  if (status === 'pending') ctx.building.pendingCount -= 1;
  return payment;
}

async function end(ctx, payment, patch, notice) {
  const ended = await changeEntry(ctx, 'payments', payment, patch);
  const { label } = await findUnit(ctx, payment.unitId);
  announce(ctx, `payment.${patch.status}`, payment, { ...notice, label, reason: ctx.body.reason });
  return presentPayment(ctx, ended);
}

export async function confirmPayment(ctx) {
  const { body } = ctx;
  const pending = await takeFrom(ctx, 'pending');
  const correction = changesTo(pending, body);
  const { payments, links } = await issueReceipts(ctx, [{ ...pending, ...body }]);
  const payment = await changeEntry(
    ctx,
    'payments',
    pending,
    changesTo(pending, payments[0]).after,
  );
  await saveLinks(ctx, links);
  announce(ctx, 'payment.confirmed', payment, { kind: 'payment_confirmed', ...correction });
  return presentPayment(ctx, payment);
}

export async function rejectPayment(ctx) {
  const payment = await takeFrom(ctx, 'pending');
  const audience = { unitId: payment.unitId, allows: (_, userId) => userId === payment.recordedBy };
  return end(
    ctx,
    payment,
    { status: 'rejected', rejectReason: ctx.body.reason },
    { kind: 'payment_rejected', audience },
  );
}

export async function withdrawPayment(ctx) {
  const payment = await takeFrom(ctx, 'pending');
  if (payment.recordedBy !== ctx.user.id) refuse('forbidden');
  return end(ctx, payment, { status: 'withdrawn' });
}

export async function voidPayment(ctx) {
  const payment = await takeFrom(ctx, 'confirmed');
  return end(
    ctx,
    payment,
    { status: 'voided', voidReason: ctx.body.reason },
    { kind: 'payment_voided' },
  );
}

export async function keepPayment(ctx) {
  const payment = await changeEntry(ctx, 'payments', await takeFrom(ctx, 'confirmed'), {
    twinId: null,
  });
  announce(ctx, 'payment.kept', payment, {});
  return presentPayment(ctx, payment);
}
