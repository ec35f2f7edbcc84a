import { useBuilding } from '../entities/building/hooks';
import { WithFeePlan } from '../entities/fee-plan/WithFeePlan';
import { FeeForm } from '../features/dues/change-fee/FeeForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function ChangeFeeScreen({ route }) {
  const { t } = useFormat();
  const entry = useEntryToEdit(route.params?.entryId);
  return (
    <Screen title={t(useBuilding().hasFeePlan ? 'feePlan.change' : 'feePlan.set')}>
      <WithFeePlan>{(billing) => <FeeForm {...billing} unsent={entry?.body} />}</WithFeePlan>
    </Screen>
  );
}
