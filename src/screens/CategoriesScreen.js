import { OwnCategories } from '../features/expenses/keep-categories/OwnCategories';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function CategoriesScreen() {
  return (
    <Screen title={useFormat().t('expenses.ownCategories')}>
      <OwnCategories />
    </Screen>
  );
}
