import { LIMITS, dueDateIn, field, periodOf, periodsBetween } from '@sullam/ledger';
import { takeWhile } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useBilling, useBuilding, usePaths } from '../../../entities/building/hooks';
import { useSplit } from '../../../entities/split/hooks';
import { newId } from '../../../shared/api/new-id';
import { useRead } from '../../../shared/api/reads';
import { useToday } from '../../../shared/session/today';
import { useFinish, useLedgerForm } from '../../../shared/ui';
import { generateDues } from './api';

const typedSchema = z.object({ id: field.id, amount: field.amount, dueDate: field.day });

export const useDuesDraft = (period) => useRead(usePaths().dues('draft'), { period });

/** `start` is last month's choices, or an unsent run that is being edited. */
export function useDuesForm(units, start) {
  const paths = usePaths();
  const finish = useFinish();
  const billing = useBilling();
  const { dueDay } = useBuilding();
  const thisMonth = periodOf(useToday());
  const [period, setPeriod] = useState(start.period ?? billing.next.period);
  const [catchUp, setCatchUp] = useState(Boolean(start.through));
  const form = useLedgerForm(typedSchema, () => ({
    id: start.id ?? newId(),
    amount: start.amountPerUnit ?? start.total ?? null,
    dueDate: start.dueDate ?? dueDateIn(period, dueDay),
  }));
  const split = useSplit(units, useWatch({ control: form.control, name: 'amount' }), start);
  const missed = takeWhile(
    periodsBetween(period, thisMonth),
    (month) => !billing.billed.includes(month),
  ).slice(0, LIMITS.monthsAtOnce);
  const periods = catchUp && missed.length > 1 ? missed : [period];

  return {
    form,
    split,
    billing,
    period,
    periods,
    missed,
    catchUp,
    setCatchUp,
    choosePeriod(next) {
      setPeriod(next);
      form.setValue('dueDate', dueDateIn(next, dueDay));
      form.clearErrors('dueDate');
    },
    generate: form.submit(async ({ id, dueDate }) => {
      const through = periods.length > 1 ? periods.at(-1) : undefined;
      await generateDues(
        paths,
        { id, period, through, dueDate, ...split.request },
        split.total * periods.length,
      );
      finish();
    }),
  };
}
