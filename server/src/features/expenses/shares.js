import {
  SHARE_REASONS,
  billableUnits,
  categoryNameIn,
  periodOf,
  previewOf,
  reshare,
} from '@sullam/ledger';
import { intersection } from 'es-toolkit';
import { changeEntries } from '../../books/entries.js';
import { refuse } from '../../shared/refusals.js';
import { rebill } from '../charges/rebill.js';
import { raiseCharges, sharesFor } from '../charges/service.js';
import { liveCharges, voidCharges } from '../corrections/charges.js';
import { allUnits } from '../units/lookup.js';

export const chargesOf = (ctx, { id, split }) =>
  liveCharges(ctx, { sourceId: id, kind: 'expenseShare', period: periodOf(split.dueDate) });

// A share is named by its category alone, which a member may see even with expenses hidden.
const sourceOf = ({ building }, { id, category, split }) => ({
  kind: 'expenseShare',
  sourceId: id,
  name: categoryNameIn(building, category),
  ownersPay: split.ownersPay,
});

const draftsOf = ({ dueDate, shares }) =>
  shares.map(({ unitId, amount }) => ({ unitId, amount, dueDate, period: periodOf(dueDate) }));

/** With the shares are kept the units that were `leftOut`, so that a repeat can tell them from new ones. */
function sharedAmong(units, plan) {
  const shares = sharesFor(units, plan);
  const billed = new Set(shares.map(({ unitId }) => unitId));
  const leftOut = billableUnits(units).filter(({ id }) => !billed.has(id));
  return { shares, leftOut: leftOut.map(({ id }) => id) };
}

/** Charges a new expense to the units, and gives the `split` to keep with it. */
export async function splitExpense(ctx, { id, category, amount, dueDate = ctx.today, ...plan }) {
  const units = await allUnits(ctx);
  const split = {
    dueDate,
    ownersPay: plan.ownersPay,
    ...sharedAmong(units, { ...plan, total: amount }),
  };
  await raiseCharges(ctx, units, sourceOf(ctx, { id, category, split }), draftsOf(split));
  return split;
}

/** The saved shares, with those marked whose charge an admin has since voided. */
export async function sharesOf(ctx, expense) {
  if (!expense.split) return [];
  const live = previewOf(await chargesOf(ctx, expense));
  return expense.split.shares.map((share) => ({
    ...share,
    voided: Boolean(share.voided || (share.amount > 0 && !live[share.unitId])),
  }));
}

/**
 * For an edit that chooses a split's mode, units or amounts anew: the new `split`, and each unit's
 * share `before` and `after`. A split keeps its due date, and who pays it.
 */
export async function replanOf(ctx, expense, plan) {
  if (!plan.splitMode && !plan.unitIds && !plan.customAmounts) return null;
  const { splitMode = expense.splitMode, amount: total = expense.amount } = plan;
  if (!splitMode) refuse('invalid_input', { fields: { splitMode: 'required' } });
  const { dueDate = ctx.today, ownersPay } = expense.split ?? plan;
  const { shares, leftOut } = sharedAmong(await allUnits(ctx), { ...plan, splitMode, total });
  // A unit that was added after the expense is still new to a repeat of it.
  const known = expense.split?.leftOut?.concat(expense.split.shares.map(({ unitId }) => unitId));
  return {
    split: { dueDate, ownersPay, shares, leftOut: intersection(leftOut, known ?? leftOut) },
    before: previewOf(expense.split ? await chargesOf(ctx, expense) : []),
    after: previewOf(shares),
  };
}

async function resharedSplit(ctx, expense, { amount }) {
  const shares = await sharesOf(ctx, expense);
  return { ...expense.split, shares: reshare(shares, amount) };
}

/** Makes the units' charges those of the `edited` expense, and gives the `split` to keep with it. */
export async function followExpense(ctx, expense, edited, newSplit) {
  const charges = expense.split ? await chargesOf(ctx, expense) : [];
  if (!edited.splitMode) {
    await voidCharges(ctx, charges, SHARE_REASONS.replaced);
    return null;
  }
  const name = categoryNameIn(ctx.building, edited.category);
  const named =
    edited.category === expense.category
      ? charges
      : await changeEntries(ctx, 'charges', charges, () => ({ name }));
  if (!newSplit && edited.amount === expense.amount) return expense.split;

  const split = newSplit ?? (await resharedSplit(ctx, expense, edited));
  await rebill(ctx, await allUnits(ctx), sourceOf(ctx, { ...edited, split }), {
    charges: named,
    drafts: draftsOf(split),
    voidReason: SHARE_REASONS.replaced,
  });
  return split;
}
