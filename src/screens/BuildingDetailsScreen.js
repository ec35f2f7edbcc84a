import { BuildingForm } from '../features/buildings/edit-building/BuildingForm';
import { useFormat } from '../shared/i18n';
import { useRefusedEntry } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function BuildingDetailsScreen({ route }) {
  return (
    <Screen title={useFormat().t('building.details')}>
      <BuildingForm refused={useRefusedEntry(route.params?.entryId)} />
    </Screen>
  );
}
