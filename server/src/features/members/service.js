import { roleCan, rolesThatCan } from '@sullam/ledger';
import { difference, keyBy, pick } from 'es-toolkit';
import { editOf } from '../../shared/changes.js';
import { LATEST_FIRST, wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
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

async function stepDown({ store, building }, member) {
  if (!roleCan(member.role, 'manageMembers')) return;
  const where = { buildingId: building.id, role: rolesThatCan('manageMembers') };
  if ((await store.memberships.count(where)) === 1) refuse('last_admin');
  // They have seen the open codes. Those for an admin go; the rest may be under people's doors.
  await store.invites.remove({ ...where, usedBy: null });
  const last = await store.invites.findOne({ buildingId: building.id }, LATEST_FIRST);
  if (last)
    await store.formerAdmins.insertIfNew({
      buildingId: building.id,
      userId: member.userId,
      lastInviteSeq: last.seq,
    });
}

/** What they were told of the building may be more than they may now see. */
const forgetNotices = ({ store }, { userId, buildingId }) =>
  store.notifications.remove({ userId, buildingId });

function moveInsOf({ today, body }, member, { role, unitIds }) {
  if (roleCan(role, 'seeHistory')) return {};
  const known = { ...(member.role === role && member.moveIns), ...body.moveIns };
  const moveIns = Object.fromEntries(unitIds.map((id) => [id, id in known ? known[id] : today]));
  return Object.values(moveIns).some((day) => day > today) ? refuse('day_in_future') : moveIns;
}

export async function changeMember(ctx) {
  const member = await findRow(ctx, 'memberships', ctx.params.membershipId);
  checkUnitIds(await allUnits(ctx, ['id']), ctx.body);
  const next = {
    role: ctx.body.role ?? member.role,
    unitIds: [...new Set(ctx.body.unitIds ?? member.unitIds)],
  };
  const changes = editOf(member, {
    ...next,
    seen: ctx.body.seen,
    moveIns: moveInsOf(ctx, member, next),
  });
  if (!changes) return member;

  const { role, moveIns } = changes.after;
  if (role) await stepDown(ctx, member);
  if (role || moveIns || difference(member.unitIds, next.unitIds).length > 0)
    await forgetNotices(ctx, member);
  await ctx.store.memberships.update({ id: member.id }, changes.after);
  ctx.log('member.changed', { userId: member.userId, ...changes });
  return { ...member, ...changes.after };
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
