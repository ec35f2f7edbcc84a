import { CodeSteps } from '../entities/user/CodeSteps';
import { SignInLayout } from '../entities/user/SignInLayout';
import { signIn } from '../features/account/sign-in/api';
import { EndedNotice } from '../features/account/sign-in/EndedNotice';
import { useFormat } from '../shared/i18n';

export function SignInScreen() {
  const { t } = useFormat();
  return (
    <SignInLayout title={t('signIn.title')} message={t('signIn.message')}>
      <EndedNotice />
      <CodeSteps onProve={signIn} />
    </SignInLayout>
  );
}
