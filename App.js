import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Routes } from './src/navigation/Routes';
import { useStartUp } from './src/navigation/start-up';
import { queryClient } from './src/shared/api/query-client';
import { BillingContext } from './src/shared/billing';
import { LocaleProvider } from './src/shared/i18n/LocaleProvider';
import { LookProvider } from './src/shared/theme/LookProvider';

export function App({ billing, push }) {
  if (!useStartUp()) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <LocaleProvider>
            <LookProvider>
              <BillingContext value={billing}>
                <Routes push={push} />
              </BillingContext>
            </LookProvider>
          </LocaleProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
