import { OutboxList } from '../features/account/review-outbox/OutboxList';
import { useFormat } from '../shared/i18n';
import { flushOutbox } from '../shared/outbox';
import { Screen } from '../shared/ui';

export function OutboxScreen() {
  const { t } = useFormat();
  return (
    <Screen
      personal
      title={t('outbox.title')}
      actions={[{ icon: 'sync', label: t('outbox.syncNow'), onPress: flushOutbox }]}
    >
      <OutboxList />
    </Screen>
  );
}
