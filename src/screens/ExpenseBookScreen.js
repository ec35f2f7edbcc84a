import { Book } from '../features/expenses/browse-book/Book';
import { useFormat } from '../shared/i18n';
import { Screen, useSearch } from '../shared/ui';

export function ExpenseBookScreen() {
  const { t } = useFormat();
  const search = useSearch(t('expenses.search'));
  return (
    <Screen tab title={t('reports.term.expenses')} actions={[search.action]} below={search.box}>
      <Book search={search} />
    </Screen>
  );
}
