import { ReviewList } from '../features/payments/review-payment/ReviewList';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function PaymentReviewScreen() {
  return (
    <Screen title={useFormat().t('payments.reviewTitle')}>
      <ReviewList />
    </Screen>
  );
}
