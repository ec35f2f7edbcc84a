import { CATEGORIES } from '@sullam/ledger';
import { compact, uniq } from 'es-toolkit';
import { useFormat } from '../../shared/i18n';
import { Choices, useSheet } from '../../shared/ui';
import { useBuilding } from '../building/hooks';
import { categoryOf, ownCategoryIds } from './categories';
import { CategorySheet } from './CategorySheet';

const NEW = 'new';

/** The standard categories and the building's own, with the `chosen` one even if it is put away. */
export function useCategoryOptions(chosen) {
  const f = useFormat();
  const building = useBuilding();
  return uniq(compact([...CATEGORIES, ...ownCategoryIds(building), chosen])).map((value) => {
    const { title, icon } = categoryOf(f, building, value);
    return { value, title, icon };
  });
}

export function CategoryField({ onChange, ...props }) {
  const { t } = useFormat();
  const [sheet, show] = useSheet();
  const options = [
    ...useCategoryOptions(props.value),
    { value: NEW, icon: 'plus', title: t('expenses.newCategory') },
  ];
  const choose = (value) =>
    value === NEW ? show(CategorySheet, { onAdded: onChange }) : onChange(value);
  return (
    <>
      <Choices
        label={t('activity.field.category')}
        options={options}
        onChange={choose}
        {...props}
      />
      {sheet}
    </>
  );
}
