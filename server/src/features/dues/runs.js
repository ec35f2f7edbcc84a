import { randomUUID } from 'node:crypto';
import { dueDateIn, monthsOf, periodRuns, sumOf } from '@sullam/ledger';
import { raiseCharges } from '../charges/service.js';

/** The months that have a run which stands. */
export async function billedRunsOf({ store, building }) {
  const runs = await store.duesRuns.find(
    { buildingId: building.id, voidReason: null },
    { fields: ['period', 'months'] },
  );
  return periodRuns(runs.flatMap(monthsOf));
}

/** A cycle's due date: the one that it was first billed with, or else the building's usual one. */
export const dueDateOf = ({ building }, month) =>
  month.dueDate ?? dueDateIn(month.cycle.period, building.dueDay);

/** Bills these drafts for a cycle. Those of zero excuse their units from it. */
export async function saveRun(
  ctx,
  units,
  month,
  { id = randomUUID(), drafts, dueDate = dueDateOf(ctx, month) },
) {
  const { period, months } = month.cycle;
  // What is left of a cycle falls due no sooner than its own first month.
  const dated = drafts.map((draft) => ({
    ...draft,
    dueDate:
      draft.period === period
        ? dueDate
        : [dueDate, dueDateIn(draft.period, ctx.building.dueDay)].sort().pop(),
  }));
  const charges = await raiseCharges(ctx, units, { kind: 'dues', sourceId: id }, dated);
  const excused = drafts.filter(({ amount }) => amount === 0).map(({ unitId }) => unitId);
  await ctx.store.duesRuns.insert({
    id,
    buildingId: ctx.building.id,
    period,
    months,
    dueDate,
    excused,
  });
  ctx.change({ billedRuns: await billedRunsOf(ctx) });
  ctx.log('dues.generated', {
    subject: period,
    period,
    months,
    count: charges.length,
    amount: sumOf(charges),
  });
  return charges;
}
