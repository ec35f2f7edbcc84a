import { DuesMonths } from '../features/dues/review-dues/DuesMonths';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function DuesHistoryScreen() {
  return (
    <Screen title={useFormat().t('dues.history')}>
      <DuesMonths />
    </Screen>
  );
}
