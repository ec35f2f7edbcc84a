import { randomUUID } from 'node:crypto';
import { addDays, isPresentOwner, isTenancy } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { settleTouched } from '../../books/settling.js';
import { readUnitBook } from '../../books/unit-books.js';
import { checkSeen, editOf } from '../../shared/changes.js';
import { wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { endLinkOfOldPhone } from '../links/service.js';
import { storedPhone } from '../units/checks.js';
import { freeTenantsMoney } from './own-money.js';
import { followHouseholds, stateOn } from './turnover.js';

const SHOWN = ['id', 'unitId', 'role', 'name', 'firstDay', 'lastDay', 'state'];

async function presentHouseholds(ctx, unitId) {
  const { unit, book } = await readUnitBook(ctx, unitId);
  return book.households.map((one) => {
    const {
      balance = 0,
      toPay = 0,
      spare = 0,
    } = unit.standing.tenants?.find(({ householdId }) => householdId === one.id) ?? {};
    const phone = ctx.viewer.can('manageMembers') ? one.phone : null;
    return {
      ...pick(one, SHOWN),
      phone,
      ...(isTenancy(one) && { balance, toPay, spare, leftSpare: one.leftSpare }),
    };
  });
}

export const listHouseholds = async (ctx) =>
  wholeList(await presentHouseholds(ctx, ctx.params.unitId));

async function presentChanged(ctx, { id, unitId }) {
  await followHouseholds(ctx);
  ctx.touch([unitId]);
  await settleTouched(ctx);
  return (await presentHouseholds(ctx, unitId)).find((one) => one.id === id);
}

/** Adds a unit's next owner or tenant. The one before stays until the eve of their first day. */
export async function addHousehold(
  ctx,
  households,
  { id = randomUUID(), role, firstDay, ...details },
) {
  const { store, building } = ctx;
  const own = { buildingId: building.id, unitId: households[0].unitId, role };
  const before = households.findLast((one) => one.role === role);
  if (before?.firstDay > firstDay)
    refuse('before_last_household', { field: 'firstDay', day: before.firstDay });
  if (before && !(before.lastDay && before.lastDay < firstDay)) {
    await store.households.insertIfNew({ ...own, id: before.id, state: 'present' });
    await store.households.update({ id: before.id }, { lastDay: addDays(firstDay, -1) });
  }
  ctx.touch([own.unitId]);
  const added = await store.households.insert({
    ...own,
    id,
    firstDay,
    state: 'coming',
    ...details,
  });
  await freeTenantsMoney(ctx, own.unitId);
  return added;
}

export async function changeHands(ctx, unitId, { seen, ...newcomer }) {
  const { unit, book } = await readUnitBook(ctx, unitId);
  const last = book.households.findLast(({ role }) => role === newcomer.role);
  // The answer to an earlier try was lost.
  if (last?.firstDay === newcomer.firstDay && last.id === newcomer.id)
    return presentChanged(ctx, last);
  checkSeen({ version: last?.id ?? null }, { seen });
  const phone = storedPhone({ ...newcomer, label: unit.label }, ctx.building);
  const household = await addHousehold(ctx, book.households, { ...newcomer, phone });
  const logged = { unitId, label: unit.label, day: newcomer.firstDay };
  ctx.log(isTenancy(household) ? 'unit.let' : 'unit.sold', logged);
  return presentChanged(ctx, household);
}

export const changeUnitsHands = (ctx) => changeHands(ctx, ctx.params.unitId, ctx.body);

async function findHousehold(ctx) {
  const { id, unitId } = await findRow(ctx, 'households', ctx.params.householdId);
  const { unit, book } = await readUnitBook(ctx, unitId);
  const household = book.households.find((one) => one.id === id);
  const line = book.households.filter(({ role }) => role === household.role);
  const place = line.indexOf(household);
  return { unit, household, before: line[place - 1], after: line[place + 1] };
}

/** A tenant who was thought to have left, and has not, is back with their own money. */
async function followLastDay(ctx, tenancy) {
  const state = stateOn(tenancy, ctx.today);
  if (tenancy.state === 'former' && state !== 'former')
    await ctx.store.households.update({ id: tenancy.id }, { state, leftSpare: false });
  await freeTenantsMoney(ctx, tenancy.unitId);
}

export async function changeHousehold(ctx) {
  const { store, building, body } = ctx;
  const { unit, household, after } = await findHousehold(ctx);
  const changes = editOf(household, {
    ...body,
    phone: storedPhone({ ...body, label: unit.label }, building),
  });
  const { name, phone, lastDay, leftSpare } = changes?.after ?? {};
  // An owner's last day, or that of a tenant with a successor, is set by whoever comes next.
  if (lastDay !== undefined && (after || !isTenancy(household))) refuse('household_fixed');
  if (lastDay && lastDay < household.firstDay)
    refuse('invalid_input', { fields: { lastDay: 'ends_before_start' } });
  if (leftSpare && !(isTenancy(household) && household.state === 'former'))
    refuse('household_fixed');
  if (changes) {
    await store.households.update({ id: household.id }, changes.after);
    await endLinkOfOldPhone(ctx, changes, unit.id, household.id);
    if (lastDay !== undefined) await followLastDay(ctx, { ...household, lastDay });
    if (isPresentOwner(household))
      await store.units.update({ id: unit.id }, { ownerName: name, phone });
    ctx.log('household.changed', { unitId: unit.id, label: unit.label, ...changes });
  }
  return presentChanged(ctx, household);
}

/** Takes back a change that was made by mistake, while the newcomer has no entry and no member. */
export async function removeHousehold(ctx) {
  const { store, building, today } = ctx;
  const { unit, household, before, after } = await findHousehold(ctx);
  const own = { unitId: unit.id, householdId: household.id };
  const counts = await Promise.all(
    ['payments', 'refunds', 'waivers'].map((table) => store[table].count(own)),
  );
  const members = await store.memberships.find({ buildingId: building.id });
  const hasMembers = members.some(({ households }) => households[unit.id]?.id === household.id);
  if (after || !household.firstDay || hasMembers || counts.some(Boolean)) refuse('household_fixed');

  await store.households.remove({ id: household.id });
  await store.invites.remove({ buildingId: building.id, householdId: household.id });
  if (before?.lastDay === addDays(household.firstDay, -1)) {
    await store.households.update(
      { id: before.id },
      { lastDay: null, state: stateOn({ firstDay: before.firstDay }, today) },
    );
    if (!isTenancy(before) && before.state === 'former')
      await store.units.update({ id: unit.id }, { ownerName: before.name, phone: before.phone });
  }
  ctx.touch([unit.id]);
  ctx.log('household.removed', { unitId: unit.id, label: unit.label });
  return {};
}
