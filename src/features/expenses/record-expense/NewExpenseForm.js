import { expenseSchema } from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { useSplit } from '../../../entities/split/hooks';
import { SplitModes, SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { DueDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Bound,
  Button,
  Card,
  Footer,
  SwitchLine,
  useFinish,
  useLedgerForm,
} from '../../../shared/ui';
import { recordExpense } from './api';
import { ExpenseFields, expenseValues } from './ExpenseFields';

/** `start` is empty, an expense to repeat, or an unsent one that is being edited. */
export function NewExpenseForm({ units, start }) {
  const { t } = useFormat();
  const paths = usePaths();
  const today = useToday();
  const finish = useFinish();
  const form = useLedgerForm(expenseSchema, () => ({
    ...expenseValues({ date: today, ...start }),
    id: start.id ?? newId(),
    dueDate: start.dueDate ?? today,
  }));
  const split = useSplit(units, useWatch({ control: form.control, name: 'amount' }), {
    splitMode: 'equal',
    ...start,
  });
  const [isSplit, setSplit] = useState(Boolean(start.splitMode));

  const record = form.submit(async ({ dueDate, ...expense }) => {
    await recordExpense(paths, isSplit ? { ...expense, ...split.request, dueDate } : expense);
    finish();
  });

  return (
    <>
      <SplitPreview split={split} hidden={!isSplit}>
        <ExpenseFields form={form} />
        <Card gap="sm">
          <SwitchLine
            title={t('expenses.split')}
            caption={t('expenses.splitHint')}
            value={isSplit}
            onChange={setSplit}
          />
          {isSplit && <SplitModes split={split} />}
          {isSplit && <Bound form={form} name="dueDate" as={DueDayField} />}
        </Card>
      </SplitPreview>
      <Footer dirty={form.dirty}>
        {isSplit && <SplitProblem split={split} />}
        <Button
          writes
          title={t('expenses.save')}
          disabled={isSplit && Boolean(split.problem)}
          onPress={record}
        />
      </Footer>
    </>
  );
}
