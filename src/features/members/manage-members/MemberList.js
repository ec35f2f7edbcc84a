import { useNavigation } from '@react-navigation/native';
import { useMembers, useRoleWords } from '../../../entities/member/hooks';
import { useFormat } from '../../../shared/i18n';
import { lookIn } from '../../../shared/theme';
import { Caption, CardSlice, Line, List, Loaded } from '../../../shared/ui';

const LOOK = {
  admin: { icon: 'shield-account-outline', tone: 'blue' },
  owner: { icon: 'key-outline', tone: 'purple' },
  collector: { icon: 'hand-coin-outline', tone: 'orange' },
  auditor: { icon: 'file-search-outline', tone: 'pink' },
  resident: { icon: 'account-outline', tone: 'teal' },
};

export function MemberLine({ member }) {
  const { text, code } = useFormat();
  const { navigate } = useNavigation();
  return (
    <Line
      {...lookIn(LOOK, member.role)}
      title={text(member.displayName)}
      caption={useRoleWords()(member)}
      below={<Caption>{code(member.phone ?? member.email)}</Caption>}
      onPress={() => navigate('Member', { membershipId: member.id })}
    />
  );
}

export function MemberList({ header }) {
  const line = (member, place) => (
    <CardSlice {...place}>
      <MemberLine member={member} />
    </CardSlice>
  );
  return (
    <Loaded query={useMembers()}>
      {(members) => <List header={header} items={members} renderItem={line} />}
    </Loaded>
  );
}
