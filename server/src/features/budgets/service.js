import {
  NO_BUDGET,
  addDays,
  budgetFee,
  cycleOf,
  feeBasisOf,
  monthsAfter,
  periodOf,
  plannedSpending,
  spanIn,
  sumOf,
} from '@sullam/ledger';
import { omit, pick, pickBy, union } from 'es-toolkit';
import { checkYearOpen } from '../../books/closed.js';
import { editOf } from '../../shared/changes.js';
import { firstDayOfBooks } from '../buildings/opening.js';
import { checkCategory } from '../categories/service.js';
import { billingOf } from '../fee-plan/plans.js';
import { spendingIn } from '../reports/sums.js';

const asAmounts = (sums) => Object.fromEntries(sums.map((sum) => [sum.category, sum.amount]));

async function budgetOf({ store, building }, year) {
  const row = await store.budgets.findOne({ buildingId: building.id, year });
  return pick(row ?? NO_BUDGET, Object.keys(NO_BUDGET));
}

/** The year's budget beside the sums that `spent()` gives, category by category, or null if it has none. */
export async function againstBudget(ctx, year, spent) {
  const { spending, ...budget } = await budgetOf(ctx, year);
  const planned = plannedSpending({ spending });
  if (planned === 0) return null;
  const sums = await spent();
  const actual = asAmounts(sums);
  const lines = union(Object.keys(spending), Object.keys(actual))
    .map((key) => ({ category: key, planned: spending[key] ?? 0, spent: actual[key] ?? 0 }))
    .sort((a, b) => b.planned - a.planned || b.spent - a.spent);
  return { year, ...budget, planned, spent: sumOf(sums), lines };
}

/** The spending that dues did not pay for: a repair's, and what was split among the units. */
const billedApartIn = ({ store, building }, date) =>
  store.expenses.sums(
    {
      buildingId: building.id,
      date,
      voidReason: null,
      anyOf: [{ collectionId: { isSet: true } }, { splitMode: { isSet: true } }],
    },
    { by: ['category'] },
  );

const earnedIn = ({ store, building }, date) =>
  store.incomes.sums({ buildingId: building.id, date, voidReason: null, category: null });

/**
 * What a budget starts from: the year before, or the last twelve months if that has not ended or
 * had no books. Nobody plans for a count's shortage or surplus.
 */
async function startingPoint(ctx, firstDay) {
  const beganOn = await firstDayOfBooks(ctx);
  const to = beganOn < firstDay && firstDay <= ctx.today ? addDays(firstDay, -1) : ctx.today;
  const from = [monthsAfter(addDays(to, 1), -12), beganOn].sort()[1];
  const days = { gte: from, lte: to };
  const [spending, apart, incomes] = await Promise.all(
    [spendingIn, billedApartIn, earnedIn].map((sums) => sums(ctx, days)),
  );
  return {
    from,
    to,
    spending: omit(asAmounts(spending), ['shortage']),
    billedApart: asAmounts(apart),
    otherIncome: sumOf(incomes),
  };
}

export async function showBudget(ctx) {
  const { building } = ctx;
  const { year } = ctx.params;
  const [first, last] = spanIn(building, year);
  const [budget, { plans, units }, lastYear] = await Promise.all([
    budgetOf(ctx, year),
    billingOf(ctx),
    startingPoint(ctx, first),
  ]);
  const basis = feeBasisOf(units, cycleOf(plans, periodOf(last)).plan);
  return { year, ...budget, basis, fee: budgetFee(budget, basis, building.decimals), lastYear };
}

export async function changeBudget(ctx) {
  const { store, building, body } = ctx;
  const where = { buildingId: building.id, year: ctx.params.year };
  const spending = body.spending && pickBy(body.spending, Boolean);
  for (const category of Object.keys(spending ?? {})) checkCategory(ctx, category);
  const stored = await budgetOf(ctx, where.year);
  const changes = editOf(stored, { ...body, spending });
  if (changes) {
    checkYearOpen(ctx, where.year);
    const budget = { ...stored, ...changes.after };
    await store.budgets.remove(where);
    await store.budgets.insert({ ...where, ...budget });
    ctx.log('budget.changed', { year: where.year, ...changes });
  }
  return showBudget(ctx);
}
