import { pickBy } from 'es-toolkit';
import { isNewDay, startDayNow } from '../features/buildings/new-day.js';
import { ACCESS_RULES, admit } from './access.js';
import { idempotentWrite } from './idempotent-write.js';
import { parseInput } from './parse-input.js';
import { atOneMoment } from './read.js';
import { readBody } from './read-body.js';
import { within } from './within.js';

const USUAL_SECONDS = 18;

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
 *   before(parts)  steps to run with `(req, res)` once the caller is admitted
 *   status         201 for a create
 *   seconds        how long it may take before the answer is 503
 *   whenExpired    a write that goes on working in a read-only building
 *   storesNothing  a POST that only answers, and so needs no idempotency key
 *   waitsFirst     a read of a building that calls `atOneMoment` itself, after waiting its turn
 */
export function mountRoute(app, route, parts) {
  if (!ACCESS_RULES.includes(route.access)) throw new Error(`${route.on} declares no access rule`);
  const { method, path } = addressOf(route);
  const isWrite = method !== 'get' && !route.storesNothing && !path.startsWith('/auth/');
  const steps = [route.body ? readBody : [], route.before?.(parts) ?? []].flat();

  async function serve(req, res) {
    const now = new Date(parts.clock.now());
    // Phones set their idea of "today" by this, whatever their own clock says.
    res.setHeader('Date', now.toUTCString()).setHeader('Cache-Control', 'no-store');
    const admitted = async () => ({
      ...parts,
      now,
      ...(await admit(route, req, { ...parts, now })),
    });
    let ctx = await admitted();
    // A new day may end the caller's tenancy.
    if (ctx.building && isNewDay(ctx)) ctx = await startDayNow(parts, ctx.building).then(admitted);
    res.locals.ctx = ctx;
    for (const step of steps) await step(req, res);

    ctx.params = { ...ctx.params, ...parseInput(route.params, ctx.params) };
    // `?period=` with no value filters nothing.
    ctx.query = route.query && parseInput(route.query, pickBy(req.query, Boolean));
    ctx.body = parseInput(route.body, req.body);
    if (isWrite) return idempotentWrite(route, req, ctx);
    if (!ctx.building) return { answer: await route.run(ctx) };
    return route.waitsFirst ? route.run(ctx) : atOneMoment(ctx, route.run);
  }

  app[method](path, async (req, res) => {
    const { answer, revision, keys } = await within(
      route.seconds ?? USUAL_SECONDS,
      serve(req, res),
    );
    if (revision != null) res.set('Revision', revision);
    if (keys) res.set('Recent-Keys', keys.join());
    if (route.send) await route.send(res, answer, res.locals.ctx);
    else res.status(route.status ?? 200).json(answer);
  });
}
