import { closedThrough, isClosedOn, spanIn } from '@sullam/ledger';
import { isEqual } from 'es-toolkit';
import { refuse } from '../shared/refusals.js';

/**
 * The one check of closed books. `before` and `after` are what some rows give to the figures, each
 * from its `day` on, and must be the same up to the closed day. `field` is the input to blame.
 */
export function checkOpen({ building }, before, after, field) {
  const [was, is] = [before, after].map((all) =>
    all.filter(({ day }) => isClosedOn(building, day)),
  );
  if (isEqual(was, is)) return;
  // Another date helps only if nothing that is in the closed books has to leave them.
  const canRedate = Boolean(field) && was.length === 0;
  refuse('period_closed', { day: closedThrough(building), ...(canRedate && { field, canRedate }) });
}

/** For what a year's accounts take from no one day: its budget, and where it begins and ends. */
export const checkYearOpen = (ctx, year) =>
  checkOpen(ctx, [{ day: spanIn(ctx.building, year)[1] }], []);

/** What these units' opening balances give to the figures. */
export const openingFigures = (units, { openedOn }) =>
  units
    .filter(({ openingBalance }) => openingBalance)
    .map(({ id, openingBalance }) => ({ id, day: openedOn, amount: openingBalance }));
