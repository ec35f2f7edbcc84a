import { expenseSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useBuilding } from '../../../entities/building/hooks';
import { useOverdraftCheck, useUsualAccounts } from '../../../entities/cash/hooks';
import { recordExpense } from '../../../entities/expense/api';
import { useSplit } from '../../../entities/split/hooks';
import { SplitModes, SplitPreview, SplitProblem } from '../../../entities/split/SplitPreview';
import { DueDayField } from '../../../entities/unit/day-fields';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useKeptState } from '../../../shared/session/kept-state';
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
import { ExpenseFields, expenseValues } from './ExpenseFields';
import { withPayer } from './PayerFields';

const schema = withPayer(expenseSchema);
const OF_USUAL_BILL = ['usualBillId', 'usualPeriod', 'advanceAccountId', 'advanceAmount'];

/** `start` is empty, an expense to repeat, or an unsent one that is being edited. */
export function NewExpenseForm({ units, start }) {
  const { t } = useFormat();
  const building = useBuilding();
  const { usualFor, settleOn } = useUsualAccounts();
  const mayTake = useOverdraftCheck();
  const today = useToday();
  const finish = useFinish();
  const form = useLedgerForm(schema, () => ({
    ...expenseValues({ date: today, ...start }, usualFor('expense')),
    ...pick(start, OF_USUAL_BILL),
    householdId: start.householdId ?? null,
    id: start.id ?? newId(),
    dueDate: start.dueDate ?? today,
  }));
  const split = useSplit(units, useWatch({ control: form.control, name: 'amount' }), {
    splitMode: 'equal',
    ...start,
  });
  const [isSplit, setSplit] = useKeptState('isSplit', Boolean(start.splitMode));

  const record = form.submit(async ({ dueDate, ...expense }) => {
    const { cashAccountId, amount } = expense;
    // An unsent one has been taken off its account already.
    const taken = start.id && start.cashAccountId === cashAccountId ? start.amount : 0;
    if (!(await mayTake(cashAccountId, amount - taken))) return;
    settleOn('expense', cashAccountId);
    await recordExpense(building, isSplit ? { ...expense, ...split.request, dueDate } : expense);
    finish();
  });

  return (
    <>
      <SplitPreview split={split} hidden={!isSplit}>
        <ExpenseFields isNew form={form} units={units} />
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
