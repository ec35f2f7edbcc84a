import {
  checkForUpdateAsync,
  fetchUpdateAsync,
  isEnabled,
  reloadAsync,
  useUpdates,
} from 'expo-updates';

/** Downloads a newer version quietly. A failure is left for the next return to the app. */
export async function fetchAppUpdate() {
  if (!isEnabled) return;
  const found = await checkForUpdateAsync().catch(() => ({}));
  if (found.isAvailable || found.isRollBackToEmbedded) await fetchUpdateAsync().catch(() => {});
}

export const useUpdateIsReady = () => useUpdates().isUpdatePending;

export const restartApp = () => reloadAsync();
