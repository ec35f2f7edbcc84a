import { field } from '@sullam/ledger';
import { digest } from './hash.js';
import { refuse } from './refusals.js';
import { inTransaction, isExpired, withBuilding } from './write.js';

async function withUser(ctx, work) {
  await ctx.store.users.lock({ id: ctx.user.id });
  return work(ctx);
}

/** Runs a route's write once for its key. The lock makes a simultaneous replay wait its turn. */
export function idempotentWrite(route, req, outer) {
  const key =
    field.id.safeParse(req.get('idempotency-key')).data ?? refuse('idempotency_key_required');
  const claim = { userId: outer.user.id, key };
  const upload = req.file && digest(req.file.buffer);
  const fingerprint = digest(JSON.stringify([route.on, outer.params, outer.body, upload]));

  async function once(ctx, first) {
    if (first)
      return first.fingerprint === fingerprint ? first.answer : refuse('idempotency_conflict');
    if (ctx.building && !route.whenExpired && isExpired(ctx)) refuse('building_read_only');

    const answer = await route.run(ctx);
    const buildingId = ctx.building?.id ?? null;
    ctx.withCommit(() =>
      ctx.store.idempotencyKeys.insertMany([{ ...claim, buildingId, fingerprint, answer }]),
    );
    return answer;
  }

  return inTransaction(outer, async (ctx) => {
    const work = async (locked) => once(locked, await lookUp);
    const writing = ctx.building ? withBuilding(ctx, ctx.building.id, work) : withUser(ctx, work);
    // Sent right behind the lock: the database runs it once the lock is held, with no extra trip.
    const lookUp = ctx.store.idempotencyKeys.findOne(claim);
    return (await Promise.all([writing, lookUp]))[0];
  });
}
