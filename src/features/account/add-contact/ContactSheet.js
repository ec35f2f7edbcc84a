import { CodeSteps } from '../../../entities/user/CodeSteps';
import { keepUser } from '../../../entities/user/hooks';
import { send } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';
import { useFormat } from '../../../shared/i18n';
import { Sheet, Text } from '../../../shared/ui';

export function ContactSheet({ onClose }) {
  const { t } = useFormat();
  return (
    <Sheet title={t('account.addContact')} onClose={onClose}>
      <Text tone="muted">{t('account.addContactMessage')}</Text>
      <CodeSteps
        onProve={(proof) => send('post', paths.linkContact, proof).then(keepUser).then(onClose)}
      />
    </Sheet>
  );
}
