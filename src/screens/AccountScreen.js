import { useTakesPhone } from '../entities/user/hooks';
import { ContactSheet } from '../features/account/add-contact/ContactSheet';
import { NameSheet } from '../features/account/change-name/NameForm';
import { useSignOut } from '../features/account/sign-out/hooks';
import { useFormat } from '../shared/i18n';
import { useUser } from '../shared/session';
import { Card, LinksCard, Page, Screen, Text, useSheet } from '../shared/ui';

export function AccountScreen() {
  const { t, text, code } = useFormat();
  const { displayName, email, phone } = useUser() ?? {};
  const takesPhone = useTakesPhone();
  const signOut = useSignOut();
  const [sheet, show] = useSheet();
  const contact = (icon, title, value) => ({
    icon,
    title,
    caption: code(value) || t('account.notAdded'),
    onPress: () => show(ContactSheet),
  });
  const phoneLink = contact('phone-outline', t('units.column.phone'), phone);
  const profile = [
    {
      icon: 'account-outline',
      title: t('signIn.yourName'),
      caption: text(displayName),
      onPress: () => show(NameSheet),
    },
    contact('email-outline', t('signIn.email'), email),
    takesPhone ? phoneLink : phone && { ...phoneLink, onPress: undefined },
  ];
  const exits = [
    {
      icon: 'devices',
      tone: 'orange',
      title: t('preferences.signOutAll'),
      onPress: () => signOut({ everywhere: true }),
    },
    { opens: 'DeleteAccount', icon: 'trash-can-outline', tone: 'red', title: t('account.delete') },
  ];
  return (
    <Screen personal title={t('account.title')}>
      <Page>
        <LinksCard links={profile} />
        <Card title={t('account.stored')} gap="xs">
          <Text tone="muted">{t('account.storedText')}</Text>
        </Card>
        <LinksCard links={exits} />
      </Page>
      {sheet}
    </Screen>
  );
}
