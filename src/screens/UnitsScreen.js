import { useCallback } from 'react';
import { useViewer } from '../entities/building/hooks';
import { WithUnits } from '../entities/unit/WithUnits';
import { RemindAllButton } from '../features/members/send-reminders/RemindSheets';
import { RoundReceipts } from '../features/payments/pass-on-receipts/RoundReceipts';
import { CollectManySheet, CollectSheet } from '../features/payments/record-payment/CollectSheets';
import { UnitList } from '../features/units/browse-units/UnitList';
import { useNotebook } from '../features/units/keep-notebook/hooks';
import { NotebookGrid } from '../features/units/keep-notebook/NotebookGrid';
import { NotebookSheet } from '../features/units/keep-notebook/NotebookSheet';
import { useFormat } from '../shared/i18n';
import { setPreference, usePreferences } from '../shared/session/preferences';
import { Loaded, Panes, Screen, Segments, useSearch, useSheet } from '../shared/ui';

export function UnitsScreen({ navigation, route }) {
  const { t } = useFormat();
  const { can } = useViewer();
  const { clear: endSearch, ...search } = useSearch(t('units.search'));
  const [sheet, show] = useSheet();
  const filter = route.params?.filter ?? 'all';
  // A figure on the dashboard opens its units as a list, whichever view was last used.
  const inNotebook =
    usePreferences((state) => state.unitsView) === 'notebook' &&
    filter === 'all' &&
    can('readBooks');
  const { query, year, ...notebook } = useNotebook(inNotebook);

  const onFilter = useCallback((next) => navigation.setParams({ filter: next }), [navigation]);
  const onClear = useCallback(() => {
    endSearch();
    onFilter('all');
  }, [endSearch, onFilter]);
  const onView = (view) => {
    setPreference('unitsView', view);
    if (filter !== 'all') onFilter('all');
  };
  const views = [
    { value: 'list', title: t('units.list') },
    { value: 'notebook', title: t('notebook.title') },
  ];
  const action = inNotebook
    ? {
        icon: 'printer-outline',
        label: t('notebook.print'),
        onPress: () => show(NotebookSheet, { year }),
      }
    : {
        icon: 'plus',
        label: t('units.add'),
        writes: true,
        onPress: () => navigation.navigate('AddUnits'),
      };
  const below =
    search.box ||
    (can('readBooks') && (
      <Segments options={views} value={inNotebook ? 'notebook' : 'list'} onChange={onView} />
    ));

  const panesOf = (both) => ({
    list: <UnitList {...both} filter={filter} onFilter={onFilter} Chase={RemindAllButton} />,
    notebook: can('readBooks') && (inNotebook || query.data) && (
      <Loaded query={query}>
        {(latest) => (
          <NotebookGrid
            {...both}
            {...notebook}
            latest={latest}
            OneSheet={CollectSheet}
            ManySheet={CollectManySheet}
            BetweenRounds={RoundReceipts}
          />
        )}
      </Loaded>
    ),
  });

  return (
    <Screen
      tab
      title={t('units.title')}
      actions={[search.action, (inNotebook || can('keepBooks')) && action]}
      below={below}
    >
      <WithUnits>
        {(units) => (
          <Panes
            shown={inNotebook ? 'notebook' : 'list'}
            panes={panesOf({ units, search: search.text, onClear })}
          />
        )}
      </WithUnits>
      {sheet}
    </Screen>
  );
}
