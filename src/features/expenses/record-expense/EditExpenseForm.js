import { expenseChangeSchema, reshare } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { ShareLine } from '../../../entities/split/ShareLine';
import { useFormat } from '../../../shared/i18n';
import { Heading, List } from '../../../shared/ui';
import { changeExpense } from './api';
import { ExpenseFields, expenseValues } from './ExpenseFields';

export function EditExpenseForm({ expense, units, entry }) {
  const f = useFormat();
  const paths = usePaths();
  const form = useEditForm(expenseChangeSchema, expenseValues(expense), entry);
  const mine = useWatch({ control: form.control });
  const saveChanges = form.saveEdit((edit, entryId) =>
    changeExpense(paths, expense, edit, entryId),
  );

  const isResplit = expense.shares.length > 0 && mine.amount > 0 && mine.amount !== expense.amount;
  const shares = isResplit
    ? reshare(expense.shares, mine.amount).map((share, i) => ({
        ...share,
        was: expense.shares[i].amount,
      }))
    : [];
  const byId = keyBy(units, ({ id }) => id);
  const header = (
    <>
      <ExpenseFields form={form} />
      {isResplit && <Heading>{f.t('expenses.newShares')}</Heading>}
    </>
  );
  const line = ({ unitId, amount, was, voided }, place) => (
    <ShareLine
      unit={byId[unitId]}
      place={place}
      amount={voided ? null : amount}
      note={!voided && f.t('expenses.was', { amount: f.amount(was) })}
    />
  );
  return (
    <>
      <List
        still
        header={header}
        items={shares}
        keyOf={(share) => share.unitId}
        renderItem={line}
      />
      <EditFooter form={form} title={f.t('expenses.save')} onPress={saveChanges} />
    </>
  );
}
