import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { BuildingContext } from '../entities/building/hooks';
import { useFormat } from '../shared/i18n';
import { useSession } from '../shared/session';
import { useColors } from '../shared/theme';
import { PromptHost } from '../shared/ui/PromptHost';
import { ToastHost } from '../shared/ui/ToastHost';
import { KeepBuildingCurrent, KeepUserCurrent } from './keep-current';
import { linking } from './linking';
import { screensFor } from './screens';

const Stack = createNativeStackNavigator();

function themeOf({ scheme, page, card, primary }) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: page, card, primary } };
}

export function Routes() {
  const { t, direction } = useFormat();
  const { user, building } = useSession();
  const colors = useColors();
  const theme = useMemo(() => themeOf(colors), [colors]);
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
      <BuildingContext value={building}>
        <Portal.Host>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {/* Another building, or another role in it, starts from its own dashboard. */}
            <Stack.Group navigationKey={`${building?.id} ${building?.role}`}>
              {Object.entries(screensFor({ user, building })).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Group>
          </Stack.Navigator>
          <PromptHost />
        </Portal.Host>
      </BuildingContext>
      <ToastHost />
      {user && <KeepUserCurrent />}
      {building && <KeepBuildingCurrent key={building.id} building={building} />}
    </NavigationContainer>
  );
}
