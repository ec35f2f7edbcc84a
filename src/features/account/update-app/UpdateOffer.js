import { useFormat } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';
import { restartApp, useUpdateIsReady } from './updates';

/** Drawn on the dashboard and in Settings only, so that a restart never lands in a form. */
export function UpdateOffer() {
  const { t } = useFormat();
  const action = { title: t('preferences.restart'), onPress: restartApp };
  return (
    useUpdateIsReady() && (
      <Notice icon="update" action={action}>
        {t('preferences.updateReady')}
      </Notice>
    )
  );
}
