import { randomInt } from 'node:crypto';
import { CODE_LENGTH, parseIdentifier } from '@sullam/ledger';
import { keyedDigest } from '../../shared/hash.js';
import { refuse } from '../../shared/refusals.js';
import { WORDING } from '../../wording/index.js';

const CODE_LIFE_MS = 10 * 60 * 1000;
const LOCK_MS = 15 * 60 * 1000;
const WRONG_CODES_ALLOWED = 5;

/** Gives `decide` the identifier's locked record, and saves the `patch` that it returns. */
async function withRecord({ store, settings, now, body }, decide) {
  const contact = parseIdentifier(body.identifier, body.country);
  const where = { identifierHash: keyedDigest(settings.authSecret, contact.value) };
  const hashOf = (code) => keyedDigest(settings.authSecret, `${contact.value}:${code}`);

  const { refusal } = await store.transaction(async ({ signInCodes }) => {
    await signInCodes.insertIfNew({ ...where, expiresAt: now, wrongCount: 0 });
    const record = await signInCodes.lock(where);
    if (record.lockedUntil > now) refuse('locked_out');
    const outcome = decide(record, hashOf);
    await signInCodes.update(where, outcome.patch);
    return outcome;
  });
  // Refused only after the commit, or a wrong guess would be rolled back uncounted.
  return refusal ? refuse(refusal, { field: 'code' }) : contact;
}

export async function sendCode(ctx) {
  const { body, now, mailer, sms, logger } = ctx;
  const sender = body.identifier.includes('@') ? mailer : sms;
  if (!sender) refuse('phone_unavailable', { field: 'identifier' });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const contact = await withRecord(ctx, (_, hashOf) => ({
    patch: { codeHash: hashOf(code), expiresAt: new Date(now.getTime() + CODE_LIFE_MS) },
  }));
  try {
    await sender.send({ to: contact.value, ...WORDING[body.locale ?? 'ar'].signInCode(code) });
  } catch (error) {
    logger.error({ by: contact.kind, cause: error.code ?? error.message }, 'code not delivered');
    refuse('delivery_failed');
  }
  return { sentTo: contact.value };
}

/** Uses up the code in the request, and gives the email or phone that it proves. */
export function spendCode(ctx) {
  const { body, now } = ctx;
  return withRecord(ctx, (record, hashOf) => {
    if (record.codeHash === hashOf(body.code)) {
      if (record.expiresAt <= now) return { patch: {}, refusal: 'code_expired' };
      return { patch: { codeHash: null, wrongCount: 0 } };
    }
    const wrongCount = record.wrongCount + 1;
    const lock = { codeHash: null, wrongCount: 0, lockedUntil: new Date(now.getTime() + LOCK_MS) };
    return {
      patch: wrongCount < WRONG_CODES_ALLOWED ? { wrongCount } : lock,
      refusal: 'code_wrong',
    };
  });
}
