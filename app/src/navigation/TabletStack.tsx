import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { usePreload } from '../components/primitives/lazyScreen';
import { GUARDED_SCREEN } from '../hooks/useBackGuard';
import { Chime } from '../screens/chime/Chime';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ReadingEntryScreen } from '../screens/reading/ReadingEntryScreen';
import { TabletReportScreen } from '../screens/report/lazyReport';
import { TabletUnitHistoryScreen } from '../screens/unit/lazyUnitHistory';
import { VisitorSignInScreen } from '../screens/visitors/VisitorSignInScreen';
import { DURATIONS } from '../theme/motion';
import { HomeTabs } from './HomeTabs';
import type { TabletRoutes } from './routes';
import { ScreenBack } from './ScreenBack';

const Stack = createNativeStackNavigator<TabletRoutes>();

const AWAY_FROM_CHECKS: (keyof TabletRoutes)[] = ['History', 'UnitHistory', 'Report', 'VisitorSignIn'];

export function TabletStack(): ReactElement {
  useEffect(() => {
    // A browser may refuse to keep the screen awake, which must not stop the logging.
    activateKeepAwakeAsync().catch(() => undefined);
    return () => void deactivateKeepAwake().catch(() => undefined);
  }, []);
  usePreload(TabletUnitHistoryScreen);
  usePreload(TabletReportScreen);
  const animation = useReducedMotion() ? 'none' : 'fade';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation, animationDuration: DURATIONS.screen }}
      layout={({ children, state }) => (
        <>
          {children}
          <Chime withToast={AWAY_FROM_CHECKS.includes(state.routes[state.index].name)} />
        </>
      )}
      screenLayout={({ children }) => (
        <>
          <ScreenBack />
          {children}
        </>
      )}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="ReadingEntry" component={ReadingEntryScreen} options={GUARDED_SCREEN} />
      <Stack.Screen name="VisitorSignIn" component={VisitorSignInScreen} options={GUARDED_SCREEN} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="UnitHistory" component={TabletUnitHistoryScreen} />
      <Stack.Screen name="Report" component={TabletReportScreen} />
    </Stack.Navigator>
  );
}
