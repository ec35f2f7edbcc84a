import { groupBy } from 'es-toolkit';
import { found } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';

const FOR_BILLING = ['id', 'label', 'areaM2', 'shares', 'archived', 'typeId'];

export const allUnits = ({ store, building }, fields = FOR_BILLING) =>
  store.units.find({ buildingId: building.id }, { order: ['position'], fields });

export const findUnit = (ctx, id) => findRow(ctx, 'units', id);

/** These rows, each with a `unitId`, in the building's order of units. */
export async function inUnitOrder(ctx, rows) {
  const byUnit = groupBy(rows, ({ unitId }) => unitId);
  return (await allUnits(ctx, ['id'])).flatMap(({ id }) => byUnit[id] ?? []);
}

/** Refuses a request that names a unit of another building anywhere in it. */
export function checkUnitIds(
  units,
  { unitIds, customAmounts, overrides, fixedFees, amounts, previewed, moveIns },
) {
  const known = new Set(units.map((unit) => unit.id));
  const keyed = Object.keys({
    ...customAmounts,
    ...overrides,
    ...fixedFees,
    ...amounts,
    ...previewed,
    ...moveIns,
  });
  found([...(unitIds ?? []), ...keyed].every((id) => known.has(id)));
}
