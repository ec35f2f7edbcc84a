import { useDuesMonth } from '../entities/fee-plan/hooks';
import { WithFeePlan } from '../entities/fee-plan/WithFeePlan';
import { CorrectionForm } from '../features/dues/correct-dues/CorrectionForm';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function CorrectDuesScreen({ route: { params } }) {
  const { t, cycle } = useFormat();
  const query = useDuesMonth(params.period);
  return (
    <Screen title={t('dues.correcting', { month: cycle(query.data ?? { period: params.period }) })}>
      <Loaded query={query}>
        {(month) => (
          <WithFeePlan>{(billing) => <CorrectionForm {...billing} month={month} />}</WithFeePlan>
        )}
      </Loaded>
    </Screen>
  );
}
