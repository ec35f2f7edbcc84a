import { BuildingForm } from '../features/buildings/edit-building/BuildingForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function BuildingDetailsScreen({ route }) {
  return (
    <Screen title={useFormat().t('building.details')}>
      <BuildingForm entry={useEntryToEdit(route.params?.entryId)} />
    </Screen>
  );
}
