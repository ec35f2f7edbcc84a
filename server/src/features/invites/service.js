import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY_MS,
  INVITE_ALPHABET,
  INVITE_DAYS,
  INVITE_LENGTH,
  LIMITS,
  billableUnits,
  isOnSideOf,
  roleCan,
} from '@sullam/ledger';
import { wholeList } from '../../shared/paging.js';
import { found, refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { changeHands } from '../households/service.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';

const newCode = () =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

const expiryFrom = (now) => new Date(now.getTime() + INVITE_DAYS * DAY_MS);

const present = ({ settings, now }, { seq, ...invite }) => ({
  ...invite,
  link: `${settings.publicUrl}/join/${invite.code}`,
  expired: invite.expiresAt <= now,
});

const unusedInvites = ({ store, building }) =>
  store.invites.find({ buildingId: building.id, usedBy: null }, { order: ['seq'] });

export const listInvites = async (ctx) =>
  wholeList((await unusedInvites(ctx)).map((invite) => present(ctx, invite)));

async function checkRoomFor({ store, building }, count) {
  const where = { buildingId: building.id };
  const most = LIMITS.invites + LIMITS.invitesPerUnit * (await store.units.count(where));
  if ((await store.invites.count({ ...where, usedBy: null })) + count > most)
    refuse('too_many_invites');
}

async function issue(ctx, drafts, householdId = null) {
  const { role, movedInOn = householdId ? null : ctx.today } = ctx.body;
  await checkRoomFor(ctx, drafts.length);
  const invites = drafts.map(({ id = randomUUID(), unitIds }) => ({
    id,
    buildingId: ctx.building.id,
    code: newCode(),
    role,
    unitIds: roleCan(role, 'holdUnits') ? [...new Set(unitIds)] : [],
    movedInOn: roleCan(role, 'seeHistory') ? null : movedInOn,
    expiresAt: expiryFrom(ctx.now),
    usedBy: null,
    householdId,
    namesMoveIn: Boolean(ctx.body.movedInOn),
    createdBy: ctx.user.id,
  }));
  await ctx.store.invites.insertMany(invites);
  if (invites.length > 0) ctx.log('invite.created', { role, count: invites.length });
  return invites.map((invite) => present(ctx, invite));
}

/** The household that an invite is tied to, if any: the one that it names, or a new tenancy. */
async function householdOf(ctx) {
  const { householdId, role, unitIds, replaces, movedInOn, seen } = ctx.body;
  if (replaces)
    return changeHands(ctx, unitIds[0], { role: 'tenant', firstDay: movedInOn ?? ctx.today, seen });
  if (!householdId) return null;
  const named = await findRow(ctx, 'households', householdId);
  return found(
    unitIds.includes(named.unitId) && isOnSideOf(named, role) && named.state !== 'former' && named,
  );
}

export async function createInvite(ctx) {
  checkUnitIds(await allUnits(ctx, ['id']), ctx.body);
  return (await issue(ctx, [ctx.body], (await householdOf(ctx))?.id))[0];
}

export async function inviteEveryUnit(ctx) {
  const members = await ctx.store.memberships.find({ buildingId: ctx.building.id });
  const open = (await unusedInvites(ctx)).filter(({ expiresAt }) => expiresAt > ctx.now);
  const covered = new Set(
    [...members, ...open]
      .filter(({ role }) => roleCan(role, 'seeHistory') === roleCan(ctx.body.role, 'seeHistory'))
      .flatMap(({ unitIds }) => unitIds),
  );
  const units = billableUnits(await allUnits(ctx, ['id', 'archived'])).filter(
    ({ id }) => !covered.has(id),
  );
  return wholeList(
    await issue(
      ctx,
      units.map(({ id }) => ({ unitIds: [id] })),
    ),
  );
}

async function findUnused(ctx) {
  const invite = await findRow(ctx, 'invites', ctx.params.inviteId);
  return invite.usedBy ? refuse('invite_used') : invite;
}

export async function renewInvite(ctx) {
  const invite = { ...(await findUnused(ctx)), expiresAt: expiryFrom(ctx.now) };
  await ctx.store.invites.update({ id: invite.id }, { expiresAt: invite.expiresAt });
  ctx.log('invite.renewed', { role: invite.role });
  return present(ctx, invite);
}

export async function revokeInvite(ctx) {
  const { id, role } = await findUnused(ctx);
  await ctx.store.invites.remove({ id });
  ctx.log('invite.revoked', { role });
  return {};
}
