import { QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Routes } from './src/navigation/Routes';
import { useStartUp } from './src/navigation/start-up';
import { queryClient } from './src/shared/api/query-client';
import { BillingContext } from './src/shared/billing';
import { LocaleProvider } from './src/shared/i18n/LocaleProvider';
import { LookProvider } from './src/shared/theme/LookProvider';
import { GestureRoot } from './src/shared/ui/GestureRoot';

export function App({ billing, push }) {
  if (!useStartUp()) return null;
  return (
    <GestureRoot>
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
    </GestureRoot>
  );
}
