import { cycleOf, monthAsSeen, previewOf, sumOf } from '@sullam/ledger';
import { keyBy, pickBy } from 'es-toolkit';
import { changesTo, checkSeen } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { rebill } from '../charges/rebill.js';
import { voidCharges } from '../corrections/charges.js';
import { billingOf } from '../fee-plan/plans.js';
import { setFeePlan } from '../fee-plan/service.js';
import { checkUnitIds } from '../units/lookup.js';
import { readMonth } from './month.js';
import { forgetVoidedRuns, keepOwnFees } from './remember.js';
import { billedRunsOf } from './runs.js';

/** A month as it was billed, which a later change of cycle does not alter. */
export async function readBilledMonth(ctx, plans, period) {
  const { runs } = await readMonth(ctx, { period });
  const run = runs.findLast(({ voidReason }) => !voidReason) ?? runs.at(-1);
  return readMonth(ctx, {
    ...cycleOf(plans, period),
    ...(run && { period: run.period, months: run.months }),
  });
}

async function monthToCorrect(ctx) {
  const billing = await billingOf(ctx);
  const month = await readBilledMonth(ctx, billing.plans, ctx.params.period);
  const runIds = month.runs.filter(({ voidReason }) => !voidReason).map(({ id }) => id);
  if (runIds.length === 0) refuse('already_voided', { reason: month.runs.at(-1)?.voidReason });
  if (ctx.body.seen?.version !== month.version) checkSeen(monthAsSeen(month), ctx.body);
  return { billing, month, runIds };
}

export async function voidDues(ctx) {
  const { reason } = ctx.body;
  const { month, runIds } = await monthToCorrect(ctx);
  const { period, months } = month.cycle;
  await ctx.store.duesRuns.update({ id: runIds }, { voidReason: reason, voidedOn: ctx.today });
  await voidCharges(ctx, month.charges, reason);
  await forgetVoidedRuns(ctx);
  ctx.change({ billedRuns: await billedRunsOf(ctx) });
  ctx.log('dues.voided', { period, months, amount: sumOf(month.charges), reason });
  return { voided: month.charges.length };
}

/** Changes a billed month in place. A unit that is not named, or is archived, keeps its amount. */
export async function correctDues(ctx) {
  const { reason, dueDate, fromNowOn, feePlan } = ctx.body;
  const { billing, month, runIds } = await monthToCorrect(ctx);
  const { period, months } = month.cycle;
  checkUnitIds(billing.units, ctx.body);
  const unitOf = keyBy(billing.units, ({ id }) => id);
  const chargeOf = keyBy(month.charges, ({ unitId }) => unitId);
  const amounts = pickBy(
    ctx.body.amounts ?? {},
    (amount, id) => !unitOf[id].archived && amount !== (chargeOf[id]?.amount ?? 0),
  );
  const drafts = billing.units.map(({ id }) => {
    const draft = chargeOf[id] ?? { unitId: id, amount: 0, period, months, dueDate: month.dueDate };
    return { ...draft, amount: amounts[id] ?? draft.amount, dueDate: dueDate ?? draft.dueDate };
  });

  const charges = Object.values(chargeOf);
  await rebill(
    ctx,
    billing.units,
    { kind: 'dues', sourceId: runIds[0] },
    { charges, drafts, voidReason: reason },
  );
  await ctx.store.duesRuns.update({ id: runIds }, { dueDate });
  if (fromNowOn) await keepOwnFees(ctx, billing, month, amounts, runIds[0]);
  if (feePlan) await setFeePlan(ctx, feePlan);
  const before = { amount: sumOf(charges), dueDate: month.dueDate, amounts: previewOf(charges) };
  const after = { amount: sumOf(drafts), dueDate, amounts: previewOf(drafts) };
  ctx.log('dues.corrected', { period, months, reason, ...changesTo(before, after) });
  return {
    changed: Object.keys(amounts).length,
    version: (await readMonth(ctx, month.cycle)).version,
  };
}
