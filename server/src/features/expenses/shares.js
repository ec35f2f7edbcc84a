import { SHARE_REASONS, netOf, periodOf, previewOf, reshare } from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { raiseCharges, sharesFor } from '../charges/service.js';
import { addWaiver, voidCharges } from '../corrections/charges.js';
import { allUnits, findUnit } from '../units/lookup.js';

export const chargesOf = ({ id, split }) => ({
  sourceId: id,
  kind: 'expenseShare',
  period: periodOf(split.dueDate),
});

async function raiseShares(ctx, units, expense) {
  const { dueDate, shares } = expense.split;
  const drafts = shares.map(({ unitId, amount }) => ({
    unitId,
    amount,
    dueDate,
    period: periodOf(dueDate),
  }));
  // A share is named by its category alone, which a member may see even with expenses hidden.
  return raiseCharges(ctx, units, { ...chargesOf(expense), name: expense.category }, drafts);
}

/** Charges a new expense to the units, and gives the `split` to keep with it. */
export async function splitExpense(ctx, { id, category, amount, dueDate = ctx.today, ...plan }) {
  const units = await allUnits(ctx);
  const split = { dueDate, shares: sharesFor(units, { ...plan, total: amount }) };
  await raiseShares(ctx, units, { id, category, split });
  return split;
}

/** The saved shares, with those marked whose charge an admin has since voided. */
export async function sharesOf({ store, building }, expense) {
  if (!expense.split) return [];
  const live = previewOf(
    await store.charges.find({ ...chargesOf(expense), buildingId: building.id, voidReason: null }),
  );
  return expense.split.shares.map((share) => ({
    ...share,
    voided: Boolean(share.voided || (share.amount > 0 && !live[share.unitId])),
  }));
}

/** Replaces the shares for a new amount. What was waived stays waived, so it must still fit. */
export async function resplitExpense(ctx, expense, amount) {
  const split = { ...expense.split, shares: reshare(await sharesOf(ctx, expense), amount) };
  const old = await voidCharges(ctx, chargesOf(expense), SHARE_REASONS.replaced);
  const charges = await raiseShares(ctx, await allUnits(ctx), { ...expense, split });
  const waivers = await ctx.store.waivers.find(
    { chargeId: old.map(({ id }) => id), voidReason: SHARE_REASONS.replaced },
    { order: ['seq'] },
  );
  for (const { unitId, reason, amount: waived } of waivers) {
    const charge = charges.find((one) => one.unitId === unitId);
    if (!charge || waived > netOf(charge))
      refuse('waiver_exceeds_share', {
        field: 'amount',
        label: (await findUnit(ctx, unitId)).label,
      });
    await addWaiver(ctx, charge, { reason, amount: waived });
  }
  return split;
}
