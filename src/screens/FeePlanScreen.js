import { useViewer } from '../entities/building/hooks';
import { useFeePlan } from '../entities/fee-plan/hooks';
import { WithFeePlan } from '../entities/fee-plan/WithFeePlan';
import { UnbilledNotices } from '../features/dues/review-dues/UnbilledNotices';
import { FeePlanPage } from '../features/dues/show-fee-plan/FeePlanPage';
import { HistorySheet } from '../features/dues/show-fee-plan/HistorySheet';
import { useFormat } from '../shared/i18n';
import { Screen, useSheet } from '../shared/ui';

export function FeePlanScreen() {
  const { t } = useFormat();
  const { can } = useViewer();
  const [sheet, show] = useSheet();
  const history = useFeePlan().data?.history.length > 0 && {
    icon: 'history',
    label: t('feePlan.history'),
    onPress: () => show(HistorySheet),
  };
  return (
    <Screen title={t('feePlan.title')} actions={[history]}>
      <WithFeePlan>
        {(billing) => (
          <FeePlanPage {...billing}>{can('keepBooks') && <UnbilledNotices />}</FeePlanPage>
        )}
      </WithFeePlan>
      {sheet}
    </Screen>
  );
}
