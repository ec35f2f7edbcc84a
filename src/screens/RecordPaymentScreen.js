import { WithUnits } from '../entities/unit/WithUnits';
import { PaymentForm } from '../features/payments/record-payment/PaymentForm';
import { useFormat } from '../shared/i18n';
import { useRefusedEntry } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function RecordPaymentScreen({ route }) {
  const { unitId = null, entryId } = route.params ?? {};
  const refused = useRefusedEntry(entryId);
  return (
    <Screen title={useFormat().t('payments.record')}>
      <WithUnits>
        {(units) => <PaymentForm units={units} start={refused?.body ?? { unitId }} />}
      </WithUnits>
    </Screen>
  );
}
