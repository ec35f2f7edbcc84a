import { netOf, sumOf, surplusCredits, surplusOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { checkSeen } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { findLiveRow } from '../../shared/rows.js';
import { wordingFor } from '../../wording/index.js';
import { addWaivers, voidWaivers } from '../corrections/waivers.js';
import { liveExpenses } from '../expenses/reading.js';
import { inUnitOrder } from '../units/lookup.js';
import { liveInstalments } from './progress.js';

async function creditBack(ctx, { id, name }, charges, surplus) {
  const byUnit = groupBy(await inUnitOrder(ctx, charges), ({ unitId }) => unitId);
  const credits = surplusCredits(
    Object.values(byUnit).map((instalments) => ({ instalments })),
    surplus,
  );
  await addWaivers(
    ctx,
    credits.map(({ instalment, amount }) => ({ charge: instalment, amount })),
    { reason: (await wordingFor(ctx)).surplusReturned, collectionId: id },
  );
  ctx.log('collection.credited', { name, amount: surplus });
}

export async function finishCollection(ctx) {
  const collection = await findLiveRow(ctx, 'collections', ctx.params.collectionId);
  if (collection.finishedOn) refuse('collection_finished');
  const charges = await liveInstalments(ctx, collection);
  const figures = {
    expected: sumOf(charges, netOf),
    spent: sumOf(await liveExpenses(ctx, { collectionId: collection.id })),
  };
  checkSeen(figures, ctx.body);
  const credited = ctx.body.surplus === 'credit' ? surplusOf(figures) : 0;
  if (credited) await creditBack(ctx, collection, charges, credited);
  await ctx.store.collections.update({ id: collection.id }, { finishedOn: ctx.today });
  ctx.log('collection.finished', { name: collection.name, amount: figures.spent });
  return { ...collection, finishedOn: ctx.today, credited };
}

/** Undoes a finish, and takes back what it credited. */
export async function reopenCollection(ctx) {
  const { store, body } = ctx;
  const collection = await findLiveRow(ctx, 'collections', ctx.params.collectionId);
  if (!collection.finishedOn) return collection;
  const credits = await store.waivers.find({ collectionId: collection.id, voidReason: null });
  checkSeen({ finishedOn: collection.finishedOn, credited: sumOf(credits) }, body);
  await voidWaivers(ctx, credits, body.reason);
  await store.collections.update({ id: collection.id }, { finishedOn: null });
  ctx.log('collection.reopened', { name: collection.name, reason: body.reason });
  return { ...collection, finishedOn: null };
}
