import { randomUUID } from 'node:crypto';
import { wholeList } from '../../shared/paging.js';
import { checkCashDay } from '../buildings/opening.js';
import { issueReceipts } from './issue-receipts.js';
import { presentPayment } from './reading.js';

const BLANK = {
  payerName: null,
  note: null,
  proofFileId: null,
  rejectReason: null,
  voidReason: null,
};

async function draftsOf(ctx, entries) {
  for (const day of new Set(entries.map((entry) => entry.date))) await checkCashDay(ctx, day);
  return entries.map(({ id = randomUUID(), ...entry }) => ({
    ...BLANK,
    ...entry,
    id,
    buildingId: ctx.building.id,
    recordedBy: ctx.user.id,
  }));
}

async function recordConfirmed(ctx, entries) {
  const payments = await issueReceipts(ctx, await draftsOf(ctx, entries));
  await ctx.store.payments.insertMany(payments);
  for (const { id, amount, receiptNo, receipt } of payments) {
    ctx.log('payment.recorded', { paymentId: id, label: receipt.unitLabel, amount, receiptNo });
  }
  return payments.map((payment) => presentPayment(ctx, payment));
}

export const recordPayment = async (ctx) => (await recordConfirmed(ctx, [ctx.body]))[0];

export const recordPayments = async (ctx) =>
  wholeList(await recordConfirmed(ctx, ctx.body.payments));
