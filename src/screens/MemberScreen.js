import { useMembers } from '../entities/member/hooks';
import { useUnits } from '../entities/unit/hooks';
import { MemberForm } from '../features/members/manage-members/MemberForm';
import { useFormat } from '../shared/i18n';
import { Blank, Loaded, Screen } from '../shared/ui';

export function MemberScreen({ route }) {
  const { t, text } = useFormat();
  const members = useMembers();
  const units = useUnits();
  const member = members.data?.find(({ id }) => id === route.params.membershipId);
  return (
    <Screen title={text(member?.displayName) || t('members.title')}>
      <Loaded query={members}>
        {() =>
          member ? (
            <Loaded query={units}>{(all) => <MemberForm member={member} units={all} />}</Loaded>
          ) : (
            <Blank icon="account-off-outline" tone="grey" title={t('activity.formerMember')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
