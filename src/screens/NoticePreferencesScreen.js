import { TopicSwitches } from '../features/account/choose-notices/TopicSwitches';
import { useFormat } from '../shared/i18n';
import { Notice, Page, Screen } from '../shared/ui';

export function NoticePreferencesScreen() {
  const { t } = useFormat();
  return (
    <Screen personal title={t('notices.title')}>
      <Page>
        <TopicSwitches />
        <Notice>{t('notices.whenClosed')}</Notice>
      </Page>
    </Screen>
  );
}
