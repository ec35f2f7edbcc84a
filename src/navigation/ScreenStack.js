import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { useFormat } from '../shared/i18n';
import { BuildingContext } from '../shared/session/building-context';
import { ScreensContext } from '../shared/session/screens-context';
import { useColors } from '../shared/theme';
import { PromptHost } from '../shared/ui/PromptHost';
import { TapShield } from '../shared/ui/TapShield';
import { ToastHost } from '../shared/ui/ToastHost';
import { UnderSheets } from '../shared/ui/under-sheets';
import { presentation, sceneLayout } from './scene';

const Stack = createNativeStackNavigator();

function themeOf({ scheme, page, card, primary }) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: page, card, primary } };
}

/** Navigates among `screens`, starting from the first. */
export function ScreenStack({ screens, linking, building = null, children }) {
  const { t, direction } = useFormat();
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
        <ScreensContext value={screens}>
          <Portal.Host>
            <UnderSheets>
              <Stack.Navigator
                screenLayout={sceneLayout}
                screenOptions={{ headerShown: false, presentation }}
              >
                {/* Another building, or another role in it, starts from its own dashboard. */}
                <Stack.Group navigationKey={`${building?.id} ${building?.role}`}>
                  {Object.entries(screens).map(([name, component]) => (
                    <Stack.Screen key={name} name={name} component={component} />
                  ))}
                </Stack.Group>
              </Stack.Navigator>
            </UnderSheets>
            <PromptHost />
          </Portal.Host>
        </ScreensContext>
      </BuildingContext>
      <ToastHost />
      <TapShield />
      {children}
    </NavigationContainer>
  );
}
