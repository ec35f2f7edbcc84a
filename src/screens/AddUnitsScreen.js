import { useUnits } from '../entities/unit/hooks';
import { AddUnitsForm } from '../features/units/add-units/AddUnitsForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function AddUnitsScreen({ route }) {
  const refused = useEntryToEdit(route.params?.entryId);
  return (
    <Screen title={useFormat().t('units.add')}>
      <Loaded query={useUnits()}>
        {(units) => <AddUnitsForm saved={units} refused={refused} />}
      </Loaded>
    </Screen>
  );
}
