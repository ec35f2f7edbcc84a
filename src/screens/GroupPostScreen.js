import { periodOf } from '@sullam/ledger';
import { RepairPost } from '../features/repairs/follow-repair/RepairPost';
import { MonthPost } from '../features/reports/share-month/MonthPost';
import { useFormat } from '../shared/i18n';
import { useToday } from '../shared/session/today';
import { MonthRail, Screen } from '../shared/ui';

export function GroupPostScreen({ navigation, route }) {
  const { t } = useFormat();
  const thisMonth = periodOf(useToday());
  const { collectionId, period = thisMonth } = route.params ?? {};
  const months = !collectionId && (
    <MonthRail
      value={period}
      max={thisMonth}
      onChange={(next) => navigation.setParams({ period: next })}
    />
  );
  return (
    <Screen title={t('sending.group.title')} below={months}>
      {collectionId ? <RepairPost collectionId={collectionId} /> : <MonthPost period={period} />}
    </Screen>
  );
}
