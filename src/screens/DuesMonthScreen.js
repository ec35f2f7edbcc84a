import { useDuesMonth } from '../entities/fee-plan/hooks';
import { DuesMonth } from '../features/dues/review-dues/DuesMonth';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function DuesMonthScreen({ route: { params } }) {
  const { t, cycle } = useFormat();
  const query = useDuesMonth(params.period);
  return (
    <Screen title={t('dues.ofMonth', { month: cycle(query.data ?? { period: params.period }) })}>
      <Loaded query={query}>{(month) => <DuesMonth month={month} />}</Loaded>
    </Screen>
  );
}
