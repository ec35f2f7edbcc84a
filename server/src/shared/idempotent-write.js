import { field } from '@sullam/ledger';
import { omit } from 'es-toolkit';
import { admit } from './access.js';
import { digest } from './hash.js';
import { refuse } from './refusals.js';
import { inTransaction, isExpired, withBuilding } from './write.js';

const lastInLine = new Map();

/** Writes for one lock queue here, so that a busy building cannot take every connection. */
function inLine(lockId, write) {
  const turn = (lastInLine.get(lockId) ?? Promise.resolve()).then(write);
  const leave = () => lastInLine.get(lockId) === left && lastInLine.delete(lockId);
  const left = turn.then(leave, leave);
  lastInLine.set(lockId, left);
  return turn;
}

async function withUser(ctx, work) {
  await ctx.store.users.lock({ id: ctx.user.id });
  return work(ctx);
}

/** Runs a route's write once for its key. The lock makes a simultaneous replay wait its turn. */
export function idempotentWrite(route, req, outer) {
  const key =
    field.id.safeParse(req.get('idempotency-key')).data ?? refuse('idempotency_key_required');
  const claim = { userId: outer.user.id, key };
  const buildingId = outer.building?.id ?? null;
  const upload = req.file && digest(req.file.buffer);
  const fingerprint = digest(JSON.stringify([route.on, outer.params, outer.body, upload]));

  async function once(ctx, first) {
    // A write that got in ahead may have removed this caller, or changed their role.
    if (!buildingId || ctx.building.revision !== outer.building.revision) {
      Object.assign(ctx, omit(await admit(route, req, ctx), ['building', 'params']));
    }
    if (first)
      return first.fingerprint === fingerprint ? first.answer : refuse('idempotency_conflict');
    if (buildingId && !route.whenExpired && isExpired(ctx)) refuse('building_read_only');

    const answer = await route.run(ctx);
    ctx.withCommit(() =>
      ctx.store.idempotencyKeys.insertMany([{ buildingId, fingerprint, answer, ...claim }]),
    );
    return answer;
  }

  async function write(ctx) {
    const work = async (locked) => once(locked, await lookUp);
    const writing = buildingId ? withBuilding(ctx, buildingId, work) : withUser(ctx, work);
    // Sent right behind the lock: the database runs it once the lock is held, with no extra trip.
    const lookUp = ctx.store.idempotencyKeys.findOne(claim, { fields: ['fingerprint', 'answer'] });
    return (await Promise.all([writing, lookUp]))[0];
  }

  return inLine(buildingId ?? claim.userId, () => inTransaction(outer, write));
}
