import { randomInt } from 'node:crypto';
import { CODE_LENGTH, parseIdentifier } from '@sullam/ledger';
import { keyedDigest } from '../../shared/hash.js';
import { refuse } from '../../shared/refusals.js';
import { within } from '../../shared/within.js';
import { WORDING } from '../../wording/index.js';
import { senderFor } from '../messages/sender.js';

const CODE_LIFE_MS = 10 * 60 * 1000;
const LOCK_MS = 15 * 60 * 1000;
const WRONG_CODES_ALLOWED = 5;
// A dead relay must fail before the app's own request times out.
const SEND_SECONDS = 12;
const NO_CODE = { codeHash: null, wrongCount: 0 };

export const contactIn = ({ identifier, country }) => parseIdentifier(identifier, country);

const recordOf = ({ settings }, to) => ({ identifierHash: keyedDigest(settings.authSecret, to) });
const hashOf = ({ settings }, to, code) => keyedDigest(settings.authSecret, `${to}:${code}`);

async function lockRecord(ctx, to) {
  const record = await ctx.store.signInCodes.lock(recordOf(ctx, to));
  return record?.lockedUntil > ctx.now ? refuse('locked_out') : record;
}

export async function sendCode(ctx) {
  const { body, now, logger } = ctx;
  const { kind, value: to } = contactIn(body);
  const sender = senderFor(ctx, to) ?? refuse('phone_unavailable', { field: 'identifier' });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await ctx.store.transaction(async (store) => {
    const expiresAt = new Date(now.getTime() + CODE_LIFE_MS);
    await store.signInCodes.insertIfNew({ ...recordOf(ctx, to), expiresAt, wrongCount: 0 });
    await lockRecord({ ...ctx, store }, to);
    await store.signInCodes.update(recordOf(ctx, to), {
      codeHash: hashOf(ctx, to, code),
      expiresAt,
    });
  });
  try {
    await within(
      SEND_SECONDS,
      sender.send({ to, ...WORDING[body.locale ?? 'ar'].signInCode(code) }),
    );
  } catch (error) {
    logger.error({ by: kind, cause: error.message }, 'code not delivered');
    refuse('delivery_failed');
  }
  return { sentTo: to };
}

/** What is wrong with a code, if anything. A guess counts only where there is a code to guess. */
async function judge(ctx, { to, code }) {
  const { store, now } = ctx;
  const record = await lockRecord(ctx, to);
  const isLive = record?.codeHash && record.expiresAt > now;
  if (record?.codeHash === hashOf(ctx, to, code)) return isLive ? null : 'code_expired';
  if (isLive) {
    const wrongCount = record.wrongCount + 1;
    const lock = { ...NO_CODE, lockedUntil: new Date(now.getTime() + LOCK_MS) };
    await store.signInCodes.update(
      recordOf(ctx, to),
      wrongCount < WRONG_CODES_ALLOWED ? { wrongCount } : lock,
    );
  }
  return 'code_wrong';
}

/** Checks these codes, each `{ to, code, field }`. If all are right, it uses up the `spent` ones. */
export async function spendCodes(ctx, proofs, spent = proofs) {
  const fault = await ctx.store.transaction(async (store) => {
    for (const proof of proofs) {
      const code = await judge({ ...ctx, store }, proof);
      if (code) return { code, field: proof.field };
    }
    for (const { to } of spent) await store.signInCodes.update(recordOf(ctx, to), NO_CODE);
    return null;
  });
  // Refused only after the commit, or a wrong guess would be rolled back uncounted.
  if (fault) refuse(fault.code, { field: fault.field });
}
