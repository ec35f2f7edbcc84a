import { useBuilding } from '../../../entities/building/hooks';
import { categoryOf } from '../../../entities/expense/categories';
import { CategorySheet } from '../../../entities/expense/CategorySheet';
import { useFormat } from '../../../shared/i18n';
import { Blank, Button, CardSlice, Footer, Line, List, useSheet } from '../../../shared/ui';

export function OwnCategories() {
  const f = useFormat();
  const building = useBuilding();
  const [sheet, show] = useSheet();
  const categories = Object.entries(building.categories ?? {}).map(
    ([id, { name, icon, archived = false }]) => ({ id, name, icon, archived }),
  );
  const line = (category, place) => (
    <CardSlice {...place}>
      <Line
        writes
        {...categoryOf(f, building, category.id)}
        caption={category.archived && f.t('expenses.isPutAway')}
        onPress={() => show(CategorySheet, { category })}
      />
    </CardSlice>
  );
  return (
    <>
      <List
        items={categories}
        renderItem={line}
        empty={
          <Blank
            icon="tag-outline"
            tone="purple"
            title={f.t('expenses.noCategories')}
            message={f.t('expenses.noCategoriesHint')}
          />
        }
      />
      <Footer>
        <Button
          writes
          icon="plus"
          title={f.t('expenses.newCategory')}
          onPress={() => show(CategorySheet)}
        />
      </Footer>
      {sheet}
    </>
  );
}
