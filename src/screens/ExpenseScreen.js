import { useExpense, useWithWaiting } from '../entities/expense/hooks';
import { ExpenseFacts } from '../features/expenses/show-expense/ExpenseFacts';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function ExpenseScreen({ route }) {
  const query = useExpense(route.params.expenseId);
  const rows = useWithWaiting('expense', query.data ? [query.data] : [], query);
  return (
    <Screen title={useFormat().t('expenses.expense')}>
      <Loaded query={query}>
        {({ id }) => <ExpenseFacts expense={rows.find((row) => row.id === id)} />}
      </Loaded>
    </Screen>
  );
}
