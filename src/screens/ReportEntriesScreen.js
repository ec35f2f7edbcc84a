import { useBuilding } from '../entities/building/hooks';
import { useThisYear } from '../entities/report/hooks';
import { Entries, figureTitle } from '../features/reports/show-report/Entries';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function ReportEntriesScreen({ route }) {
  const { period, ...figure } = { period: useThisYear(), term: 'expenses', ...route.params };
  return (
    <Screen title={figureTitle(useFormat(), useBuilding(), figure)}>
      <Entries period={period} figure={figure} />
    </Screen>
  );
}
