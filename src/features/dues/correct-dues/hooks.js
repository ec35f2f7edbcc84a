import {
  cycleOf,
  duesCorrectionSchema,
  feesAskedFor,
  overMonths,
  previewOf,
  sumOf,
  withOwnFees,
} from '@sullam/ledger';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { feesOf, startFrom } from '../../../entities/fee-plan/terms';
import { useFees } from '../../../entities/fee-plan/use-fees';
import { useFinish, useLedgerForm } from '../../../shared/ui';
import { correctDues } from './api';

const askedFor = (units, { terms, fixedFees, typed, zeros }) =>
  feesAskedFor(units, null, { ...terms, fixedFees: { ...fixedFees, ...zeros }, overrides: typed });

export function useCorrection(units, plans, shown) {
  const paths = usePaths();
  const finish = useFinish();
  // It is a correction of the month as it was opened, whatever is read afterwards.
  const [month] = useState(shown);
  const [lasts, setLasts] = useState(null);
  const form = useLedgerForm(duesCorrectionSchema, { dueDate: month.dueDate, reason: '' });
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });

  const { plan } = cycleOf(plans, month.period);
  const basis = plan && overMonths(plan, month.months);
  const before = previewOf(month.charges);
  const [start] = useState(() => startFrom(units, basis, before));
  const fees = useFees(units, basis, start, (draft) => askedFor(units, draft));
  const changed = (fees.shares ?? []).filter(
    ({ unitId, amount }) => amount !== (before[unitId] ?? 0),
  );
  const amounts = Object.fromEntries(changed.map(({ unitId, amount }) => [unitId, amount]));
  const was = sumOf(month.charges);
  const total = was + sumOf(changed, ({ unitId, amount }) => amount - (before[unitId] ?? 0));

  const planned = feesOf(units, plan).previewed ?? {};
  const canLast =
    plan?.cycleMonths === month.months &&
    changed.some(({ unitId, amount }) => amount !== (planned[unitId] ?? 0));
  const isNewFee = !fees.hasPlanTerms && (fees.mode !== start.mode || fees.amount !== start.amount);
  // The plan that this month made is put right along with it.
  const remakesPlan = isNewFee && plan?.madeByRun && plan.from === month.period;
  const fromNowOn = canLast && Boolean(lasts ?? remakesPlan);

  function lasting() {
    const { terms, fixedFees, typed, zeros } = fees.draft;
    const areOwnFees = changed.every(({ unitId }) => unitId in typed || unitId in zeros);
    if (areOwnFees) return { fromNowOn };
    const isChanged = (_, id) => id in amounts;
    const next = { ...terms, fixedFees: { ...fixedFees, ...pickBy(zeros, isChanged) } };
    return {
      feePlan: { from: month.period, ...withOwnFees(units, next, pickBy(typed, isChanged)) },
    };
  }

  async function save({ reason }) {
    const correction = {
      amounts,
      reason,
      ...(dueDate !== month.dueDate && { dueDate }),
      ...(fromNowOn && lasting()),
    };
    await correctDues(paths, month, correction, total);
    finish();
  }

  return {
    form,
    fees,
    month,
    before,
    was,
    total,
    hasChanges: changed.length > 0 || dueDate !== month.dueDate,
    canLast,
    fromNowOn,
    setLasts,
    save: fees.ifComplete(form.submit(save)),
  };
}
