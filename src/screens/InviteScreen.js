import { useUnits } from '../entities/unit/hooks';
import { InviteForm } from '../features/members/invite-members/InviteForm';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function InviteScreen({ route }) {
  return (
    <Screen title={useFormat().t('invites.invite')}>
      <Loaded query={useUnits()}>
        {(units) => <InviteForm units={units} start={route.params ?? {}} />}
      </Loaded>
    </Screen>
  );
}
