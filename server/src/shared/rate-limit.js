import { promisify } from 'node:util';
import { RuleError } from '@sullam/ledger';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { keyedDigest } from './hash.js';

const WINDOW_MS = 15 * 60 * 1000;

export const byAddress = (req) => ipKeyGenerator(req.ip);
export const byUser = (req, res) => res.locals.ctx.user.id;

/** At most `limit` requests in 15 minutes for each key, counted in the store for all processes. */
export function limiter({ store, clock, settings }, { name, limit, by, failuresOnly = false }) {
  const middleware = rateLimit({
    limit,
    windowMs: WINDOW_MS,
    legacyHeaders: false,
    skipSuccessfulRequests: failuresOnly,
    keyGenerator: (req, res) => keyedDigest(settings.authSecret, `${name}:${by(req, res)}`),
    handler: (req, res, next) => next(new RuleError('too_many_requests')),
    store: {
      async increment(key) {
        const now = clock.now();
        const { hits, resetsAt } = await store.countHit(
          key,
          new Date(now),
          new Date(now + WINDOW_MS),
        );
        return { totalHits: hits, resetTime: resetsAt };
      },
      // A lost refund only makes the limit stricter, and the answer has already gone.
      decrement: (key) => store.uncountHit(key).catch(() => {}),
      resetKey: (key) => store.rateLimits.remove({ key }),
    },
  });
  return promisify((req, res, next) => void middleware(req, res, next));
}
