import { CodeSteps } from '../entities/user/CodeSteps';
import { SignInLayout } from '../entities/user/SignInLayout';
import { signIn } from '../features/account/sign-in/api';
import { useFormat } from '../shared/i18n';

export function SignInScreen() {
  const { t } = useFormat();
  return (
    <SignInLayout title={t('signIn.title')} message={t('signIn.message')}>
      <CodeSteps onProve={signIn} />
    </SignInLayout>
  );
}
