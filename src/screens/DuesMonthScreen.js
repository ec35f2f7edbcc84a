import { DuesMonth } from '../features/dues/review-dues/DuesMonth';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function DuesMonthScreen({ route }) {
  const { t, month } = useFormat();
  const { period } = route.params;
  return (
    <Screen title={t('dues.ofMonth', { month: month(period) })}>
      <DuesMonth period={period} />
    </Screen>
  );
}
