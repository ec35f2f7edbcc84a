import { addMonths, firstDuesPeriod, timesFactor, usualFee } from '@sullam/ledger';
import { useState } from 'react';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { withOpeningReason } from '../../../entities/building/opening-reason';
import { useFeePlan } from '../../../entities/fee-plan/hooks';
import { withFeePlan } from '../../../entities/unit-list/drafts';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useDraft, useFinish } from '../../../shared/ui';
import { addUnits } from './api';
import { batchOf, draftsIn, withoutBatch } from './batch';

const feeUnder = (plan) => (draft) => {
  const type = plan.types.find(({ id }) => id === draft.before?.typeId) ?? {};
  return plan.fixedFees[draft.id] ?? timesFactor(plan.amountPerUnit, type);
};

/** New units and changes to the listed ones, saved as one batch. `entry` is one that was not sent. */
export function useUnitBatch(listed, entry) {
  const f = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const { openedOn, hasFeePlan } = useBuilding();
  const current = useFeePlan().data;
  const saved = entry ? withoutBatch(listed, entry.body) : listed;
  const [id] = useState(entry?.id ?? newId);
  const [drafts, setDrafts] = useState(() => (entry ? draftsIn(entry.body, saved) : []));
  const [cycleMonths, setCycleMonths] = useState(entry?.body.feePlan?.cycleMonths ?? 1);
  const through = addMonths(firstDuesPeriod(openedOn), -1);
  const [from, setFrom] = useState(entry?.body.feePlan?.from ?? firstDuesPeriod(openedOn));
  const plan = { from, cycleMonths, amountPerUnit: usualFee(drafts) };
  useDraft(`units ${entry?.id}`, drafts.length > 0 && { drafts, plan }, (kept) => {
    setDrafts(kept.drafts);
    setCycleMonths(kept.plan.cycleMonths);
    setFrom(kept.plan.from);
  });

  function onTerms(said) {
    if (said.cycleMonths) setCycleMonths(said.cycleMonths);
    if (said.through > through) setFrom(addMonths(said.through, 1));
  }

  async function save() {
    const batch = batchOf(withFeePlan(f, drafts, plan, current?.types), saved);
    // Filling in a balance is part of setting up. Replacing one is a correction.
    const correction = batch.changes.find(({ seen }) => seen.openingBalance);
    const given = correction ? await withOpeningReason(f.t, correction) : {};
    if (!given) return;
    const changes = batch.changes.map((change) => ({ ...change, reason: given.reason }));
    await addUnits(paths, id, { ...batch, changes });
    finish();
  }

  return {
    drafts,
    plan,
    save,
    saved,
    terms: {
      through,
      latest: through,
      hasPlan: hasFeePlan,
      fee: plan.amountPerUnit,
      feeOf: current?.amountPerUnit ? feeUnder(current) : undefined,
      cycleMonths: hasFeePlan ? current?.cycleMonths : cycleMonths,
    },
    onChange: setDrafts,
    onTerms,
  };
}
