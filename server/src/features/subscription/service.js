import { extendedBy } from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { presentBuilding } from '../buildings/present.js';
import { billWhatIsDue } from '../recurring/billing.js';

export async function extendSubscription(ctx, months, planId) {
  const { building, user, today } = ctx;
  const subscriptionExpiresAt = extendedBy(months, building, today);
  ctx.change({ subscriptionExpiresAt, ...(user && { subscriptionOwnerId: user.id, planId }) });
  ctx.log('plan.extended', { day: subscriptionExpiresAt });
  // What waited while the building was read-only is billed now, on its original dates.
  await billWhatIsDue(ctx);
}

export async function applyPurchase(ctx) {
  const { store, billing, building, body, now } = ctx;
  const { purchaseId: id, months } = await billing.check(body);
  const isNew = await store.purchases.insertIfNew({
    id,
    buildingId: building.id,
    planId: body.planId,
    createdAt: now,
  });
  if (isNew) await extendSubscription(ctx, months, body.planId);
  else if (!(await store.purchases.findOne({ id, buildingId: building.id })))
    refuse('purchase_used');
  return presentBuilding(ctx);
}
