import { MeterBill } from '../features/dues/review-meters/MeterBill';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function MeterBillScreen({ route }) {
  return (
    <Screen title={useFormat().t('meters.title')}>
      <MeterBill billId={route.params.billId} />
    </Screen>
  );
}
