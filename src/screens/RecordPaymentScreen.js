import { pick } from 'es-toolkit';
import { usePayment } from '../entities/payment/hooks';
import { WithUnits } from '../entities/unit/WithUnits';
import { PaymentForm } from '../features/payments/record-payment/PaymentForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

const RESENT = [
  'unitId',
  'amount',
  'date',
  'method',
  'payerName',
  'note',
  'proofFileId',
  'collectionId',
  'chargeIds',
  'paysAhead',
];

export function RecordPaymentScreen({ route }) {
  const { entryId, resendId, unitId = null, chargeId, amount } = route.params ?? {};
  const rejected = usePayment(resendId).data ?? {};
  const start = useEntryToEdit(entryId)?.body ?? {
    unitId,
    ...(chargeId && { chargeIds: [chargeId], amount: Number(amount) }),
    ...pick(rejected, RESENT),
  };
  return (
    <Screen title={useFormat().t('payments.record')}>
      <WithUnits>{(units) => <PaymentForm units={units} start={start} />}</WithUnits>
    </Screen>
  );
}
