import { randomUUID } from 'node:crypto';
import { householdOn, householdsOf, isTenancy, sumOf, tenantOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { addEntries, changeEntries } from '../../books/entries.js';
import { householdsByUnit } from '../households/lookup.js';

/** A waiver counts from the day that it is given, or from its charge's due date if that is later. */
export const waiverDate = ({ dueDate }, givenOn) => (givenOn > dueDate ? givenOn : dueDate);

const debtorOf = (charge, households, today) =>
  tenantOf(charge, households.filter(isTenancy)) ?? householdOn(households, 'owner', today).id;

async function keepWaived(ctx, waivers, sign) {
  const waiversOf = groupBy(waivers, ({ chargeId }) => chargeId);
  const charges = await ctx.store.charges.find({ id: Object.keys(waiversOf) });
  await changeEntries(ctx, 'charges', charges, ({ id, waived }) => ({
    waived: waived + sign * sumOf(waiversOf[id]),
  }));
}

/** Waives each `{ charge, amount }`, which must fit, and gives the waivers. */
export async function addWaivers(ctx, parts, { reason, collectionId = null }) {
  const { today } = ctx;
  const rowsOf = await householdsByUnit(ctx, { unitId: parts.map(({ charge }) => charge.unitId) });
  const drafts = parts.map(({ id = randomUUID(), charge, amount }) => ({
    id,
    householdId: debtorOf(
      charge,
      householdsOf({ id: charge.unitId }, rowsOf[charge.unitId]),
      today,
    ),
    unitId: charge.unitId,
    chargeId: charge.id,
    givenOn: today,
    date: waiverDate(charge, today),
    amount,
    reason,
    collectionId,
  }));
  await keepWaived(ctx, drafts, 1);
  return addEntries(ctx, 'waivers', drafts);
}

export async function voidWaivers(ctx, waivers, voidReason) {
  await keepWaived(ctx, waivers, -1);
  return changeEntries(ctx, 'waivers', waivers, () => ({ voidReason }));
}
