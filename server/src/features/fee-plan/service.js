import {
  billableUnits,
  cycleOf,
  feesUnder,
  overMonths,
  sumOf,
  versionOfPlans,
} from '@sullam/ledger';
import { omit } from 'es-toolkit';
import { changesTo, checkSeen } from '../../shared/changes.js';
import { found, refuse } from '../../shared/refusals.js';
import { setAutoDues } from '../dues/automatic.js';
import { checkUnitIds } from '../units/lookup.js';
import { addPlan, billingOf, plansOf, removePlans, termsOf } from './plans.js';
import { showFeePlan } from './reading.js';

function checkBillable(units, plan) {
  if (billableUnits(units).length === 0) return;
  const fees = feesUnder(units, plan);
  const entered = sumOf(fees.filter(({ unitId }) => !(unitId in plan.fixedFees)));
  if (plan.splitMode === 'custom' && entered !== plan.total) refuse('custom_mismatch', { entered });
}

const logPlans = async (ctx, action, details) =>
  ctx.log(action, { ...details, subject: 'fee-plan', version: versionOfPlans(await plansOf(ctx)) });

/** A change is a new plan from its month on. It keeps the cycle and the fixed fees unless it names them. */
export async function setFeePlan(ctx, request) {
  const { id, from, automatic } = request;
  const { plans, units } = await billingOf(ctx);
  checkSeen({ version: versionOfPlans(plans) }, request);
  checkUnitIds(units, request);
  const { plan } = cycleOf(plans, from);
  const before = termsOf(plan ?? {});
  const { cycleMonths, fixedFees } = overMonths(before, request.cycleMonths ?? before.cycleMonths);
  const kept = omit(fixedFees, Object.keys(request.customAmounts ?? {}));
  const terms = termsOf({ cycleMonths, fixedFees: kept, ...request });
  checkBillable(units, terms);
  await addPlan(ctx, { from, ...terms }, { id });
  await logPlans(ctx, 'feePlan.changed', {
    period: from,
    amount: terms.amountPerUnit ?? terms.total,
    ...(plan && changesTo(before, terms)),
  });
  if (automatic !== undefined) await setAutoDues(ctx, automatic);
}

export async function changeFeePlan(ctx) {
  await setFeePlan(ctx, ctx.body);
  return showFeePlan(ctx, ctx.body.from);
}

export async function cancelFeePlan(ctx) {
  const { from } = found((await plansOf(ctx)).find(({ id }) => id === ctx.params.planId));
  if (!(await removePlans(ctx, { firstPeriod: from }))) refuse('only_fee_plan');
  await logPlans(ctx, 'feePlan.cancelled', { period: from });
  return showFeePlan(ctx);
}
