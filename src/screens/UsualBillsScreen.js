import { Checklist } from '../features/expenses/pay-usual-bills/Checklist';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function UsualBillsScreen() {
  return (
    <Screen title={useFormat().t('bills.title')}>
      <Checklist />
    </Screen>
  );
}
