import { sumOf } from '@sullam/ledger';
import { liveInstalments } from '../collections/progress.js';

const dayOf = (row) => row.dueDate ?? row.day ?? row.givenOn ?? row.date;

/** A repair's figures at the end of a day, and the last day by then that anything happened to it. */
async function repairOn(ctx, collection, day) {
  const { store, building } = ctx;
  const { id, name, total, finishedOn } = collection;
  const live = { buildingId: building.id, voidReason: null };
  const charges = await liveInstalments(ctx, collection);
  const chargeId = charges.map((charge) => charge.id);
  const [links, expenses, allWaivers] = await Promise.all([
    store.coverage.sums({ chargeId, day: { lte: day } }, { by: ['day'] }),
    store.expenses.sums({ ...live, collectionId: id, date: { lte: day } }, { by: ['date'] }),
    store.waivers.sums({ ...live, chargeId }, { by: ['givenOn', 'date', 'collectionId'] }),
  ]);
  const waivers = allWaivers.filter((waiver) => dayOf(waiver) <= day);
  const days = [...charges, ...links, ...expenses, ...waivers]
    .map(dayOf)
    .filter((one) => one <= day);
  return {
    id,
    name,
    total,
    finishedOn: finishedOn && finishedOn <= day ? finishedOn : null,
    collected: sumOf(links),
    spent: sumOf(expenses),
    credited: sumOf(waivers.filter(({ collectionId }) => collectionId)),
    toCollect: sumOf(charges) - sumOf(waivers) - sumOf(links),
    activeOn: days.sort().at(-1) ?? null,
  };
}

/** The live repairs that match, as they stood at the end of a day. */
export async function repairsOn(ctx, where, day) {
  const live = { ...where, buildingId: ctx.building.id, voidReason: null };
  const repairs = [];
  for (const collection of await ctx.store.collections.find(live, { order: ['seq'] }))
    repairs.push(await repairOn(ctx, collection, day));
  return repairs;
}
