import { BuildingForm } from '../features/buildings/edit-building/BuildingForm';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function BuildingDetailsScreen() {
  return (
    <Screen title={useFormat().t('building.details')}>
      <BuildingForm />
    </Screen>
  );
}
