import { randomUUID } from 'node:crypto';
import { refuse } from '../../shared/refusals.js';
import { voidRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { moveFund, refreshAccounts } from '../totals/service.js';
import { findUnit } from '../units/lookup.js';
import { standingsOf } from '../units/standings.js';

async function settle(ctx, action, { unitId, amount }, direction) {
  const { label } = await findUnit(ctx, unitId);
  moveFund(ctx, direction * amount);
  await refreshAccounts(ctx, [unitId]);
  ctx.log(action, { unitId, label, amount, reason: ctx.body.reason });
}

export async function refundCredit(ctx) {
  const { store, building, body } = ctx;
  const [{ balance }] = await standingsOf(ctx, [await findUnit(ctx, body.unitId)]);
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
