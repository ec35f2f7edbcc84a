import { ErrorBoundary } from 'react-error-boundary';
import { queryClient } from '../api/query-client';
import { useFormat } from '../i18n';
import { Button } from './Button';
import { Screen } from './Screen';
import { Blank } from './states';

function Stumble({ resetErrorBoundary }) {
  const { t } = useFormat();
  return (
    <Screen personal title={t('common.appName')}>
      <Blank
        icon="alert-circle-outline"
        tone="red"
        title={t('common.loadFailed')}
        message={t('errors.unknown')}
      >
        <Button title={t('common.retry')} onPress={resetErrorBoundary} />
      </Blank>
    </Screen>
  );
}

/** A screen that fails to draw takes nothing else with it. A retry starts from fresh reads. */
export const ScreenGuard = ({ children }) => (
  <ErrorBoundary FallbackComponent={Stumble} onReset={() => queryClient.resetQueries()}>
    {children}
  </ErrorBoundary>
);
