import {
  captionWithPending,
  isListed,
  leftOf,
  oldBalanceOf,
  openDebts,
  shownStatusOf,
  standingFor,
  sumOf,
} from '@sullam/ledger';
import { keyBy, omit, partition, pick } from 'es-toolkit';
import { readUnitBook, readUnitBooks } from '../../books/unit-books.js';
import { wholeList } from '../../shared/paging.js';
import { allUnits } from './lookup.js';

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
  'remindedOn',
  'reminderOpenedOn',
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
  'tenantId',
  'ownersPay',
];

/** For those who keep the books: the whole standing, and the tenants' own. */
function booksOf(viewer, { standing, openingBalance, remindedOn, reminderOpenedOn }) {
  const tenants = standing.tenants?.map((one) =>
    viewer.can('manageMembers') ? one : { ...one, phone: null },
  );
  return { openingBalance, remindedOn, reminderOpenedOn, ...standing, tenants };
}

const OWED = ['balance', 'status', 'toPay', 'usual', 'caption', 'spare', 'coming'];

/** For a collector: whose door it is, and what to ask for. */
const doorOf = ({ id, label, ownerName, archived, standing }) => ({
  id,
  label,
  ownerName,
  archived,
  ...pick(standing, ['ownerId', ...OWED]),
  tenants: standing.tenants?.map((one) => pick(one, ['householdId', 'name', 'state', ...OWED])),
});

/** A charge from before the reader's time is not theirs to know by name. */
const captionFrom = (day, caption) =>
  caption?.charge?.dueDate < day ? omit(caption, ['charge']) : caption;

function presentUnit(viewer, unit) {
  const { id, label, areaM2, shares, ownerName, archived, typeId, standing } = unit;
  const { balance, status } = standing;
  if (viewer.can('collectCash')) return doorOf(unit);
  if (!viewer.opens(id)) return { id, label, balance, status, ...(archived && { archived }) };
  const phone = viewer.can('manageMembers') ? unit.phone : null;
  const own = viewer.can('readBooks')
    ? booksOf(viewer, unit)
    : standingFor(standing, viewer.householdIn(id));
  const caption = captionFrom(viewer.seesFrom(id), captionWithPending(own));
  const figures = { balance, ownBalance: own.balance, caption };
  return {
    id,
    label,
    areaM2,
    shares,
    ownerName,
    archived,
    typeId,
    phone,
    openingBalance: null,
    ...own,
    ...figures,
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

/** A neighbour's row has no caption, so those that say why a unit is not really paid come apart. */
async function neighbourCaptions(ctx) {
  const { viewer } = ctx;
  if (!viewer.can('seeOtherUnits') || viewer.can('readBooks')) return undefined;
  const units = await allUnits(ctx, ['id', 'archived', 'standing']);
  return Object.fromEntries(
    units
      .filter(({ archived, standing }) => !archived && shownStatusOf(standing) !== standing.status)
      .map(({ id, standing }) => [id, pick(standing.caption, ['kind'])]),
  );
}

// More would not fit in what a phone keeps for when there is no signal.
const DOORS_IN_DETAIL = 200;

/** A collector opens no unit, so each door carries what is open, for him to say what a payment is for. */
async function withOpenCharges(ctx, doors) {
  if (doors.length > DOORS_IN_DETAIL) return doors;
  const books = await readUnitBooks(
    ctx,
    doors.map(({ id }) => id),
  );
  const bookOf = keyBy(books, ({ unit }) => unit.id);
  return doors.map((door) => ({
    ...door,
    open: openChargesOf(ctx, bookOf[door.id]).map((debt) => omit(debt, ['amount', 'waived'])),
  }));
}

/** To its neighbours, an archived unit is gone once it is settled. */
export async function listUnits(ctx) {
  const { viewer } = ctx;
  const units = (await visibleUnits(ctx)).filter((unit) => isListed(unit) || viewer.opens(unit.id));
  return {
    ...wholeList(viewer.can('collectCash') ? await withOpenCharges(ctx, units) : units),
    captions: await neighbourCaptions(ctx),
  };
}

export function openChargesOf({ viewer }, { unit, book }) {
  // What is unpaid from before a resident moved in is, to them, one old balance.
  const [own, old] = partition(
    openDebts(book).filter(({ tenantId }) => [null, tenantId].includes(viewer.viewCutTo(unit.id))),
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
