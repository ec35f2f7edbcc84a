import {
  checkForUpdateAsync,
  fetchUpdateAsync,
  isEnabled,
  reloadAsync,
  useUpdates,
} from 'expo-updates';
import { useFormat } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';

/** Downloads a newer version quietly. A failure is left for the next return to the app. */
export async function fetchAppUpdate() {
  if (!isEnabled) return;
  const found = await checkForUpdateAsync().catch(() => ({}));
  if (found.isAvailable || found.isRollBackToEmbedded) await fetchUpdateAsync().catch(() => {});
}

/** Drawn on the dashboard and in Settings only, so that a restart never lands in a form. */
export function UpdateOffer() {
  const { t } = useFormat();
  const action = { title: t('preferences.restart'), onPress: () => reloadAsync() };
  return (
    useUpdates().isUpdatePending && (
      <Notice icon="update" action={action}>
        {t('preferences.updateReady')}
      </Notice>
    )
  );
}
