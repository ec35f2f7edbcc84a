import { useExpense } from '../entities/expense/hooks';
import { useUnits } from '../entities/unit/hooks';
import { NewExpenseForm } from '../features/expenses/record-expense/NewExpenseForm';
import { repeatOf } from '../features/expenses/record-expense/repeat';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function RecordExpenseScreen({ route }) {
  const { repeatId, entryId } = route.params ?? {};
  const repeated = useExpense(repeatId).data ?? {};
  const start = useEntryToEdit(entryId)?.body ?? repeatOf(repeated);
  return (
    <Screen title={useFormat().t('expenses.new')}>
      <Loaded query={useUnits()}>
        {(units) => <NewExpenseForm units={units} start={start} />}
      </Loaded>
    </Screen>
  );
}
