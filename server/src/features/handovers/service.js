import { randomUUID } from 'node:crypto';
import { CAPABILITIES, roleCan } from '@sullam/ledger';
import { found, refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { changeMember } from '../members/service.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';
import { presentHandover, waitingHandover } from './reading.js';
import { countEveryAccount, figuresToHandOver } from './record.js';

const tell = (ctx, { userId, role }, kind, details) =>
  ctx.notify(kind, {
    to: Object.keys(CAPABILITIES).find((capability) => roleCan(role, capability)),
    detailsFor: (_, id) => id === userId && details,
  });

async function placeAfterwards(ctx) {
  const { role = ctx.membership.role, unitIds = ctx.membership.unitIds } = ctx.body;
  checkUnitIds(await allUnits(ctx, ['id']), { unitIds });
  if (unitIds.length === 0 && roleCan(role, 'sendMoney'))
    refuse('no_units_chosen', { field: 'unitIds' });
  return { role, unitIds };
}

export async function offerHandover(ctx) {
  const { store, building, membership, today } = ctx;
  const { id = randomUUID(), successorId, note = null } = ctx.body;
  const successor = await findRow(ctx, 'memberships', successorId);
  if (successor.id === membership.id)
    refuse('invalid_input', { fields: { successorId: 'invalid' } });
  if (await waitingHandover(ctx)) refuse('handover_waiting');
  const afterwards = await placeAfterwards(ctx);
  const record = {
    treasurerName: ctx.user.displayName,
    successorName: (await store.users.findOne({ id: successor.userId })).displayName,
    note,
    ...(await figuresToHandOver(ctx, await countEveryAccount(ctx))),
  };

  const handover = await store.handovers.insert({
    id,
    buildingId: building.id,
    status: 'offered',
    treasurerId: membership.id,
    successorId,
    afterwards,
    date: today,
    record,
  });
  ctx.change({ handoverId: id });
  ctx.log('handover.offered', { userId: successor.userId, amount: record.fundBalance });
  tell(ctx, successor, 'handover_offered', { name: record.treasurerName });
  return presentHandover(ctx, handover);
}

/** Ends the handover in the path with this status, and gives it with its two members. */
async function end(ctx, status, { bySuccessor }) {
  const { id, successorId } = await findRow(ctx, 'handovers', ctx.params.handoverId);
  found(!bySuccessor || successorId === ctx.membership.id);
  const waiting = await waitingHandover(ctx);
  if (waiting?.handover.id !== id) refuse('handover_ended');
  const patch = { status, answeredOn: ctx.today };
  await ctx.store.handovers.update({ id }, patch);
  ctx.change({ handoverId: null });
  return { ...waiting, handover: presentHandover(ctx, { ...waiting.handover, ...patch }) };
}

export async function acceptHandover(ctx) {
  const { handover, treasurer, successor } = await end(ctx, 'accepted', { bySuccessor: true });
  const place = ({ id }, body) => changeMember({ ...ctx, params: { membershipId: id }, body });
  ctx.log('handover.accepted', { amount: handover.fundBalance });
  await place(successor, { role: treasurer.role });
  const former = await place(treasurer, handover.afterwards);
  tell(ctx, former, 'handover_accepted', { name: handover.successorName });
  return handover;
}

export async function declineHandover(ctx) {
  const { handover, treasurer } = await end(ctx, 'declined', { bySuccessor: true });
  ctx.log('handover.declined');
  tell(ctx, treasurer, 'handover_declined', { name: handover.successorName });
  return {};
}

export async function withdrawHandover(ctx) {
  const { handover } = await end(ctx, 'withdrawn', { bySuccessor: false });
  ctx.log('handover.withdrawn');
  return handover;
}
