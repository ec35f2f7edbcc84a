import { VisibilityCard } from '../features/members/set-visibility/VisibilityCard';
import { LinksSwitch } from '../features/units/share-link/LinksSwitch';
import { useFormat } from '../shared/i18n';
import { Notice, Page, Screen } from '../shared/ui';

export function VisibilityScreen() {
  const { t } = useFormat();
  return (
    <Screen title={t('members.visibility')}>
      <Page>
        <Notice>{t('members.alwaysSeen')}</Notice>
        <VisibilityCard role="owner" />
        <VisibilityCard role="resident" />
        <LinksSwitch />
      </Page>
    </Screen>
  );
}
