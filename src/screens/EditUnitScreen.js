import { useUnit } from '../entities/unit/hooks';
import { UnitForm } from '../features/units/edit-unit/UnitForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function EditUnitScreen({ route }) {
  const entry = useEntryToEdit(route.params.entryId);
  return (
    <Screen title={useFormat().t('units.edit')}>
      <Loaded query={useUnit(route.params.unitId)}>
        {(unit) => <UnitForm unit={unit} entry={entry} />}
      </Loaded>
    </Screen>
  );
}
