import { isTenancy, release, sumOf, tenantOf } from '@sullam/ledger';
import { compact, keyBy, uniq } from 'es-toolkit';
import { saveLinks } from '../../books/coverage.js';

/** Once a tenancy's days have changed, what its money covers of charges that are no longer its own is spare. */
export async function freeTenantsMoney(ctx, unitId) {
  const { store, today } = ctx;
  const tenancies = (await store.households.find({ unitId }, { order: ['seq'] })).filter(isTenancy);
  const householdId = tenancies.filter(({ leftSpare }) => !leftSpare).map(({ id }) => id);
  const links = await store.coverage.find({ unitId, householdId }, { order: ['seq'] });
  const charges = await store.charges.find({
    id: uniq(compact(links.map(({ chargeId }) => chargeId))),
  });
  const chargeOf = keyBy(charges, ({ id }) => id);
  const astray = links.filter(
    (link) => link.chargeId && tenantOf(chargeOf[link.chargeId], tenancies) !== link.householdId,
  );
  await saveLinks(ctx, release(astray, sumOf(astray), today));
}
