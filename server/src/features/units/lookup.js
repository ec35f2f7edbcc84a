import { found } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';

export const allUnits = ({ store, building }, fields) =>
  store.units.find({ buildingId: building.id }, { order: ['position'], fields });

export const findUnit = (ctx, id) => findRow(ctx, 'units', id);

/** Refuses a request that names a unit of another building anywhere in it. */
export function checkUnitIds(units, { unitIds, customAmounts, overrides, previewed, moveIns }) {
  const known = new Set(units.map((unit) => unit.id));
  const keyed = Object.keys({ ...customAmounts, ...overrides, ...previewed, ...moveIns });
  found([...(unitIds ?? []), ...keyed].every((id) => known.has(id)));
}

/** Filters for the rows of a member's own units since they moved in. An admin needs none. */
export function ownRows({ viewer, membership }, dayField) {
  if (viewer.isAdmin) return undefined;
  return membership.unitIds.map((unitId) => ({
    unitId,
    [dayField]: { gte: viewer.seesFrom(unitId) },
  }));
}
