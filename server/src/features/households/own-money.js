import { isTenancy, keepsOwnMoney, release, sumOf, tenantOf } from '@sullam/ledger';
import { compact, groupBy, keyBy, uniq } from 'es-toolkit';
import { saveLinks } from '../../books/coverage.js';

async function chargesIn(store, links) {
  const charges = await store.charges.find({
    id: uniq(compact(links.map(({ chargeId }) => chargeId))),
  });
  return keyBy(charges, ({ id }) => id);
}

/** Once a tenancy's days have changed, what its money covers of charges that are no longer its own is spare. */
export async function freeTenantsMoney(ctx, unitId) {
  const { store, today } = ctx;
  const tenancies = (await store.households.find({ unitId }, { order: ['seq'] })).filter(isTenancy);
  const householdId = tenancies.filter(keepsOwnMoney).map(({ id }) => id);
  const links = await store.coverage.find({ unitId, householdId }, { order: ['seq'] });
  const chargeOf = await chargesIn(store, links);
  const astray = links.filter(
    (link) => link.chargeId && tenantOf(chargeOf[link.chargeId], tenancies) !== link.householdId,
  );
  await saveLinks(ctx, release(astray, sumOf(astray), today));
}

/** What other people's money has covered of a tenancy's charges, as a ledger row for each day. */
export async function settledByOthers({ store, today }, { unitId, households }, tenancyId) {
  const tenancies = households.filter(isTenancy);
  // A tenancy that took the unit's balance over counts the owner's money as its own.
  if (!tenancies.some(({ id, inherits }) => id === tenancyId && !inherits)) return [];
  const links = (await store.coverage.find({ unitId }, { order: ['seq'] })).filter(
    ({ chargeId, householdId }) => chargeId && householdId !== tenancyId,
  );
  const chargeOf = await chargesIn(store, links);
  const countsOn = ({ day, earlyUntil, chargeId }) =>
    earlyUntil ? day : [day, chargeOf[chargeId].dueDate].sort().pop();
  const own = links.filter(({ chargeId }) => tenantOf(chargeOf[chargeId], tenancies) === tenancyId);
  return Object.entries(groupBy(own, countsOn))
    .map(([date, ofDay]) => {
      const [{ id, seq }, effect] = [ofDay.at(-1), sumOf(ofDay)];
      return { id, seq, unitId, date, type: 'others', amount: Math.abs(effect), effect };
    })
    .filter(({ date, effect }) => effect !== 0 && date <= today);
}
