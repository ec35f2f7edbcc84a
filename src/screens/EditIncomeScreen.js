import { usePaths } from '../entities/building/hooks';
import { EditIncomeForm } from '../features/expenses/record-income/IncomeForm';
import { fromLists, useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function EditIncomeScreen({ route }) {
  const { incomeId, entryId } = route.params;
  const { incomes } = usePaths();
  const entry = useEntryToEdit(entryId);
  const query = useRead(incomes(incomeId), {}, fromLists(incomes(), incomeId));
  return (
    <Screen title={useFormat().t('expenses.editIncome')}>
      <Loaded query={query}>{(income) => <EditIncomeForm income={income} entry={entry} />}</Loaded>
    </Screen>
  );
}
