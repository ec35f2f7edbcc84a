import { OFFICE_ROLES, isOwnersRole, roleCan, rolesThatCan } from '@sullam/ledger';
import { difference, intersection, keyBy, pick } from 'es-toolkit';
import { editOf } from '../../shared/changes.js';
import { LATEST_FIRST, wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { ownCashAccount } from '../cash/accounts.js';
import { joinHouseholds } from '../households/joining.js';
import { endLinks } from '../links/service.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';

const CONTACT = ['displayName', 'email', 'phone'];

export async function listMembers({ store, building }) {
  const members = await store.memberships.find(
    { buildingId: building.id },
    { order: ['role', 'createdAt'] },
  );
  const users = await store.users.find(
    { id: members.map(({ userId }) => userId) },
    { fields: ['id', ...CONTACT] },
  );
  const byId = keyBy(users, ({ id }) => id);
  return wholeList(members.map((member) => ({ ...member, ...pick(byId[member.userId], CONTACT) })));
}

/** The open codes for an office go. The rest may be under people's doors, and only refuse this member. */
async function endCodesSeenBy({ store, building, now, notify }, member) {
  const open = { buildingId: building.id, role: OFFICE_ROLES, usedBy: null };
  const ending = await store.invites.find({ ...open, expiresAt: { gt: now } });
  await store.invites.remove(open);
  const detailsFor = (_, userId) =>
    ending.some(({ createdBy }) => [null, userId].includes(createdBy)) && {};
  notify('codes_revoked', { to: 'manageMembers', detailsFor });
  const last = await store.invites.findOne({ buildingId: building.id }, LATEST_FIRST);
  if (last)
    await store.formerAdmins.insertIfNew({
      buildingId: building.id,
      userId: member.userId,
      lastInviteSeq: last.seq,
    });
}

/** An admin has seen the open codes and every unit's link, and must keep no way back in. */
async function stepDown(ctx, member) {
  if (!roleCan(member.role, 'manageMembers')) return;
  const admins = { buildingId: ctx.building.id, role: rolesThatCan('manageMembers') };
  if ((await ctx.store.memberships.count(admins)) === 1) refuse('last_admin');
  await endCodesSeenBy(ctx, member);
  endLinks(ctx);
  if (!ctx.building.linksOff) ctx.notify('links_ended', { to: 'manageMembers', details: {} });
}

/** What they were told of the building may be more than they may now see. */
const forgetNotices = ({ store }, { userId, buildingId }) =>
  store.notifications.remove({ userId, buildingId });

/** The member's households and move-in days under this role and these units. */
async function placeOf(ctx, member, { role, unitIds }) {
  const named = roleCan(role, 'seeHistory') ? {} : pick(ctx.body.moveIns ?? {}, unitIds);
  const staysOnSide = roleCan(role, 'seeHistory') === roleCan(member.role, 'seeHistory');
  // A tenant who keeps the books for a while is still the tenant.
  const kept = intersection(member.unitIds, unitIds).filter((id) =>
    member.households[id]?.isTenant ? !isOwnersRole(role) : staysOnSide,
  );
  const joined = await joinHouseholds(
    ctx,
    { ...member, role },
    difference(unitIds, kept),
    (id) => ({
      movedInOn: id in named || roleCan(role, 'seeHistory') ? named[id] : ctx.today,
      namesMoveIn: Boolean(named[id]),
    }),
  );
  return {
    households: { ...pick(member.households, kept), ...joined.households },
    moveIns: { ...pick({ ...member.moveIns, ...named }, kept), ...joined.moveIns },
  };
}

const seesLess = (before, after) =>
  before.role !== after.role ||
  before.unitIds.some(
    (id) => !after.unitIds.includes(id) || (after.moveIns[id] ?? '') > (before.moveIns[id] ?? ''),
  );

export async function changeMember(ctx) {
  const member = await findRow(ctx, 'memberships', ctx.params.membershipId);
  checkUnitIds(await allUnits(ctx, ['id']), ctx.body);
  const { role = member.role, seen } = ctx.body;
  const unitIds = roleCan(role, 'holdUnits')
    ? [...new Set(ctx.body.unitIds ?? member.unitIds)]
    : [];
  if (role !== member.role) await stepDown(ctx, member);
  if (unitIds.length === 0 && roleCan(role, 'sendMoney'))
    refuse('no_units_chosen', { field: 'unitIds' });
  const { households, moveIns } = await placeOf(ctx, member, { role, unitIds });
  const changes = editOf(member, { role, unitIds, moveIns, seen });
  if (!changes) return member;

  const cashAccountId = await ownCashAccount(ctx, { ...member, role });
  const patch = { ...changes.after, households, cashAccountId };
  const changed = { ...member, ...patch };
  if (seesLess(member, changed)) await forgetNotices(ctx, member);
  await ctx.store.memberships.update({ id: member.id }, patch);
  ctx.log('member.changed', { userId: member.userId, ...changes });
  if (role !== member.role)
    ctx.notify('made_treasurer', {
      to: 'manageMembers',
      detailsFor: (_, userId) => userId === member.userId && {},
    });
  return changed;
}

export async function dropMember(ctx, membershipId) {
  const member = await findRow(ctx, 'memberships', membershipId);
  await stepDown(ctx, member);
  await forgetNotices(ctx, member);
  await ctx.store.memberships.remove({ id: member.id });
  ctx.log(member.userId === ctx.user.id ? 'member.left' : 'member.removed', {
    userId: member.userId,
  });
  return {};
}

export const removeMember = (ctx) => dropMember(ctx, ctx.params.membershipId);

export const leaveBuilding = (ctx) => dropMember(ctx, ctx.membership.id);
