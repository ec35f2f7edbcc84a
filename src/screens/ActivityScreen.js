import { ActivityLog } from '../features/buildings/read-activity/ActivityLog';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function ActivityScreen() {
  return (
    <Screen title={useFormat().t('activity.title')}>
      <ActivityLog />
    </Screen>
  );
}
