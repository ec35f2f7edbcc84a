import { SHARE_REASONS, periodOf, previewOf, reshare } from '@sullam/ledger';
import { rebill } from '../charges/rebill.js';
import { raiseCharges, sharesFor } from '../charges/service.js';
import { liveCharges } from '../corrections/charges.js';
import { allUnits } from '../units/lookup.js';

export const chargesOf = (ctx, { id, split }) =>
  liveCharges(ctx, { sourceId: id, kind: 'expenseShare', period: periodOf(split.dueDate) });

// A share is named by its category alone, which a member may see even with expenses hidden.
const sourceOf = ({ id, category, split }) => ({
  kind: 'expenseShare',
  sourceId: id,
  name: category,
  ownersPay: split.ownersPay,
});

const draftsOf = ({ dueDate, shares }) =>
  shares.map(({ unitId, amount }) => ({ unitId, amount, dueDate, period: periodOf(dueDate) }));

/** Charges a new expense to the units, and gives the `split` to keep with it. */
export async function splitExpense(ctx, { id, category, amount, dueDate = ctx.today, ...plan }) {
  const units = await allUnits(ctx);
  const split = {
    dueDate,
    ownersPay: plan.ownersPay,
    shares: sharesFor(units, { ...plan, total: amount }),
  };
  await raiseCharges(ctx, units, sourceOf({ id, category, split }), draftsOf(split));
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

/** Changes the shares to those of the expense's new amount, and gives its new `split`. */
export async function resplitExpense(ctx, expense) {
  const split = { ...expense.split, shares: reshare(await sharesOf(ctx, expense), expense.amount) };
  await rebill(ctx, await allUnits(ctx), sourceOf(expense), {
    charges: await chargesOf(ctx, expense),
    drafts: draftsOf(split),
    voidReason: SHARE_REASONS.replaced,
  });
  return split;
}
