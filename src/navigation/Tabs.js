import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { useViewer } from '../entities/building/hooks';
import { DashboardScreen } from '../screens/DashboardScreen';
import { ExpenseBookScreen } from '../screens/ExpenseBookScreen';
import { PreferencesScreen } from '../screens/PreferencesScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { RoundScreen } from '../screens/RoundScreen';
import { UnitsScreen } from '../screens/UnitsScreen';
import { useFormat } from '../shared/i18n';
import { radius, themed } from '../shared/theme';
import { Icon, Tap, Text } from '../shared/ui';
import { sceneLayout } from './scene';

const Tab = createBottomTabNavigator();
const PRELOAD_EVERY_MS = 250;

export const TABS = {
  Dashboard: { component: DashboardScreen, icon: 'home-variant', idleIcon: 'home-variant-outline' },
  Units: {
    component: UnitsScreen,
    icon: 'office-building',
    idleIcon: 'office-building-outline',
    needs: 'seeOtherUnits',
  },
  Expenses: {
    component: ExpenseBookScreen,
    icon: 'wallet',
    idleIcon: 'wallet-outline',
    needs: 'seeExpenses',
  },
  Reports: {
    component: ReportsScreen,
    icon: 'chart-box',
    idleIcon: 'chart-box-outline',
    needs: 'seeReports',
  },
  Preferences: { component: PreferencesScreen, icon: 'cog', idleIcon: 'cog-outline' },
};

/** Draws the other tabs one by one soon after the first, so that each then opens at once. */
function usePreloadedTabs(navigation) {
  useEffect(() => {
    function preload(name) {
      const { index, routeNames } = navigation.getState();
      if (routeNames.includes(name) && routeNames[index] !== name) navigation.preload(name);
    }
    const timers = Object.keys(TABS).map((name, place) =>
      setTimeout(preload, (place + 1) * PRELOAD_EVERY_MS, name),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [navigation]);
}

const TabButton = memo(function TabButton({ name, params, shown, navigation }) {
  const styles = useStyles();
  const { t } = useFormat();
  const tone = shown ? 'primary' : 'muted';
  return (
    <Tap
      role="tab"
      aria-selected={shown}
      onPress={() => navigation.navigate(name, params)}
      style={styles.tab}
    >
      <View style={[styles.halo, shown && styles.shown]}>
        <Icon name={shown ? TABS[name].icon : TABS[name].idleIcon} tone={tone} />
      </View>
      <Text
        variant="small"
        weight={shown ? 'semibold' : 'regular'}
        tone={tone}
        lines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`home.tab.${name}`)}
      </Text>
    </Tap>
  );
});

function TabBar({ state, navigation, insets }) {
  usePreloadedTabs(navigation);
  return (
    <View role="tablist" style={[useStyles().bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name, params }, index) => (
        <TabButton
          key={name}
          name={name}
          params={params}
          shown={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const COLLECTOR_TABS = { Dashboard: { component: RoundScreen }, Preferences: TABS.Preferences };

export function Tabs() {
  const viewer = useViewer();
  const tabs = viewer.can('collectCash') ? COLLECTOR_TABS : TABS;
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={sceneLayout}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(tabs).map(([name, { component, needs }]) =>
        !needs || viewer.can(needs) ? (
          <Tab.Screen key={name} name={name} component={component} />
        ) : null,
      )}
    </Tab.Navigator>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', minHeight: 60 },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 28,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  shown: { backgroundColor: colors.tint },
}));
