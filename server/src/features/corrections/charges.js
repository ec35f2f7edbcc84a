import { netOf } from '@sullam/ledger';
import { pick, sortBy, uniq } from 'es-toolkit';
import { changeEntries } from '../../books/entries.js';
import { checkSeen } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { findLiveRow, findRow, findRowToVoid } from '../../shared/rows.js';
import { announceCharges } from '../charges/service.js';
import { findUnit } from '../units/lookup.js';
import { addWaivers, voidWaivers } from './waivers.js';

export const liveCharges = ({ store, building }, where) =>
  store.charges.find({ ...where, buildingId: building.id, voidReason: null });

/** Voids these live charges, with their waivers, tells those who owed them, and gives them. */
export async function voidCharges(ctx, charges, voidReason) {
  const waivers = await ctx.store.waivers.find({
    chargeId: charges.map(({ id }) => id),
    voidReason: null,
  });
  await changeEntries(ctx, 'waivers', waivers, () => ({ voidReason }));
  const units = await ctx.store.units.find(
    { id: uniq(charges.map(({ unitId }) => unitId)) },
    { fields: ['id', 'label'] },
  );
  await announceCharges(ctx, 'charge_voided', units, sortBy(charges, ['period']));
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

export async function waiveCharge(ctx) {
  const { id, amount, reason, seen } = ctx.body;
  const charge = await findLiveRow(ctx, 'charges', ctx.params.chargeId);
  // A waiver that has been voided meanwhile cannot be this one given twice.
  checkSeen(
    pick(charge, charge.waived > seen?.waived ? ['amount', 'waived'] : ['amount']),
    ctx.body,
  );
  if (amount > netOf(charge))
    refuse('waiver_too_large', { field: 'amount', amount: netOf(charge) });
  const [waiver] = await addWaivers(ctx, [{ id, charge, amount }], { reason });
  await logFor(ctx, 'charge.waived', charge, amount);
  return findRow(ctx, 'waivers', waiver.id);
}

export async function voidWaiver(ctx) {
  const live = await findRowToVoid(ctx, 'waivers', ctx.params.waiverId);
  const [waiver] = await voidWaivers(ctx, [live], ctx.body.reason);
  await logFor(ctx, 'waiver.voided', await findRow(ctx, 'charges', waiver.chargeId), waiver.amount);
  return waiver;
}
