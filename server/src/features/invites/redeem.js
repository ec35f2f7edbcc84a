import { readInviteCode } from '@sullam/ledger';
import { difference } from 'es-toolkit';
import { refuse } from '../../shared/refusals.js';
import { withBuilding } from '../../shared/write.js';
import { presentBuilding } from '../buildings/present.js';
import { ownCashAccount } from '../cash/accounts.js';
import { joinHouseholds } from '../households/joining.js';
import { addMembership } from '../members/newcomer.js';

/** The request's `invite`, if the caller may use it or is the member who did, and the place that they have `held`. */
async function usableInvite({ store, user, body, now }) {
  const code = readInviteCode(body.code);
  const invite =
    (/^\w+$/.test(code) && (await store.invites.findOne({ code }))) || refuse('invite_invalid');
  const who = { buildingId: invite.buildingId, userId: user.id };
  const held = await store.memberships.findOne(who);
  if (held && invite.usedBy === user.id) return { invite, held };
  if (invite.usedBy) refuse('invite_used');
  if (invite.expiresAt <= now) refuse('invite_expired');
  if (await store.formerAdmins.findOne({ ...who, lastInviteSeq: { gte: invite.seq } }))
    refuse('invite_seen_as_admin');
  if (held && held.role !== invite.role) refuse('invite_other_role', { role: invite.role });
  return { invite, held };
}

export async function previewInvite(ctx) {
  const { store } = ctx;
  const { buildingId, role, unitIds, expiresAt, usedBy } = (await usableInvite(ctx)).invite;
  const { name } = await store.buildings.findOne({ id: buildingId });
  const units = await store.units.find({ id: unitIds }, { order: ['position'], fields: ['label'] });
  return {
    buildingId,
    buildingName: name,
    role,
    labels: units.map(({ label }) => label),
    expiresAt,
    isJoined: Boolean(usedBy),
  };
}

async function join(ctx, { invite, held }) {
  const { store, building, user } = ctx;
  const newcomer = { buildingId: building.id, userId: user.id, role: invite.role };
  const member = held ?? (await addMembership(ctx, newcomer));
  const added = difference(invite.unitIds, member.unitIds);
  const { households, moveIns } = await joinHouseholds(ctx, member, added, () => invite);
  const wider = {
    unitIds: [...member.unitIds, ...added],
    moveIns: { ...member.moveIns, ...moveIns },
    households: { ...member.households, ...households },
    cashAccountId: await ownCashAccount(ctx, member),
  };
  await store.memberships.update({ id: member.id }, wider);
  await store.invites.update({ id: invite.id }, { usedBy: user.id });
  ctx.log('member.joined', { role: invite.role });
  return { ...member, ...wider };
}

export async function redeemInvite(outer) {
  return withBuilding(outer, (await usableInvite(outer)).invite.buildingId, async (ctx) => {
    // Read again under the building's lock, where only one of several redeemers finds it unused.
    const found = await usableInvite(ctx);
    const membership = found.invite.usedBy ? found.held : await join(ctx, found);
    return { building: presentBuilding({ ...ctx, membership }), role: membership.role };
  });
}
