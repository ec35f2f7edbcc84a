import { SignInLayout } from '../entities/user/SignInLayout';
import { NameForm } from '../features/account/change-name/NameForm';
import { useFormat } from '../shared/i18n';

export function WelcomeScreen() {
  const { t } = useFormat();
  return (
    <SignInLayout title={t('signIn.welcome')} message={t('signIn.nameMessage')}>
      <NameForm />
    </SignInLayout>
  );
}
