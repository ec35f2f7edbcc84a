import { pickBy } from 'es-toolkit';
import express from 'express';
import { ACCESS_RULES, admit } from './access.js';
import { idempotentWrite } from './idempotent-write.js';
import { parseInput } from './parse-input.js';

// 2,000 units with the longest Arabic names fit. A body is read whatever type it claims, so that
// a script's forgotten header never turns it into an empty one.
const readJson = express.json({ limit: '3mb', type: () => true });

/** `'POST B/dues'` as `{ method, path }`, where `B` stands for one building. */
export function addressOf({ on }) {
  const [method, path] = on.split(' ');
  return { method: method.toLowerCase(), path: path.replace(/^B/, '/buildings/:id') };
}

/**
 * Mounts one declared route:
 *   on, summary    the address, and a line for the API reference
 *   access         one of ACCESS_RULES
 *   body, query    the schemas of its input, with `params` for path parts that are no ids
 *   run(ctx)       the service; its result is the answer, or goes to `send(res, result, ctx)`
 *   before(parts)  middleware to run once the caller is admitted
 *   status         201 for a create
 *   whenExpired    a write that goes on working in a read-only building
 *   snapshot       a read whose queries must see one moment
 */
export function mountRoute(app, route, parts) {
  if (!ACCESS_RULES.includes(route.access)) throw new Error(`${route.on} declares no access rule`);
  const { method, path } = addressOf(route);
  const isWrite = method !== 'get' && !path.startsWith('/auth/');

  async function identify(req, res, next) {
    const ctx = { now: new Date(parts.clock.now()), ...parts };
    // Phones set their idea of "today" by this, whatever their own clock says.
    res.setHeader('Date', ctx.now.toUTCString()).setHeader('Cache-Control', 'no-store');
    res.locals.ctx = Object.assign(ctx, await admit({ access: route.access, isWrite }, req, ctx));
    next();
  }

  function run(req, ctx) {
    if (isWrite) return idempotentWrite(route, req, ctx);
    return route.snapshot
      ? ctx.store.snapshot((store) => route.run({ ...ctx, store }))
      : route.run(ctx);
  }

  async function answer(req, res) {
    const { ctx } = res.locals;
    Object.assign(ctx.params, parseInput(route.params, ctx.params));
    // `?period=` with no value filters nothing.
    ctx.query = route.query && parseInput(route.query, pickBy(req.query, Boolean));
    ctx.body = parseInput(route.body, req.body);
    const result = await run(req, ctx);
    if (route.send) await route.send(res, result, ctx);
    else res.status(route.status ?? 200).json(result);
  }

  app[method](path, identify, route.body ? readJson : [], route.before?.(parts) ?? [], answer);
}
