import { JoinForm } from '../features/members/join-building/JoinForm';
import { useFormat } from '../shared/i18n';
import { Screen } from '../shared/ui';

export function JoinScreen({ route }) {
  const code = route.params?.code;
  return (
    <Screen personal title={useFormat().t('invites.joinWithCode')}>
      <JoinForm key={code} code={code} />
    </Screen>
  );
}
