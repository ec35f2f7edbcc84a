import {
  LIMITS,
  addMonths,
  cycleOf,
  dueDateIn,
  duesDrafts,
  feesAskedFor,
  field,
  isClosedOn,
  firstDuesPeriod,
  monthsOf,
  openDayFrom,
  overMonths,
  periodOf,
  previewOf,
} from '@sullam/ledger';
import { isEqual, range, takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { z } from 'zod';
import { useBilling, useBuilding, usePaths } from '../../../entities/building/hooks';
import { feesOf } from '../../../entities/fee-plan/terms';
import { useFees } from '../../../entities/fee-plan/use-fees';
import { useOpeningDay } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { confirm, useFinish, useLedgerForm } from '../../../shared/ui';
import { generateDues } from './api';
import { amountsOf, feesStartOf } from './request';

const typedSchema = z.object({ id: field.id, dueDate: field.day });

/** This cycle and those like it that follow, for as long as they have begun and are not billed. */
function missedCycles(plans, first, { billed, today }) {
  const following = range(Math.floor(LIMITS.monthsAtOnce / first.months)).map((index) =>
    cycleOf(plans, addMonths(first.period, index * first.months)),
  );
  return takeWhile(
    following,
    (cycle) =>
      cycle.period <= periodOf(today) &&
      cycle.plan === first.plan &&
      cycle.months === first.months &&
      !monthsOf(cycle).some((month) => billed.includes(month)),
  );
}

/** Gives a warning if the opening figures already hold this month, and the question to go with it. */
function useOpeningWarning({ period }) {
  const f = useFormat();
  const day = useOpeningDay();
  const warning =
    day &&
    period < firstDuesPeriod(day) &&
    f.t('dues.insideOpening', { month: f.month(period), day: f.day(day) });
  const question = {
    title: f.t('dues.billTwice'),
    message: warning,
    action: f.t('dues.billAnyway'),
  };
  return { warning, isAccepted: async () => !warning || confirm({ ...question, danger: true }) };
}

/** `start` names a `period`, and may hold its `voidedAmounts` or an unsent run that is being edited. */
export function useDuesForm(units, plans, start) {
  const paths = usePaths();
  const finish = useFinish();
  const { billed, waiting, next } = useBilling();
  const building = useBuilding();
  const dueDateOf = (month) => openDayFrom(building, dueDateIn(month, building.dueDay));
  const today = useToday();
  const [picked, setPicked] = useState(start.period ?? next.period);
  const [catchUp, setCatchUp] = useState(Boolean(start.through));
  const [lasts, setLasts] = useState(start.fromNowOn);

  const cycle = cycleOf(plans, picked);
  const { period, plan } = cycle;
  // A month from before the first plan is offered at that plan's rate.
  const basis = plan ?? (plans[0] && overMonths(plans[0], 1));
  const opening = useOpeningWarning(cycle);
  const form = useLedgerForm(typedSchema, () => ({
    id: start.id ?? newId(),
    dueDate: start.dueDate ?? dueDateOf(period),
  }));

  const leavesForLater = Boolean(plan) && period > periodOf(today) && !lasts;
  const requestOf = (draft) => amountsOf(draft, { plan, leavesForLater });
  const [feesStart] = useState(() => feesStartOf(units, basis, start));
  const fees = useFees(units, basis, feesStart, (draft) => {
    const request = requestOf(draft);
    return duesDrafts(feesAskedFor(units, plan, request), cycle, [], request.overrides);
  });
  const request = requestOf(fees.draft);
  const previewed = fees.shares && previewOf(feesAskedFor(units, plan, request));
  const differs = Boolean(plan && previewed) && !isEqual(previewed, feesOf(units, plan).previewed);
  // The plan that a voided month made is put right along with that month.
  const remakesPlan = plan?.madeByRun && plan.from === period && !fees.hasPlanTerms;
  const fromNowOn = differs && Boolean(lasts ?? (remakesPlan && !fees.unitIds));

  // A closed month falls due late, and must not take the months after it along.
  const isClosed = isClosedOn(building, dueDateIn(period, building.dueDay));
  const missed = isClosed ? [cycle] : missedCycles(plans, cycle, { billed, today });
  const cycles = catchUp && missed.length > 1 ? missed : [cycle];
  const months = cycles.length * cycle.months;
  const total = fees.total * cycles.length;
  // The run being saved must not turn its own form into "already billed".
  const isIn = (periods) =>
    !form.formState.isSubmitting && monthsOf(cycle).some((month) => periods.includes(month));
  const isOwn = start.id && period >= start.period && period <= (start.through ?? start.period);

  async function generate(typed) {
    if (!(await opening.isAccepted())) return;
    const through = cycles.length > 1 ? cycles.at(-1).period : undefined;
    const lasting = fromNowOn ? { fromNowOn } : { once: true };
    const run = { ...typed, period, through, ...request, previewed, ...lasting };
    await generateDues(paths, run, { amount: total, months, cycleMonths: cycle.months });
    finish();
  }

  return {
    form,
    fees,
    cycle,
    cycles,
    months,
    total,
    missed,
    catchUp,
    setCatchUp,
    differs,
    fromNowOn,
    setLasts,
    leavesForLater,
    warning: opening.warning,
    isBilled: isIn(billed),
    isWaiting: !isOwn && isIn(waiting),
    choosePeriod(chosen) {
      setPicked(chosen);
      form.setValue('dueDate', dueDateOf(chosen));
      form.clearErrors('dueDate');
    },
    generate: fees.ifComplete(form.submit(generate)),
  };
}
