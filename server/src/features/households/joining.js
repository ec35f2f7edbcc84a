import { householdOn, isTenancy, occupantOn, roleCan, viewerOf } from '@sullam/ledger';
import { readUnitBooks } from '../../books/unit-books.js';
import { addHousehold } from './service.js';
import { stateOn } from './turnover.js';

async function startTenancy(ctx, households, movedInOn) {
  const { store, today } = ctx;
  const before = households.findLast(isTenancy);
  const firstDay = before?.firstDay > movedInOn ? before.firstDay : movedInOn;
  const tenancy = await addHousehold(ctx, households, {
    role: 'tenant',
    firstDay,
    state: stateOn({ firstDay }, today),
  });
  // Nobody's access ends by this, and a housemate's code must stay good.
  if (before && firstDay <= today)
    await store.households.update({ id: before.id }, { state: 'former' });
  return tenancy;
}

async function householdFor(
  ctx,
  { unitId, households },
  member,
  { householdId, movedInOn, namesMoveIn },
  others,
) {
  const named = households.find(({ id, state }) => id === householdId && state !== 'former');
  if (named) return named;
  if (roleCan(member.role, 'seeHistory')) return householdOn(households, 'owner', ctx.today);
  const there = occupantOn(households, movedInOn > ctx.today ? movedInOn : ctx.today);
  const hasResident = others
    .map((other) => viewerOf(other, ctx.building))
    .some(
      ({ holds, can, householdIn }) =>
        holds(unitId) && !can('seeHistory') && householdIn(unitId) === there.id,
    );
  // A tenant who was recorded without an account is the one who now joins.
  const isAwaited = isTenancy(there) && !there.hadMembers;
  return namesMoveIn && !hasResident && !isAwaited
    ? startTenancy(ctx, households, movedInOn)
    : there;
}

/**
 * Puts a member into a household of each unit, and gives their new `households` and `moveIns`.
 * `termsFor(unitId)` gives `{ householdId, movedInOn, namesMoveIn }`.
 */
export async function joinHouseholds(ctx, member, unitIds, termsFor) {
  const { store, building } = ctx;
  const others = (await store.memberships.find({ buildingId: building.id })).filter(
    ({ id }) => id !== member.id,
  );
  const { displayName } = await store.users.findOne({ id: member.userId });
  const joined = { households: {}, moveIns: {} };
  for (const { book } of await readUnitBooks(ctx, unitIds)) {
    const terms = termsFor(book.unitId);
    const household = await householdFor(ctx, book, member, terms, others);
    const named = isTenancy(household) && !household.name && { name: displayName || null };
    await store.households.update({ id: household.id }, { hadMembers: true, ...named });
    if (named) ctx.touch([book.unitId]);
    joined.households[book.unitId] = { id: household.id, isTenant: isTenancy(household) };
    // A tenancy shows only its own entries, so just those who come later need a day to see from.
    const isLater = terms.movedInOn && !(household.firstDay >= terms.movedInOn);
    joined.moveIns[book.unitId] = isLater
      ? terms.movedInOn
      : isTenancy(household)
        ? null
        : household.firstDay;
  }
  return joined;
}
