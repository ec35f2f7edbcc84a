import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { create } from 'zustand';
import { useFormat } from '../shared/i18n';
import { Blank, Button } from '../shared/ui';

const useCode = create(() => ({ Screens: null, failed: false }));

// A browser that has kept the files reads this one while the saved data is being restored.
if (navigator.serviceWorker?.controller) import('./SignedIn').catch(() => {});

/** Fetches all that lies beyond the sign-in screen, and then calls `run`. */
export const withSignedInCode = (run) =>
  import('./SignedIn').then(
    (code) => {
      run();
      useCode.setState({ Screens: code.SignedIn });
    },
    () => useCode.setState({ failed: true }),
  );

export function SignedIn(props) {
  const { t } = useFormat();
  const { Screens, failed } = useCode();
  if (Screens) return <Screens {...props} />;
  return (
    <View style={styles.middle}>
      {failed ? (
        <Blank
          icon="cloud-off-outline"
          tone="grey"
          title={t('common.loadFailed')}
          message={t('errors.unreachable')}
        >
          {/* A reload also finds the new files, if the server has been upgraded meanwhile. */}
          <Button title={t('common.retry')} onPress={() => location.reload()} />
        </Blank>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center' } });
