import { randomUUID } from 'node:crypto';
import { addEntry, voidEntry } from '../../books/entries.js';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { spend, unspend } from '../expenses/service.js';

export async function moveMoney(ctx) {
  const { id = randomUUID(), fee, settles, ...fields } = ctx.body;
  const { fromId, toId, amount, date } = fields;
  const from = await findRow(ctx, 'cashAccounts', fromId);
  const to = await findRow(ctx, 'cashAccounts', toId);
  const open = Math.max(0, settles === fromId ? from.balance : -to.balance);
  if (settles && amount > open) refuse('already_settled', { field: 'amount', amount: open });
  await checkCashDay(ctx, date);
  const feeId = fee ? randomUUID() : null;
  const transfer = await addEntry(ctx, 'cashTransfers', { id, ...fields, feeId });
  ctx.log('transfer.recorded', { amount });
  if (fee)
    await spend(ctx, {
      id: feeId,
      amount: fee,
      date,
      category: 'transferFee',
      cashAccountId: fromId,
    });
  return transfer;
}

export async function voidTransfer(ctx) {
  const { reason } = ctx.body;
  const transfer = await voidEntry(ctx, 'cashTransfers', ctx.params.transferId);
  const fee = transfer.feeId && (await findRow(ctx, 'expenses', transfer.feeId));
  if (fee && !fee.voidReason) await unspend(ctx, fee, reason);
  ctx.log('transfer.voided', { amount: transfer.amount, reason });
  return transfer;
}
