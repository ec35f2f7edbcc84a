import { matchesPreview, splitAmong } from '@sullam/ledger';
import { v7 as timeOrderedId } from 'uuid';
import { given } from '../../shared/changes.js';
import { pageOf } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { checkAfterOpening } from '../buildings/opening.js';
import { addToAccounts } from '../totals/service.js';
import { checkUnitIds, ownRows } from '../units/lookup.js';

/** Each unit's share under a request's plan. What was previewed is what is saved, or nothing is. */
export function sharesFor(units, plan) {
  checkUnitIds(units, plan);
  const shares = splitAmong(units, plan);
  if (plan.previewed && !matchesPreview(shares, plan.previewed)) refuse('units_changed');
  return shares;
}

/**
 * The one way that charges are created. A draft is `{ unitId, amount, period, dueDate }`, and one
 * of zero is no charge. `units` must have been read since their accounts last changed.
 */
export async function raiseCharges(ctx, units, { kind, sourceId, name = null }, drafts) {
  const charges = drafts
    .filter((draft) => draft.amount > 0)
    .map(({ unitId, amount, period, dueDate }) => ({
      id: timeOrderedId(),
      buildingId: ctx.building.id,
      unitId,
      kind,
      sourceId,
      name,
      period,
      dueDate,
      amount,
      waived: 0,
    }));
  if (charges.length === 0) return charges;

  const firstDue = charges.reduce(
    (day, { dueDate }) => (dueDate < day ? dueDate : day),
    charges[0].dueDate,
  );
  await checkAfterOpening(ctx, firstDue, 'dueDate');
  await ctx.store.charges.insertMany(charges);
  await addToAccounts(ctx, units, charges);
  return charges;
}

export function listCharges(ctx) {
  const { store, building, query } = ctx;
  const { period, kind, sourceId } = query;
  const where = {
    buildingId: building.id,
    voidReason: null,
    ...given({ period, kind, sourceId, anyOf: ownRows(ctx, 'dueDate') }),
  };
  return pageOf(
    (options) => store.charges.find(where, options),
    { order: ['period', 'seq'] },
    query,
  );
}
