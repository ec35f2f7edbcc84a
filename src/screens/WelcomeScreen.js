import { Porch } from '../entities/user/Porch';
import { NameForm } from '../features/account/change-name/NameForm';
import { useFormat } from '../shared/i18n';

export function WelcomeScreen() {
  const { t } = useFormat();
  return (
    <Porch title={t('signIn.welcome')} message={t('signIn.nameMessage')}>
      <NameForm />
    </Porch>
  );
}
