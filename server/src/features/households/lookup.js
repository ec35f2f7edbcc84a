import { isTenancy, tenantOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';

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
