import { useState } from 'react';
import { InviteList } from '../features/members/invite-members/InviteList';
import { MemberList } from '../features/members/manage-members/MemberList';
import { useFormat } from '../shared/i18n';
import { Button, Footer, LinksCard, Screen, Segments } from '../shared/ui';

export function MembersScreen({ navigation }) {
  const { t } = useFormat();
  const [view, setView] = useState('members');
  const views = [
    { value: 'members', title: t('members.title') },
    { value: 'invites', title: t('invites.title') },
  ];
  const visibility = {
    opens: 'Visibility',
    icon: 'eye-outline',
    tone: 'orange',
    title: t('members.visibility'),
  };
  return (
    <Screen
      title={t('members.andInvites')}
      below={<Segments options={views} value={view} onChange={setView} />}
    >
      {view === 'members' ? (
        <MemberList header={<LinksCard links={[visibility]} />} />
      ) : (
        <InviteList />
      )}
      <Footer>
        <Button
          writes
          icon="account-plus-outline"
          title={t('invites.inviteSomeone')}
          onPress={() => navigation.navigate('Invite')}
        />
      </Footer>
    </Screen>
  );
}
