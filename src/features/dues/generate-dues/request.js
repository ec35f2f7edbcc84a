import { hasAmounts } from '@sullam/ledger';
import { startFrom } from '../../../entities/fee-plan/terms';

/**
 * The fields of a run that bills this draft of `useFees`. Units that are left out are excused from
 * the cycle, unless it `leavesForLater`: then they are only not billed yet.
 */
export function amountsOf(draft, { plan, leavesForLater }) {
  const { terms, fixedFees, typed } = draft;
  const [unitIds, zeros] = leavesForLater ? [draft.unitIds, {}] : [undefined, draft.zeros];
  return plan && draft.isByPlan
    ? { unitIds, overrides: { ...typed, ...zeros } }
    : { unitIds, ...terms, fixedFees: { ...fixedFees, ...zeros }, overrides: typed };
}

/** Where the amounts start: from a voided month's, from an unsent run's, or from the plan. */
export function feesStartOf(units, plan, start) {
  const amounts = start.voidedAmounts ?? (hasAmounts(start) && start.previewed);
  return amounts
    ? startFrom(units, plan ?? (start.splitMode && { fixedFees: {}, ...start }), amounts)
    : { unitIds: start.unitIds, typed: start.overrides ?? {} };
}
