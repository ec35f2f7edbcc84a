import { randomUUID } from 'node:crypto';
import { instalmentsOf } from '@sullam/ledger';
import { findRowToVoid } from '../../shared/rows.js';
import { raiseCharges, sharesFor } from '../charges/service.js';
import { liveCharges, voidCharges } from '../corrections/charges.js';
import { allUnits } from '../units/lookup.js';

export const instalmentFilter = ({ id, dueDate }) => ({
  kind: 'collection',
  sourceId: id,
  dueDate: { gte: dueDate },
});

export async function raiseCollection(ctx) {
  const {
    id = randomUUID(),
    name,
    total,
    dueDate,
    instalments,
    everyMonths = 1,
    ownersPay = false,
  } = ctx.body;
  const units = await allUnits(ctx);
  const drafts = instalmentsOf(sharesFor(units, ctx.body), dueDate, instalments, ctx.body);
  await raiseCharges(ctx, units, { kind: 'collection', sourceId: id, name, ownersPay }, drafts);
  ctx.log('collection.raised', { collectionId: id, name, amount: total });
  return ctx.store.collections.insert({
    id,
    buildingId: ctx.building.id,
    name,
    total,
    dueDate,
    instalments,
    everyMonths,
    ownersPay,
  });
}

export async function voidCollection(ctx) {
  const { reason } = ctx.body;
  const collection = await findRowToVoid(ctx, 'collections', ctx.params.collectionId);
  await ctx.store.collections.update({ id: collection.id }, { voidReason: reason });
  await voidCharges(ctx, await liveCharges(ctx, instalmentFilter(collection)), reason);
  ctx.log('collection.voided', {
    collectionId: collection.id,
    name: collection.name,
    amount: collection.total,
    reason,
  });
  return { ...collection, voidReason: reason };
}
