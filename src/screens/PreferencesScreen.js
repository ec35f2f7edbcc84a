import { roleCan } from '@sullam/ledger';
import Constants from 'expo-constants';
import { useBuilding } from '../entities/building/hooks';
import { PrivacyLink } from '../entities/user/PrivacyLink';
import { AppearanceCard } from '../features/account/set-appearance/AppearanceCard';
import { useSignOut } from '../features/account/sign-out/hooks';
import { UpdateOffer } from '../features/account/update-app/UpdateOffer';
import { useWayOut } from '../features/members/leave-building/hooks';
import { useFormat } from '../shared/i18n';
import { useUser } from '../shared/session';
import { Button, Caption, LinksCard, Page, Screen } from '../shared/ui';

function buildingLinks(
  { t, day },
  { role, subscriptionStatus, trialDaysLeft: count, subscriptionExpiresAt: ends },
) {
  return [
    { opens: 'BuildingDetails', icon: 'office-building-cog-outline', title: t('building.details') },
    { opens: 'UnitDirectory', icon: 'home-edit-outline', title: t('units.directory') },
    {
      opens: 'Members',
      icon: 'account-multiple-outline',
      tone: 'teal',
      title: t('members.andInvites'),
    },
    { opens: 'Activity', icon: 'history', tone: 'purple', title: t('activity.title') },
    roleCan(role, 'readBooks') && {
      opens: 'Handover',
      icon: 'account-switch-outline',
      tone: 'green',
      title: t(roleCan(role, 'manageMembers') ? 'handover.title' : 'handover.record'),
    },
    {
      opens: 'Subscription',
      icon: 'star-outline',
      tone: 'orange',
      title: t('plan.title'),
      caption: t(`plan.status.${subscriptionStatus}`, { count, day: ends && day(ends) }),
    },
  ];
}

function BuildingCard({ building }) {
  const f = useFormat();
  const [sheet, wayOut] = useWayOut();
  return (
    <>
      <LinksCard title={f.text(building.name)} links={[...buildingLinks(f, building), wayOut]} />
      {sheet}
    </>
  );
}

export function PreferencesScreen() {
  const f = useFormat();
  const { t } = f;
  const user = useUser();
  const building = useBuilding();
  const signOut = useSignOut();
  const own = [
    {
      opens: 'Account',
      icon: 'account-outline',
      title: f.text(user?.displayName),
      caption: t('account.title'),
    },
    { opens: 'NoticePreferences', icon: 'bell-outline', tone: 'orange', title: t('notices.title') },
    { opens: 'Outbox', icon: 'cloud-sync-outline', tone: 'purple', title: t('outbox.title') },
  ];
  return (
    <Screen tab={Boolean(building)} title={t('preferences.title')}>
      <Page>
        <UpdateOffer />
        <LinksCard links={own} />
        <AppearanceCard />
        {building && <BuildingCard building={building} />}
        <Button look="outline" icon="logout" title={t('preferences.signOut')} onPress={signOut} />
        <PrivacyLink />
        <Caption align="center">
          {t('preferences.version', { version: f.code(Constants.expoConfig.version) })}
        </Caption>
      </Page>
    </Screen>
  );
}
