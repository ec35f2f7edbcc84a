import { randomUUID } from 'node:crypto';
import { FIRST_DAY, addDays, finalBalanceOf } from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { voidRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { moveFund, refreshAccounts } from '../totals/service.js';
import { findUnit } from '../units/lookup.js';

async function balanceOn({ store, user }, { id: unitId, account }, day) {
  const later = await store.effectSince({ unitId, from: FIRST_DAY, recordedBy: user.id }, [
    addDays(day, 1),
    0,
  ]);
  return finalBalanceOf(account) - later;
}

async function settle(ctx, action, { unitId, amount }, direction) {
  const { label } = await findUnit(ctx, unitId);
  moveFund(ctx, direction * amount);
  await refreshAccounts(ctx, [unitId]);
  ctx.log(action, { unitId, label, amount, reason: ctx.body.reason });
}

export async function refundCredit(ctx) {
  const { store, building, body } = ctx;
  const unit = await findUnit(ctx, body.unitId);
  // It must have been there on the refund's day, and must not have been used since.
  const balance = Math.min(
    await balanceOn(ctx, unit, body.date),
    await balanceOn(ctx, unit, ctx.today),
  );
  if (body.amount > balance)
    refuse('refund_too_large', { field: 'amount', amount: Math.max(0, balance) });
  await checkCashDay(ctx, body.date);
  const refund = await store.refunds.insert({ id: randomUUID(), ...body, buildingId: building.id });
  await settle(ctx, 'refund.recorded', refund, -1);
  return refund;
}

export async function voidRefund(ctx) {
  const refund = await voidRow(ctx, 'refunds', ctx.params.refundId);
  await settle(ctx, 'refund.voided', refund, 1);
  return refund;
}
