import { MeterBills } from '../features/dues/review-meters/MeterBills';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function MeterBillsScreen() {
  return (
    <Screen title={useFormat().t('meters.bills')}>
      <MeterBills />
    </Screen>
  );
}
