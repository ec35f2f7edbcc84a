import { cycleOf, feesUnder, overMonths, versionOfPlans } from '@sullam/ledger';
import { useState } from 'react';
import { useBilling, usePaths } from '../../../entities/building/hooks';
import { choicesOf } from '../../../entities/fee-plan/terms';
import { useFees } from '../../../entities/fee-plan/use-fees';
import { newId } from '../../../shared/api/new-id';
import { useFinish } from '../../../shared/ui';
import { changeFeePlan } from './api';

const planOf = ({ terms, fixedFees, typed, zeros }) => ({
  ...terms,
  fixedFees: terms.splitMode === 'custom' ? {} : { ...fixedFees, ...typed, ...zeros },
});

/** An unsent plan names every fixed fee itself. */
const startOf = (units, unsent) =>
  unsent && {
    ...choicesOf(units, unsent),
    typed: unsent.fixedFees,
    freed: units.map(({ id }) => id),
  };

export function useFeeChange(units, plans, unsent) {
  const paths = usePaths();
  const finish = useFinish();
  const { next, billed } = useBilling();
  const [id] = useState(unsent?.id ?? newId);
  const [from, setFrom] = useState(unsent?.from ?? next.period);
  const [chosenMonths, setCycleMonths] = useState(unsent?.cycleMonths);
  // The plan that is being saved shows in the history before the form has closed.
  const others = plans.filter((plan) => plan.id !== id);
  const before = cycleOf(others, from).plan ?? others[0];
  const cycleMonths = chosenMonths ?? before?.cycleMonths ?? 1;
  const fees = useFees(
    units,
    before && overMonths(before, cycleMonths),
    { hasOwnTerms: true, ...startOf(units, unsent) },
    (draft) => feesUnder(units, planOf(draft)),
  );

  async function save() {
    const seen =
      plans.length > others.length && unsent ? unsent.seen : { version: versionOfPlans(others) };
    await changeFeePlan(paths, { id, from, cycleMonths, ...planOf(fees.draft), seen });
    finish();
  }

  return {
    fees: { ...fees, reset: fees.free },
    plans: others,
    from,
    setFrom,
    cycleMonths,
    setCycleMonths,
    billedSince: billed.filter((period) => period >= from),
    nextChange: others.find((plan) => plan.from > from),
    save: fees.ifComplete(save),
  };
}
