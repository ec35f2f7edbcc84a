import { sumOf } from '@sullam/ledger';
import { liveInstalments } from '../collections/progress.js';

/** The live repairs that match, each with what was `collected` and `spent` by the end of a day. */
export async function repairsOn(ctx, where, day) {
  const { store, building } = ctx;
  const live = { buildingId: building.id, voidReason: null };
  const repairs = [];
  for (const collection of await store.collections.find(
    { ...where, ...live },
    { order: ['seq'] },
  )) {
    const { id, name, total, finishedOn } = collection;
    const chargeId = (await liveInstalments(ctx, collection)).map((charge) => charge.id);
    const [links, expenses] = await Promise.all([
      store.coverage.sums({ chargeId, day: { lte: day } }),
      store.expenses.sums({ ...live, collectionId: id, date: { lte: day } }),
    ]);
    repairs.push({ id, name, total, finishedOn, collected: sumOf(links), spent: sumOf(expenses) });
  }
  return repairs;
}
