import { isInstalment, isTenancy, unitBookOf } from '@sullam/ledger';
import { groupBy, mapValues } from 'es-toolkit';
import { found } from '../shared/refusals.js';

/** Each of these units of the building with its `book`, in the building's order. */
export async function readUnitBooks({ store, building, today }, unitIds) {
  const [units, rows, households] = await Promise.all([
    store.units.find({ id: unitIds, buildingId: building.id }, { order: ['position'] }),
    store.currentRows(building.id, unitIds, today),
    store.households.find({ unitId: unitIds }, { order: ['seq'] }),
  ]);
  const rented = new Set(households.filter(isTenancy).map(({ unitId }) => unitId));
  const chargeId = rows.charges
    .filter((one) => isInstalment(one) || (one.dueDate > today && rented.has(one.unitId)))
    .map(({ id }) => id);
  const links = chargeId.length > 0 ? await store.coverage.find({ chargeId }) : [];
  const byUnit = mapValues({ ...rows, links, households }, (all) =>
    groupBy(all, ({ unitId }) => unitId),
  );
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
