import { Schedules } from '../features/dues/schedule-charges/Schedules';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function RecurringScreen() {
  return (
    <Screen title={useFormat().t('recurring.title')}>
      <Schedules />
    </Screen>
  );
}
