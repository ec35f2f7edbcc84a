import { useExpense } from '../entities/expense/hooks';
import { useUnits } from '../entities/unit/hooks';
import { EditExpenseForm } from '../features/expenses/record-expense/EditExpenseForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function EditExpenseScreen({ route }) {
  const entry = useEntryToEdit(route.params.entryId);
  const units = useUnits();
  const query = useExpense(entry?.about.expenseId ?? route.params.expenseId);
  return (
    <Screen title={useFormat().t('expenses.edit')}>
      <Loaded query={query}>
        {(expense) => (
          <Loaded query={units}>
            {(all) => <EditExpenseForm expense={expense} units={all} entry={entry} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
