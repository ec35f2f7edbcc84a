import { randomUUID } from 'node:crypto';
import { netOf } from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { findLiveRow, findRow, voidRow } from '../../shared/rows.js';
import { refreshAccounts } from '../totals/service.js';
import { findUnit } from '../units/lookup.js';

/** Voids the building's live charges that match, with their waivers, and gives them. */
export async function voidCharges(ctx, where, voidReason) {
  const { store, building } = ctx;
  const charges = await store.charges.find({ ...where, buildingId: building.id, voidReason: null });
  const ids = charges.map(({ id }) => id);
  await store.charges.update({ id: ids }, { voidReason });
  await store.waivers.update({ chargeId: ids, voidReason: null }, { voidReason });
  await refreshAccounts(
    ctx,
    charges.map(({ unitId }) => unitId),
  );
  return charges;
}

async function logFor(ctx, action, { unitId, kind, name, period }, amount) {
  const { label } = await findUnit(ctx, unitId);
  ctx.log(action, {
    unitId,
    label,
    amount,
    charge: { kind, name, period },
    reason: ctx.body.reason,
  });
}

export async function voidCharge(ctx) {
  const charge = await findLiveRow(ctx, 'charges', ctx.params.chargeId);
  await voidCharges(ctx, { id: charge.id }, ctx.body.reason);
  await logFor(ctx, 'charge.voided', charge, charge.amount);
  return { ...charge, voidReason: ctx.body.reason };
}

async function moveWaived(ctx, charge, amount) {
  charge.waived += amount;
  await ctx.store.charges.update({ id: charge.id }, { waived: charge.waived });
  await refreshAccounts(ctx, [charge.unitId]);
}

export async function addWaiver(ctx, charge, { id = randomUUID(), amount, reason }) {
  const { buildingId, unitId, dueDate } = charge;
  await moveWaived(ctx, charge, amount);
  return ctx.store.waivers.insert({
    id,
    buildingId,
    unitId,
    chargeId: charge.id,
    date: dueDate,
    amount,
    reason,
  });
}

export async function waiveCharge(ctx) {
  const charge = await findLiveRow(ctx, 'charges', ctx.params.chargeId);
  if (ctx.body.amount > netOf(charge))
    refuse('waiver_too_large', { field: 'amount', amount: netOf(charge) });
  await logFor(ctx, 'charge.waived', charge, ctx.body.amount);
  return addWaiver(ctx, charge, ctx.body);
}

export async function voidWaiver(ctx) {
  const waiver = await voidRow(ctx, 'waivers', ctx.params.waiverId);
  const charge = await findRow(ctx, 'charges', waiver.chargeId);
  await moveWaived(ctx, charge, -waiver.amount);
  await logFor(ctx, 'waiver.voided', charge, waiver.amount);
  return waiver;
}
