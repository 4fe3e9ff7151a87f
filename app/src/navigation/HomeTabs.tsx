import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowSize } from '../hooks/useWindowSize';
import { CleaningScreen } from '../screens/cleaning/CleaningScreen';
import { HomeFrame } from '../screens/home/HomeFrame';
import { TemperaturesScreen } from '../screens/temperatures/TemperaturesScreen';
import { OnSiteScreen } from '../screens/visitors/OnSiteScreen';
import { HomeTabBar } from './HomeTabBar';
import type { HomeRoutes } from './routes';
import { ScreenBack } from './ScreenBack';

const Tabs = createBottomTabNavigator<HomeRoutes>();

const LOGS = { Temperatures: 'temperatures', Cleaning: 'cleaning', Visitors: 'visitors' } as const;

export function HomeTabs(): ReactElement {
  const { isTablet } = useWindowSize();
  return (
    <Tabs.Navigator
      tabBar={(props) => <HomeTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => (
        <HomeFrame log={LOGS[route.name]}>
          <ScreenBack />
          {children}
        </HomeFrame>
      )}
    >
      <Tabs.Screen name="Temperatures" component={TemperaturesScreen} />
      <Tabs.Screen name="Cleaning" component={CleaningScreen} />
      <Tabs.Screen name="Visitors" component={OnSiteScreen} />
    </Tabs.Navigator>
  );
}
