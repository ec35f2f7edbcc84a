import { isTenancy, losesCode, losesUnit, roleCan } from '@sullam/ledger';
import { omit } from 'es-toolkit';

async function takeUnitFrom(ctx, member, unitId) {
  const { store } = ctx;
  const { id, userId, buildingId } = member;
  const unitIds = member.unitIds.filter((held) => held !== unitId);
  const isOnlyHolder = roleCan(member.role, 'sendMoney');
  if (isOnlyHolder && unitIds.length === 0) {
    await store.notifications.remove({ userId, buildingId });
    await store.memberships.remove({ id });
  } else {
    await store.memberships.update(
      { id },
      {
        unitIds,
        moveIns: omit(member.moveIns, [unitId]),
        households: omit(member.households, [unitId]),
      },
    );
  }
  ctx.log('member.moved', { userId, unitId });
}

/** A housemate who has used the next household's code stays on, as one of it. Says whether they had. */
async function staysOn({ store }, member, staying) {
  const { id, userId, buildingId } = member;
  const used = await store.invites.findOne({ buildingId, usedBy: userId, householdId: staying });
  if (!used) return false;
  const next = await store.households.findOne({ id: used.householdId });
  const isTenant = isTenancy(next);
  await store.households.update({ id: next.id }, { hadMembers: true });
  await store.memberships.update(
    { id },
    {
      households: { ...member.households, [next.unitId]: { id: next.id, isTenant } },
      moveIns: { ...member.moveIns, [next.unitId]: isTenant ? null : next.firstDay },
    },
  );
  return true;
}

/** Ends the access, and the open codes, of all on this household's side of the unit but the `staying`. */
async function endAccess(ctx, household, staying) {
  const { store, building } = ctx;
  for (const member of await store.memberships.find({ buildingId: building.id }))
    if (losesUnit(member, household, staying) && !(await staysOn(ctx, member, staying)))
      await takeUnitFrom(ctx, member, household.unitId);
  const open = await store.invites.find({ buildingId: building.id, usedBy: null });
  const ending = open.filter((invite) => losesCode(invite, household, staying));
  await store.invites.remove({ id: ending.map(({ id }) => id) });
}

async function enter(ctx, household, state, staying) {
  const { store } = ctx;
  const { id, unitId, name, phone } = household;
  await store.households.update({ id }, { state });
  await endAccess(ctx, household, staying);
  ctx.touch([unitId]);
  if (isTenancy(household)) return;
  const unit = await store.units.findOne({ id: unitId });
  if (state === 'present') await store.units.update({ id: unitId }, { ownerName: name, phone });
  else if (household.state === 'present')
    await store.households.update({ id }, { name: unit.ownerName, phone: unit.phone });
}

export const stateOn = ({ firstDay, lastDay }, today) =>
  lastDay && lastDay < today ? 'former' : firstDay > today ? 'coming' : 'present';

/** Acts on each first or last day that has come: the old people go, and the new take their place. */
export async function followHouseholds(ctx) {
  const { store, building, today } = ctx;
  const rows = await store.households.find(
    { buildingId: building.id, state: ['coming', 'present'] },
    { order: ['seq'] },
  );
  const stayingBeside = ({ unitId, role }) =>
    rows
      .filter(
        (one) => one.unitId === unitId && one.role === role && stateOn(one, today) !== 'former',
      )
      .map(({ id }) => id);
  for (const household of rows.filter((one) => stateOn(one, today) !== one.state))
    await enter(ctx, household, stateOn(household, today), stayingBeside(household));
}
