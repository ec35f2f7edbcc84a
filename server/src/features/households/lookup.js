import { householdOn, tenantOf } from '@sullam/ledger';
import { groupBy, mapValues, uniq } from 'es-toolkit';

/** By unit id, the stored households that match, oldest first. */
export const householdsByUnit = async ({ store }, where) =>
  groupBy(await store.households.find(where, { order: ['seq'] }), ({ unitId }) => unitId);

/** These charges, each with the `tenantId` that owes it, or null. */
export async function withTenants(ctx, charges) {
  const unitId = uniq(charges.map((charge) => charge.unitId));
  const tenanciesOf = await householdsByUnit(ctx, { unitId, role: 'tenant' });
  return charges.map((charge) => ({
    tenantId: tenantOf(charge, tenanciesOf[charge.unitId] ?? []),
    ...charge,
  }));
}

/** By unit id, who owned each unit on `day` that has been sold since. */
export async function sellersOn(ctx, day) {
  const sold = {
    buildingId: ctx.building.id,
    role: 'owner',
    state: 'former',
    lastDay: { gte: day },
  };
  return mapValues(await householdsByUnit(ctx, sold), (own) => householdOn(own, 'owner', day));
}
