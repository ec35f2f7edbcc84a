import { householdOn, isTenancy, tenantOf } from '@sullam/ledger';
import { groupBy, mapValues } from 'es-toolkit';

/** These charges, each with the `tenantId` that owes it, or null. */
export async function withTenants({ store }, charges) {
  const rows = await store.households.find(
    { unitId: [...new Set(charges.map(({ unitId }) => unitId))] },
    { order: ['seq'] },
  );
  const tenanciesOf = groupBy(rows.filter(isTenancy), ({ unitId }) => unitId);
  return charges.map((charge) => ({
    tenantId: tenantOf(charge, tenanciesOf[charge.unitId] ?? []),
    ...charge,
  }));
}

/** By unit id, who owned each unit on `day` that has been sold since. */
export async function sellersOn({ store, building }, day) {
  const sellers = await store.households.find(
    { buildingId: building.id, role: 'owner', state: 'former', lastDay: { gte: day } },
    { order: ['seq'] },
  );
  return mapValues(
    groupBy(sellers, ({ unitId }) => unitId),
    (own) => householdOn(own, 'owner', day),
  );
}
