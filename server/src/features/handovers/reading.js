import { roleCan } from '@sullam/ledger';
import { LATEST_FIRST, wholeList } from '../../shared/paging.js';

/** The handover that awaits an answer, with both members. It lapses if either has lost their place. */
export async function waitingHandover({ store, building }) {
  if (!building.handoverId) return null;
  const handover = await store.handovers.findOne({ id: building.handoverId });
  const [treasurer, successor] = await Promise.all(
    [handover.treasurerId, handover.successorId].map((id) => store.memberships.findOne({ id })),
  );
  const stands = successor && roleCan(treasurer?.role, 'manageMembers');
  return stands ? { handover, treasurer, successor } : null;
}

export const presentHandover = ({ membership }, { seq, buildingId, record, ...handover }) => ({
  ...handover,
  ...record,
  isYours: handover.successorId === membership.id,
});

/** Someone who does not read the books is shown only a record that they are asked to accept, or have handed over by. */
export async function listHandovers(ctx) {
  const { store, building, membership, viewer } = ctx;
  const waitingId = (await waitingHandover(ctx))?.handover.id ?? null;
  const own = !viewer.can('readBooks') && {
    anyOf: [
      { id: waitingId, successorId: membership.id },
      { treasurerId: membership.id, status: 'accepted' },
    ],
  };
  const rows = await store.handovers.find({ buildingId: building.id, ...own }, LATEST_FIRST);
  const hasLapsed = ({ id, status }) => status === 'offered' && id !== waitingId;
  return wholeList(
    rows.map((row) => presentHandover(ctx, hasLapsed(row) ? { ...row, status: 'withdrawn' } : row)),
  );
}

/** What Home says of a waiting handover, to the two who are part of it. */
export async function handoverNews(ctx) {
  const { handover } = (await waitingHandover(ctx)) ?? {};
  if (![handover?.treasurerId, handover?.successorId].includes(ctx.membership.id)) return null;
  const { treasurerName, successorName, isYours } = presentHandover(ctx, handover);
  return { treasurerName, successorName, isYours };
}
