import { CodeSteps } from '../entities/user/CodeSteps';
import { Porch } from '../entities/user/Porch';
import { signIn } from '../features/account/sign-in/api';
import { useFormat } from '../shared/i18n';

export function SignInScreen() {
  const { t } = useFormat();
  return (
    <Porch title={t('signIn.title')} message={t('signIn.message')}>
      <CodeSteps onProve={signIn} />
    </Porch>
  );
}
