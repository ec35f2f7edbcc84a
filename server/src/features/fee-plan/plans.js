import { randomUUID } from 'node:crypto';
import { cyclesOf, withFactors } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { allUnits } from '../units/lookup.js';

const NO_TERMS = {
  amountPerUnit: null,
  total: null,
  splitMode: null,
  customAmounts: null,
  fixedFees: {},
  cycleMonths: 1,
};

export const termsOf = (plan) => ({
  ...NO_TERMS,
  ...pick(
    plan,
    Object.keys(NO_TERMS).filter((key) => plan[key]),
  ),
});

/** The building's plans by their first months. Of several from one month, the last stands. */
export async function plansOf({ store, building }) {
  const rows = await store.feePlans.find(
    { buildingId: building.id },
    { order: ['firstPeriod', 'seq'] },
  );
  return rows
    .filter(({ firstPeriod }, i) => firstPeriod !== rows[i + 1]?.firstPeriod)
    .map((row) => ({
      id: row.id,
      from: row.firstPeriod,
      runId: row.runId,
      madeByRun: Boolean(row.runId),
      ...pick(row, Object.keys(NO_TERMS)),
    }));
}

/** All that dues are worked out from: the `plans`, the `types`, and the `units` with their factors. */
export async function billingOf(ctx) {
  const [plans, types, units] = await Promise.all([
    plansOf(ctx),
    ctx.store.unitTypes.find(
      { buildingId: ctx.building.id },
      { order: ['seq'], fields: ['id', 'name', 'factor'] },
    ),
    allUnits(ctx),
  ]);
  return { plans, types, units: withFactors(units, types) };
}

async function followPlans(ctx) {
  ctx.change({ cycles: cyclesOf(await plansOf(ctx)) });
  ctx.touchAll();
}

export async function addPlan(ctx, plan, { id = randomUUID(), runId = null } = {}) {
  await ctx.store.feePlans.insert({
    id,
    buildingId: ctx.building.id,
    firstPeriod: plan.from,
    ...termsOf(plan),
    total: plan.total ?? null,
    runId,
  });
  await followPlans(ctx);
}

/** Removes the plans that match, unless they are all that the building has. Says whether it did. */
export async function removePlans(ctx, where) {
  const { store, building } = ctx;
  const own = { buildingId: building.id };
  if ((await store.feePlans.count({ ...own, ...where })) === (await store.feePlans.count(own)))
    return false;
  await store.feePlans.remove({ ...own, ...where });
  await followPlans(ctx);
  return true;
}
