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
import { scheduleReminders } from '../reminders/schedule.js';
import { checkUnitIds, findUnit, ownRows } from '../units/lookup.js';

/** Each unit's share under a request's plan. What was previewed is what is saved, or nothing is. */
export function sharesFor(units, plan) {
  checkUnitIds(units, plan);
  const shares = splitAmong(units, plan);
  if (plan.previewed && !matchesPreview(shares, plan.previewed)) refuse('units_changed');
  return shares;
}

/** One notice for each unit, however many months were billed together. */
export function announceCharges(ctx, notice, units, charges) {
  const byUnit = groupBy(charges, (charge) => charge.unitId);
  for (const { id: unitId, label } of units.filter(({ id }) => byUnit[id])) {
    const [{ kind, name, period, dueDate }] = byUnit[unitId];
    const details = {
      unitId,
      label,
      amount: sumOf(byUnit[unitId]),
      day: dueDate,
      charge: { kind, name, period, through: lastMonthOf(byUnit[unitId].at(-1)) },
    };
    ctx.notify(notice, {
      unitId,
      details,
      allows: (viewer) => viewer.hearsOfCharge({ unitId, kind, period, dueDate }),
    });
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
export async function raiseCharges(ctx, units, { kind, sourceId, name = null }, drafts) {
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
  announceCharges(ctx, 'charge_raised', units, charges);
  return charges;
}

export async function addCharge(ctx) {
  const { id = timeOrderedId(), unitId, name, amount, dueDate } = ctx.body;
  const unit = await findUnit(ctx, unitId);
  const draft = { id, unitId, amount, dueDate, period: periodOf(dueDate) };
  await raiseCharges(ctx, [unit], { kind: 'single', sourceId: id, name }, [draft]);
  ctx.log('charge.added', { unitId, label: unit.label, name, amount });
  return findRow(ctx, 'charges', id);
}

export function listCharges(ctx) {
  const { store, building, query } = ctx;
  const { period, unitId } = query;
  const where = {
    buildingId: building.id,
    voidReason: null,
    ...given({ period, unitId, anyOf: ownRows(ctx, 'dueDate') }),
  };
  return pageOf(
    (options) => store.charges.find(where, options),
    { order: ['period', 'seq'] },
    query,
  );
}
