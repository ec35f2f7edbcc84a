import { finished } from 'node:stream';
import { Unavailable } from './unavailable.js';

/** A step that gives long work `ctx.hungUp`: a signal that nobody is waiting for it any more. */
export function noteHangUp(req, res) {
  const hangUp = new AbortController();
  finished(res, () => hangUp.abort(new Unavailable('The caller has gone')));
  res.locals.ctx.hungUp = hangUp.signal;
}
