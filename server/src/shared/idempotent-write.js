import { field } from '@sullam/ledger';
import { checkYearsUnmoved } from '../books/past-years.js';
import { explainClash } from '../features/activity/service.js';
import { admit } from './access.js';
import { digest } from './hash.js';
import { refuse } from './refusals.js';
import { inTransaction, isExpired, takeWritersTurn, withBuilding, withUser } from './write.js';

/** What a write is about: the thing that its path names, or else that part of the building. */
const subjectOf = ({ on }, { id, ...named }) =>
  String(Object.values(named)[0] ?? on.split('B/')[1] ?? 'building');

/** Runs a route's write once for its key. The lock makes a simultaneous replay wait its turn. */
export function idempotentWrite(route, req, admitted) {
  const outer = { ...admitted, subject: subjectOf(route, admitted.params) };
  const key =
    field.id.safeParse(req.get('idempotency-key')).data ?? refuse('idempotency_key_required');
  const claim = { userId: outer.user.id, key };
  const buildingId = outer.building?.id ?? null;
  const unmovedThrough = field.day.safeParse(req.get('unmoved-through')).data;
  const fingerprint = digest(
    JSON.stringify([route.on, outer.params, outer.body, outer.photo?.digest]),
  );

  async function once(locked) {
    // A write that got in ahead may have removed this caller, or changed their role.
    const [{ user, membership, viewer }, first] = await Promise.all([
      admit(route, req, locked),
      locked.store.idempotencyKeys.findOne(claim),
    ]);
    if (first && first.fingerprint !== fingerprint) refuse('idempotency_conflict');
    if (first)
      return { answer: first.answer, revision: first.revision ?? locked.building?.revision };
    if (buildingId && !route.whenExpired && isExpired(locked)) refuse('building_read_only');

    const answer = await route.run({ ...locked, user, membership, viewer });
    if (unmovedThrough && viewer?.can('keepBooks')) await checkYearsUnmoved(locked, unmovedThrough);
    const revision = locked.building?.revision ?? null;
    await locked.store.idempotencyKeys.insertMany([
      { ...claim, buildingId, fingerprint, answer, revision },
    ]);
    return { answer, revision };
  }

  const write = (ctx) =>
    buildingId ? withBuilding(ctx, buildingId, once) : withUser(ctx, claim.userId, once);
  return takeWritersTurn(() => inTransaction(outer, write), buildingId ?? claim.userId).catch(
    async (error) => {
      await explainClash(outer, error);
      throw error;
    },
  );
}
