import { leftOf, oldBalanceOf, openDebts, sumOf } from '@sullam/ledger';
import { partition, pick } from 'es-toolkit';
import { readUnitBook } from '../../books/unit-books.js';
import { wholeList } from '../../shared/paging.js';

const LISTED = [
  'id',
  'label',
  'areaM2',
  'shares',
  'ownerName',
  'phone',
  'openingBalance',
  'archived',
  'typeId',
  'standing',
];
const OPEN = [
  'chargeId',
  'kind',
  'sourceId',
  'name',
  'period',
  'months',
  'dueDate',
  'amount',
  'waived',
  'left',
];

function presentUnit(viewer, unit) {
  const { id, label, areaM2, shares, ownerName, archived, typeId, standing } = unit;
  if (!viewer.opens(id)) return { id, label, balance: standing.balance, status: standing.status };
  const phone = viewer.can('manageMembers') ? unit.phone : null;
  const openingBalance = viewer.can('readBooks') ? unit.openingBalance : null;
  return {
    id,
    label,
    areaM2,
    shares,
    ownerName,
    archived,
    typeId,
    phone,
    openingBalance,
    ...standing,
  };
}

/** The building's units that match, as the caller may see them, in the building's order. */
export async function presentUnits({ store, building, viewer }, where) {
  const units = await store.units.find(
    { buildingId: building.id, ...where },
    { order: ['position'], fields: LISTED },
  );
  return units.map((unit) => presentUnit(viewer, unit));
}

export function ownUnits(ctx) {
  const { unitIds } = ctx.membership;
  return unitIds.length > 0 ? presentUnits(ctx, { id: unitIds }) : [];
}

export const visibleUnits = (ctx) =>
  ctx.viewer.can('seeOtherUnits') ? presentUnits(ctx) : ownUnits(ctx);

export const listUnits = async (ctx) => wholeList(await visibleUnits(ctx));

export function openChargesOf({ viewer }, { unit, book }) {
  // What is unpaid from before a resident moved in is, to them, one old balance.
  const [own, old] = partition(
    openDebts(book),
    ({ dueDate }) => dueDate >= viewer.seesFrom(unit.id),
  );
  const open = [...(old.length > 0 ? [oldBalanceOf(sumOf(old, leftOf))] : []), ...own];
  return open.map((debt) => pick(debt, OPEN));
}

export async function showUnit(ctx) {
  const own = await readUnitBook(ctx, ctx.params.unitId);
  return {
    ...presentUnit(ctx.viewer, own.unit),
    buildingId: ctx.building.id,
    open: openChargesOf(ctx, own),
  };
}
