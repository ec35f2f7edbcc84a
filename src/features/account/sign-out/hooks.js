import { send } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';
import { useFormat } from '../../../shared/i18n';
import { useOutbox } from '../../../shared/outbox';
import { endSession } from '../../../shared/session';
import { confirm } from '../../../shared/ui';
import { signOutHere } from './api';

export function useSignOut() {
  const { t } = useFormat();
  return async ({ everywhere = false } = {}) => {
    const count = useOutbox.getState().entries.filter((entry) => !entry.sentAt).length;
    const title = t(everywhere ? 'preferences.signOutAll' : 'preferences.signOut');
    const message =
      count > 0 ? t('preferences.unsent', { count }) : t('preferences.signOutMessage');
    if (!(await confirm({ title, message, action: t('preferences.signOut'), danger: true })))
      return;
    await (everywhere ? send('post', paths.signOutAll).then(() => endSession()) : signOutHere());
  };
}
