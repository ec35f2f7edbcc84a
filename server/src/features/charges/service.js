import {
  LAST_DAY,
  LIMITS,
  lastMonthOf,
  matchesPreview,
  periodOf,
  splitAmong,
  sumOf,
} from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import { addEntries } from '../../books/entries.js';
import { given } from '../../shared/changes.js';
import { pageOf } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { checkAfterOpening } from '../buildings/opening.js';
import { withTenants } from '../households/lookup.js';
import { scheduleReminders } from '../reminders/schedule.js';
import { checkUnitIds, findUnit } from '../units/lookup.js';

/** Each unit's share under a request's plan. What was previewed is what is saved, or nothing is. */
export function sharesFor(units, plan) {
  checkUnitIds(units, plan);
  const shares = splitAmong(units, plan);
  if (plan.previewed && !matchesPreview(shares, plan.previewed)) refuse('units_changed');
  return shares;
}

/** One notice for each unit, however many months were billed together, of what is each member's to hear. */
export async function announceCharges(ctx, notice, units, charges) {
  const byUnit = groupBy(await withTenants(ctx, charges), (charge) => charge.unitId);
  for (const { id: unitId, label } of units.filter(({ id }) => byUnit[id])) {
    const detailsFor = (viewer) => {
      const heard = byUnit[unitId].filter(viewer.hearsOfCharge);
      if (heard.length === 0) return null;
      const [{ kind, name, period, dueDate }] = heard;
      return {
        unitId,
        label,
        amount: sumOf(heard),
        day: dueDate,
        charge: { kind, name, period, through: lastMonthOf(heard.at(-1)) },
      };
    };
    ctx.notify(notice, { unitId, detailsFor });
  }
}

export async function checkCharges(ctx, charges) {
  const days = charges.map(({ dueDate }) => dueDate).sort();
  if (days.at(-1) > LAST_DAY) refuse('invalid_input', { fields: { dueDate: 'day_out_of_range' } });
  if (charges.some(({ amount }) => amount > LIMITS.amount)) refuse('total_too_large');
  await checkAfterOpening(ctx, days[0], 'dueDate');
}

/**
 * The one way that charges are created. A draft is `{ unitId, amount, period, dueDate }`, and one
 * of zero is no charge.
 */
export async function raiseCharges(
  ctx,
  units,
  { kind, sourceId, name = null, ownersPay = false },
  drafts,
) {
  const charges = drafts
    .filter((draft) => draft.amount > 0)
    .map(
      ({ id = timeOrderedId(), unitId, amount, period, months = 1, dueDate, reading = null }) => ({
        id,
        months,
        reading,
        unitId,
        kind,
        sourceId,
        ownersPay,
        name,
        period,
        dueDate,
        amount,
        waived: 0,
      }),
    );
  if (charges.length === 0) return charges;
  await checkCharges(ctx, charges);
  await addEntries(ctx, 'charges', charges);
  await scheduleReminders(ctx, charges);
  await announceCharges(ctx, 'charge_raised', units, charges);
  return charges;
}

export async function addCharge(ctx) {
  const { id = timeOrderedId(), unitId, name, amount, dueDate, ownersPay } = ctx.body;
  const unit = await findUnit(ctx, unitId);
  const draft = { id, unitId, amount, dueDate, period: periodOf(dueDate) };
  await raiseCharges(ctx, [unit], { kind: 'single', sourceId: id, name, ownersPay }, [draft]);
  ctx.log('charge.added', { unitId, label: unit.label, name, amount });
  return findRow(ctx, 'charges', id);
}

async function ownChargeIds(ctx) {
  const charges = await ctx.store.charges.find({
    unitId: ctx.membership.unitIds,
    voidReason: null,
  });
  return (await withTenants(ctx, charges)).filter(ctx.viewer.seesCharge).map(({ id }) => id);
}

export async function listCharges(ctx) {
  const { store, building, viewer, query } = ctx;
  const { period, unitId } = query;
  const id = viewer.can('readBooks') ? undefined : await ownChargeIds(ctx);
  const where = { buildingId: building.id, voidReason: null, ...given({ period, unitId, id }) };
  return pageOf(
    (options) => store.charges.find(where, options),
    { order: ['period', 'seq'] },
    query,
  );
}
