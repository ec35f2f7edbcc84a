import { netOf, sumOf, unpaidOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { LATEST_FIRST, wholeList } from '../../shared/paging.js';
import { found } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { liveExpenses } from '../expenses/reading.js';
import { withTenants } from '../households/lookup.js';
import { allUnits } from '../units/lookup.js';
import { instalmentFilter } from './service.js';

const INSTALMENT = [
  'id',
  'unitId',
  'sourceId',
  'kind',
  'period',
  'dueDate',
  'amount',
  'waived',
  'covered',
  'ownersPay',
];

const findInstalments = ({ store, building }, where) =>
  store.charges.find(
    { ...where, buildingId: building.id, voidReason: null },
    { order: ['dueDate', 'seq'], fields: INSTALMENT },
  );

export const liveInstalments = (ctx, collection) =>
  findInstalments(ctx, instalmentFilter(collection));

async function ownOf(ctx, charges) {
  const { viewer } = ctx;
  if (viewer.can('readBooks')) return charges;
  const held = charges.filter(({ unitId }) => viewer.holds(unitId));
  return (await withTenants(ctx, held)).filter(viewer.seesCharge);
}

const present = ({ viewer }, collection) => ({
  ...collection,
  total: viewer.can('seeReports') ? collection.total : null,
});

/** Someone who sees no reports is shown only the repairs that they have a share in. */
export async function listCollections(ctx) {
  const { store, building, membership, viewer } = ctx;
  const where = { buildingId: building.id, ...(!viewer.can('readBooks') && { voidReason: null }) };
  if (!viewer.can('seeReports')) {
    const charges = await findInstalments(ctx, { kind: 'collection', unitId: membership.unitIds });
    where.id = (await ownOf(ctx, charges)).map(({ sourceId }) => sourceId);
  }
  const collections = await store.collections.find(where, LATEST_FIRST);
  return wholeList(collections.map((collection) => present(ctx, collection)));
}

/** Each unit by instalment, in the building's order. */
function sharesIn({ today }, units, charges) {
  const chargesOf = groupBy(charges, ({ unitId }) => unitId);
  const shareOf = ({ id, label, ownerName }) => ({
    unitId: id,
    label,
    ownerName,
    left: sumOf(chargesOf[id], unpaidOf),
    late: sumOf(
      chargesOf[id].filter(({ dueDate }) => dueDate <= today),
      unpaidOf,
    ),
    instalments: chargesOf[id].map((charge) => ({
      dueDate: charge.dueDate,
      amount: netOf(charge),
      left: unpaidOf(charge),
    })),
  });
  return units.filter(({ id }) => chargesOf[id]).map(shareOf);
}

const lateFirst = (a, b) => b.late - a.late || Math.sign(b.left) - Math.sign(a.left);

export async function showCollection(ctx) {
  const { store, viewer } = ctx;
  const collection = await findRow(ctx, 'collections', ctx.params.collectionId);
  const own = { collectionId: collection.id };
  const [units, charges, expenses, [credited]] = await Promise.all([
    allUnits(ctx, ['id', 'label', 'ownerName']),
    liveInstalments(ctx, collection),
    liveExpenses(ctx, own),
    store.waivers.sums({ ...own, voidReason: null }),
  ]);
  const shares = sharesIn(ctx, units, await ownOf(ctx, charges));
  found(viewer.can('seeReports') || shares.length > 0);

  const charged = [...new Set(charges.map(({ unitId }) => unitId))].map((id) => ({ id }));
  const ifShown = (amount) => (viewer.seesTotals(charged) ? amount : null);
  const collected = ifShown(sumOf(charges, ({ covered }) => covered));
  const spent = viewer.can('seeExpenses') ? sumOf(expenses) : null;
  return {
    ...present(ctx, collection),
    expected: ifShown(sumOf(charges, netOf)),
    collected,
    credited: ifShown(credited.amount),
    spent,
    inHand: collected === null || spent === null ? null : collected - spent,
    unpaid: shares.filter(({ left }) => left).map(({ unitId, left }) => ({ unitId, amount: left })),
    units: shares.toSorted(lateFirst),
    expenses,
  };
}
