import { randomUUID } from 'node:crypto';
import {
  addMonths,
  billableUnits,
  cycleOf,
  duesDrafts,
  feesAskedFor,
  hasAmounts,
  matchesPreview,
  previewOf,
  splitAmong,
} from '@sullam/ledger';
import { isEqual, partition, pick, pickBy } from 'es-toolkit';
import { refuse } from '../../shared/refusals.js';
import { billingOf } from '../fee-plan/plans.js';
import { checkUnitIds } from '../units/lookup.js';
import { readMonth } from './month.js';
import { rememberRun } from './remember.js';
import { dueDateOf, saveRun } from './runs.js';

/** A plan as the fields of a request that would bill the same. */
function choicesOf(units, { fixedFees, amountPerUnit, total, splitMode, customAmounts }) {
  const [leftOut, unitIds] = partition(
    billableUnits(units).map(({ id }) => id),
    (id) => fixedFees[id] === 0,
  );
  const own = { [splitMode ? 'fixedFees' : 'overrides']: pickBy(fixedFees, Boolean) };
  return {
    unitIds,
    leftOut,
    ...own,
    ...pickBy({ amountPerUnit, total, splitMode, customAmounts }, Boolean),
  };
}

export async function showDuesDraft(ctx) {
  const { period } = ctx.query;
  const { plans, units } = await billingOf(ctx);
  const month = period && (await readMonth(ctx, cycleOf(plans, period)));
  const plan = month?.cycle.plan ?? plans.at(-1);
  return {
    choices: plan ? choicesOf(units, plan) : null,
    billed: previewOf(month?.charges ?? []),
    taken: (month?.charges ?? []).map((charge) => pick(charge, ['unitId', 'period', 'months'])),
    excused: [...(month?.excused ?? [])],
    dueDate: month?.dueDate ?? null,
    version: month?.version ?? null,
  };
}

/** The request's fees. What was previewed is what is saved, or nothing is. */
function checkedFees(units, { cycle, charges, version }, request) {
  checkUnitIds(units, request);
  if (!cycle.plan && !hasAmounts(request)) refuse('no_dues_to_repeat');
  if (request.splitMode === 'custom' && !request.fixedFees) splitAmong(units, request);
  const fees = feesAskedFor(units, cycle.plan, request);
  if (fees.length === 0) refuse('no_units_chosen');

  const [theirs, yours] = [previewOf(charges), request.previewed ?? previewOf(fees)];
  const isUnseen = version && request.seen && request.seen.version !== version;
  if (isUnseen && !isEqual(theirs, request.seen.version ? { ...theirs, ...yours } : yours))
    refuse('dues_conflict', { period: cycle.period, version, theirs, yours });
  if (request.previewed && !matchesPreview(fees, request.previewed)) refuse('units_changed');
  return fees;
}

async function billCycle(ctx, period, request, { id = randomUUID(), dueDate }) {
  const billing = await billingOf(ctx);
  const month = await readMonth(ctx, cycleOf(billing.plans, period));
  const fees = checkedFees(billing.units, month, request);
  const missing = duesDrafts(fees, month.cycle, month.charges, request.overrides);
  // Someone whom an admin has excused is billed only by name, or with amounts.
  const isNamed = (unitId) =>
    hasAmounts(request) || request.unitIds || unitId in (request.overrides ?? {});
  const drafts = missing.filter(({ unitId, amount }) =>
    month.excused.has(unitId) ? amount > 0 && isNamed(unitId) : amount > 0 || isNamed(unitId),
  );
  if (drafts.length > 0) {
    await rememberRun(ctx, billing, month, request, { id, drafts });
    await saveRun(ctx, billing.units, month, { id, drafts, dueDate });
  }
  return {
    month,
    created: drafts.filter(({ amount }) => amount > 0).length,
    skipped: fees.length - missing.length,
  };
}

export async function generateDues(ctx) {
  const { body } = ctx;
  const { through = body.period } = body;
  const outcome = { created: 0, skipped: 0, dueDate: body.dueDate };
  for (let { period } = body; period <= through;) {
    const { month, created, skipped } = await billCycle(
      ctx,
      period,
      body,
      period === body.period ? body : {},
    );
    outcome.created += created;
    outcome.skipped += skipped;
    outcome.dueDate ??= dueDateOf(ctx, month);
    period = addMonths(month.cycle.period, month.cycle.months);
  }
  return outcome;
}
