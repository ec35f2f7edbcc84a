import { usePayment } from '../entities/payment/hooks';
import { PaymentActions } from '../features/payments/review-payment/PaymentActions';
import { Receipt } from '../features/payments/show-receipt/Receipt';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function ReceiptScreen({ route }) {
  const { t } = useFormat();
  const { paymentId } = route.params;
  const query = usePayment(paymentId);
  return (
    <Screen title={t(query.data?.receiptNo ? 'receipts.title' : 'ledger.type.payment')}>
      <Loaded query={query}>
        {(payment) => (
          <Receipt payment={payment}>
            <PaymentActions payment={payment} />
          </Receipt>
        )}
      </Loaded>
    </Screen>
  );
}
