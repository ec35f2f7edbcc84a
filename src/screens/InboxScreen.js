import { useBuildings } from '../entities/building/hooks';
import { useInbox } from '../entities/notice';
import { Inbox } from '../features/account/read-inbox/Inbox';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function InboxScreen({ navigation }) {
  const { t } = useFormat();
  const query = useInbox();
  const settings = {
    icon: 'tune-variant',
    label: t('preferences.title'),
    onPress: () => navigation.navigate('NoticePreferences'),
  };
  return (
    <Screen personal title={t('notices.title')} actions={[settings]}>
      <Loaded query={useBuildings()}>
        {(buildings) => (
          <Loaded query={query}>{() => <Inbox query={query} buildings={buildings} />}</Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
