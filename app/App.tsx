import './global.css';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/primitives/CrashGuard';
import { TapGuard } from './src/components/primitives/TapGuard';
import { Toasts } from './src/components/primitives/Toasts';
import { TabletProvider } from './src/hooks/TabletProvider';
import { RoleSwitch } from './src/navigation/RoleSwitch';
import { COLOURS } from './src/theme/colours';

void preventAutoHideAsync();

const FONT_FILES = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, Onest_700Bold, ...MaterialIcons.font };

export default function App(): ReactElement {
  const [fontsLoaded, fontFault] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLOURS.page }}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <TapGuard>
          <CrashGuard>
            <TabletProvider>
              {/* Inside the provider, so that records go on being sent while a screen is broken. */}
              <CrashGuard>
                <Toasts>{fontsLoaded || fontFault ? <RoleSwitch /> : null}</Toasts>
              </CrashGuard>
            </TabletProvider>
          </CrashGuard>
        </TapGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
