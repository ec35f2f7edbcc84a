import { randomUUID } from 'node:crypto';
import { householdOn, isTenancy, netOf, tenantOf } from '@sullam/ledger';
import { addEntry, changeEntries, changeEntry, voidEntry } from '../../books/entries.js';
import { readUnitBook } from '../../books/unit-books.js';
import { refuse } from '../../shared/refusals.js';
import { findLiveRow, findRow, findRowToVoid } from '../../shared/rows.js';
import { findUnit } from '../units/lookup.js';

export const liveCharges = ({ store, building }, where) =>
  store.charges.find({ ...where, buildingId: building.id, voidReason: null });

/** Voids these live charges, with their waivers, and gives them. */
export async function voidCharges(ctx, charges, voidReason) {
  const waivers = await ctx.store.waivers.find({
    chargeId: charges.map(({ id }) => id),
    voidReason: null,
  });
  await changeEntries(ctx, 'waivers', waivers, () => ({ voidReason }));
  return changeEntries(ctx, 'charges', charges, () => ({ voidReason }));
}

async function logFor(ctx, action, { unitId, kind, name, period, months }, amount) {
  const { label } = await findUnit(ctx, unitId);
  ctx.log(action, {
    unitId,
    label,
    amount,
    charge: { kind, name, period, months },
    reason: ctx.body.reason,
  });
}

export async function voidCharge(ctx) {
  const charge = await findRowToVoid(ctx, 'charges', ctx.params.chargeId);
  await voidCharges(ctx, [charge], ctx.body.reason);
  await logFor(ctx, 'charge.voided', charge, charge.amount);
  return findRow(ctx, 'charges', charge.id);
}

/** A waiver counts from the day that it is given, or from its charge's due date if that is later. */
export const waiverDate = ({ dueDate }, givenOn) => (givenOn > dueDate ? givenOn : dueDate);

export async function waiveCharge(ctx) {
  const { today } = ctx;
  const { id = randomUUID(), amount, reason } = ctx.body;
  const charge = await findLiveRow(ctx, 'charges', ctx.params.chargeId);
  if (amount > netOf(charge))
    refuse('waiver_too_large', { field: 'amount', amount: netOf(charge) });
  await changeEntry(ctx, 'charges', charge, { waived: charge.waived + amount });
  await logFor(ctx, 'charge.waived', charge, amount);
  const { households } = (await readUnitBook(ctx, charge.unitId)).book;
  return addEntry(ctx, 'waivers', {
    id,
    householdId:
      tenantOf(charge, households.filter(isTenancy)) ?? householdOn(households, 'owner', today).id,
    unitId: charge.unitId,
    chargeId: charge.id,
    givenOn: today,
    date: waiverDate(charge, today),
    amount,
    reason,
  });
}

export async function voidWaiver(ctx) {
  const waiver = await voidEntry(ctx, 'waivers', ctx.params.waiverId);
  const charge = await findRow(ctx, 'charges', waiver.chargeId);
  await changeEntry(ctx, 'charges', charge, { waived: charge.waived - waiver.amount });
  await logFor(ctx, 'waiver.voided', charge, waiver.amount);
  return waiver;
}
