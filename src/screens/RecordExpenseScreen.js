import { useExpense, useRepairs } from '../entities/expense/hooks';
import { useUnits } from '../entities/unit/hooks';
import { NewExpenseForm } from '../features/expenses/record-expense/NewExpenseForm';
import { repeatOf } from '../features/expenses/record-expense/repeat';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function RecordExpenseScreen({ route }) {
  const { repeatId, entryId, collectionId } = route.params ?? {};
  const like =
    useExpense(repeatId).data ?? (collectionId ? { collectionId, category: 'repairs' } : {});
  const repairs = useRepairs();
  const unsent = useEntryToEdit(entryId)?.body;
  return (
    <Screen title={useFormat().t('expenses.new')}>
      <Loaded query={useUnits()}>
        {(units) => (
          <NewExpenseForm units={units} start={unsent ?? repeatOf(like, units, repairs)} />
        )}
      </Loaded>
    </Screen>
  );
}
