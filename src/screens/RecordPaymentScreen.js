import { paymentSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { usePayment } from '../entities/payment/hooks';
import { WithUnits } from '../entities/unit/WithUnits';
import { PaymentForm } from '../features/payments/record-payment/PaymentForm';
import { SeveralUnitsForm } from '../features/payments/record-payment/SeveralUnitsForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

const COPIED = Object.keys(paymentSchema.shape).filter((name) => name !== 'id');

export function RecordPaymentScreen({ navigation, route: { params = {} } }) {
  const {
    entryId,
    resendId,
    reissueId,
    unitId = null,
    householdId,
    chargeId,
    collectionId,
    amount,
  } = params;
  const old = usePayment(resendId ?? reissueId);
  const start = useEntryToEdit(entryId)?.body ?? {
    unitId,
    householdId,
    resends: resendId,
    collectionId,
    chargeIds: chargeId && [chargeId],
    ...(amount && { amount: Number(amount), isAsked: true }),
    ...pick(old.data ?? {}, COPIED),
  };
  const formFor = (units) =>
    params.several ? (
      <SeveralUnitsForm units={units} onOne={() => navigation.setParams({ several: undefined })} />
    ) : (
      <PaymentForm units={units} start={start} replaces={reissueId && old.data} />
    );
  const form = <WithUnits>{formFor}</WithUnits>;
  return (
    <Screen title={useFormat().t(reissueId ? 'payments.reissue.title' : 'payments.record')}>
      {resendId || reissueId ? <Loaded query={old}>{() => form}</Loaded> : form}
    </Screen>
  );
}
