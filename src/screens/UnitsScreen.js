import { NoUnits } from '../entities/unit/WithUnits';
import { useUnits } from '../entities/unit/hooks';
import { UnitList } from '../features/units/browse-units/UnitList';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen, useSearch } from '../shared/ui';

export function UnitsScreen({ navigation, route }) {
  const { t } = useFormat();
  const search = useSearch(t('units.search'));
  const onFilter = (filter) => navigation.setParams({ filter });
  const onClear = () => {
    search.clear();
    onFilter('all');
  };
  const add = {
    icon: 'plus',
    label: t('units.add'),
    writes: true,
    onPress: () => navigation.navigate('AddUnits'),
  };
  return (
    <Screen tab title={t('units.title')} actions={[search.action, add]} below={search.box}>
      <Loaded query={useUnits()}>
        {(units) =>
          units.length === 0 ? (
            <NoUnits />
          ) : (
            <UnitList
              units={units}
              filter={route.params?.filter ?? 'all'}
              search={search.text}
              onFilter={onFilter}
              onClear={onClear}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
