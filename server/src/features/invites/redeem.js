import { randomUUID } from 'node:crypto';
import { readInviteCode } from '@sullam/ledger';
import { difference } from 'es-toolkit';
import { refuse } from '../../shared/refusals.js';
import { withBuilding } from '../../shared/write.js';
import { presentBuilding } from '../buildings/present.js';

async function findInvite({ store, body }) {
  const code = readInviteCode(body.code);
  return (
    (/^\w+$/.test(code) && (await store.invites.findOne({ code }))) || refuse('invite_invalid')
  );
}

async function join({ store, user, now }, { buildingId, seq, role, unitIds, movedInOn }) {
  const who = { buildingId, userId: user.id };
  if (await store.formerAdmins.findOne({ ...who, lastInviteSeq: { gte: seq } }))
    refuse('invite_invalid');
  const held =
    (await store.memberships.findOne(who)) ??
    (await store.memberships.insert({
      ...who,
      id: randomUUID(),
      role,
      unitIds: [],
      moveIns: {},
      createdAt: now,
    }));
  if (held.role !== role) refuse('invite_other_role');
  const added = difference(unitIds, held.unitIds);
  const wider = {
    unitIds: [...held.unitIds, ...added],
    moveIns: { ...held.moveIns, ...Object.fromEntries(added.map((id) => [id, movedInOn])) },
  };
  await store.memberships.update(who, wider);
  return { ...held, ...wider };
}

export async function redeemInvite(outer) {
  return withBuilding(outer, (await findInvite(outer)).buildingId, async (ctx) => {
    // Read again under the building's lock, where only one of several redeemers finds it unused.
    const invite = await findInvite(ctx);
    if (invite.usedBy) refuse('invite_used');
    if (invite.expiresAt <= ctx.now) refuse('invite_expired');
    const membership = await join(ctx, invite);
    await ctx.store.invites.update({ id: invite.id }, { usedBy: ctx.user.id });
    ctx.log('member.joined', { role: invite.role });
    return { building: presentBuilding({ ...ctx, membership }), role: invite.role };
  });
}
