import { isInstalment, unitBookOf } from '@sullam/ledger';
import { groupBy, mapValues } from 'es-toolkit';
import { found } from '../shared/refusals.js';

/** Each of these units of the building with its `book`, in the building's order. */
export async function readUnitBooks({ store, building, today }, unitIds) {
  const [units, rows] = await Promise.all([
    store.units.find({ id: unitIds, buildingId: building.id }, { order: ['position'] }),
    store.currentRows(building.id, unitIds, today),
  ]);
  const chargeId = rows.charges.filter(isInstalment).map(({ id }) => id);
  const early =
    chargeId.length > 0 ? await store.coverage.find({ chargeId, earlyUntil: { isSet: true } }) : [];
  const byUnit = mapValues({ ...rows, early }, (all) => groupBy(all, ({ unitId }) => unitId));
  return units.map((unit) => ({
    unit,
    book: unitBookOf(
      unit,
      mapValues(byUnit, (groups) => groups[unit.id]),
      building.openedOn,
    ),
  }));
}

export const readUnitBook = async (ctx, unitId) => found((await readUnitBooks(ctx, [unitId]))[0]);
