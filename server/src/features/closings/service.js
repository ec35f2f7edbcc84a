import { closedThrough } from '@sullam/ledger';
import { fundOn } from '../../books/journal.js';
import { checkSeen } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { presentBuilding } from '../buildings/present.js';

export async function closeBooks(ctx) {
  const { store, building, body, today } = ctx;
  const { through } = body;
  const day = closedThrough(building);
  if (through === day) return presentBuilding(ctx);
  if (through >= today) refuse('day_not_past', { field: 'through' });
  if (day && through < day) refuse('period_closed', { field: 'through', day });
  const pending = { buildingId: building.id, status: 'pending', date: { lte: through } };
  if (await store.payments.count(pending)) refuse('payments_pending', { field: 'through' });

  ctx.change({ closings: [...building.closings, through] });
  const amount = await fundOn(ctx, through);
  ctx.log('books.closed', { day: through, amount });
  return presentBuilding(ctx);
}

/** Undoes the last closing only, so that mending one year leaves the earlier ones closed. */
export function reopenBooks(ctx) {
  const { building, body } = ctx;
  const day = closedThrough(building);
  checkSeen({ closedThrough: day }, body);
  if (day) {
    ctx.change({ closings: building.closings.slice(0, -1) });
    ctx.log('books.reopened', { day, reason: body.reason });
  }
  return presentBuilding(ctx);
}
