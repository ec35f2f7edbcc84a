import { PlanShop } from '../features/buildings/buy-plan/PlanShop';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function SubscriptionScreen() {
  return (
    <Screen personal title={useFormat().t('plan.title')}>
      <PlanShop />
    </Screen>
  );
}
