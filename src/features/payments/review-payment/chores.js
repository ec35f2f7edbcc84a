import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';

export function useReviewChore() {
  const { t } = useFormat();
  const count = useBuilding().pendingCount;
  return (
    count > 0 && {
      icon: 'clock-check-outline',
      tone: 'orange',
      title: t('payments.review'),
      caption: t('payments.toReview', { count }),
      opens: ['PaymentReview'],
    }
  );
}
