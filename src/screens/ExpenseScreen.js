import { useExpense } from '../entities/expense/hooks';
import { ExpenseFacts } from '../features/expenses/show-expense/ExpenseFacts';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function ExpenseScreen({ route }) {
  const query = useExpense(route.params.expenseId);
  return (
    <Screen title={useFormat().t('expenses.expense')}>
      <Loaded query={query}>{(expense) => <ExpenseFacts expense={expense} />}</Loaded>
    </Screen>
  );
}
