import {
  billableUnits,
  cycleOf,
  hasAmounts,
  periodsIn,
  previewOf,
  shareBeforeNewcomers,
  withOwnFees,
} from '@sullam/ledger';
import { isEqual, partition } from 'es-toolkit';
import { addPlan, plansOf, removePlans, termsOf } from '../fee-plan/plans.js';

async function saveIfNew(ctx, before, after, runId) {
  if (!before || !isEqual(termsOf(before), termsOf(after))) await addPlan(ctx, after, { runId });
}

/** Gives these units these fees from this cycle on, under the plans already set for later months too. */
export async function keepOwnFees(ctx, { plans, units }, month, amounts, runId) {
  const { plan, period } = month.cycle;
  const billed = previewOf(month.charges);
  const hasNewcomers = plan && shareBeforeNewcomers(units, plan, billed);
  const newcomers = hasNewcomers ? Object.keys(amounts).filter((id) => !billed[id]) : [];
  const affected = [
    ...(plan ? [{ ...plan, from: period }] : []),
    ...plans.filter(({ from }) => from > period),
  ];
  for (const one of affected)
    await saveIfNew(ctx, one, withOwnFees(units, one, amounts, newcomers), runId);
}

function planFrom(request, units, { period, plan }) {
  const chosen = request.unitIds && new Set(request.unitIds);
  const leftOut = billableUnits(units).filter(({ id }) => chosen && !chosen.has(id));
  const fixedFees = {
    ...request.fixedFees,
    ...Object.fromEntries(leftOut.map(({ id }) => [id, 0])),
  };
  const terms = termsOf({ ...request, fixedFees, cycleMonths: plan?.cycleMonths });
  const overrides = Object.entries(request.overrides ?? {}).filter(
    ([id]) => !chosen || chosen.has(id),
  );
  return withOwnFees(units, { from: period, ...terms }, Object.fromEntries(overrides));
}

/** A plan that a run made goes with it, once no dues that were billed under it stand. */
export async function forgetVoidedRuns(ctx) {
  const [plans, runs] = await Promise.all([
    plansOf(ctx),
    ctx.store.duesRuns.find(
      { buildingId: ctx.building.id },
      { fields: ['id', 'period', 'voidReason'] },
    ),
  ]);
  const [voided, live] = partition(runs, ({ voidReason }) => voidReason);
  const inUse = live.map(({ period }) => cycleOf(plans, period).plan?.runId);
  await removePlans(ctx, { runId: voided.map(({ id }) => id).filter((id) => !inUse.includes(id)) });
}

/** Whether there is no plan, or only one that is left over from a first run that was voided. */
const startsAfresh = ({ building }, { plans }, { once }) =>
  plans.every(({ runId }) => runId && !once && building.billedRuns.length === 0);

function replacesPlan({ building }, month, request) {
  if (request.unitIds || request.once || month.charges.length > 0) return false;
  return (
    request.fromNowOn ||
    periodsIn(building.billedRuns).every((period) => period < month.cycle.period)
  );
}

/** Carries into the plan whatever of a run is meant to last. Call it before the run is saved. */
export async function rememberRun(ctx, billing, month, request, { id, drafts }) {
  const { cycle } = month;
  if (hasAmounts(request) && startsAfresh(ctx, billing, request)) {
    await addPlan(ctx, planFrom(request, billing.units, cycle), { runId: id });
    return forgetVoidedRuns(ctx);
  }
  if (hasAmounts(request) && replacesPlan(ctx, month, request))
    return saveIfNew(ctx, cycle.plan, planFrom(request, billing.units, cycle), id);
  if (!request.fromNowOn) return undefined;
  const typed = drafts.filter(
    ({ unitId }) => hasAmounts(request) || unitId in (request.overrides ?? {}),
  );
  return keepOwnFees(
    ctx,
    billing,
    month,
    Object.fromEntries(typed.map(({ unitId, amount }) => [unitId, amount])),
    id,
  );
}
