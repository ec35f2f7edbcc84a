import { WithFeePlan } from '../entities/fee-plan/WithFeePlan';
import { TypeForm } from '../features/units/classify-units/TypeForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function UnitTypeScreen({ route }) {
  const { typeId, entryId } = route.params ?? {};
  const entry = useEntryToEdit(entryId);
  return (
    <Screen title={useFormat().t('activity.field.typeId')}>
      <WithFeePlan>
        {(billing) => <TypeForm {...billing} typeId={typeId} entry={entry} />}
      </WithFeePlan>
    </Screen>
  );
}
