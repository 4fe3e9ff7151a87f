import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide } from 'expo-splash-screen';
import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { useAppSelector } from '../hooks/useApp';
import { SignInScreen } from '../screens/SignInScreen';
import { forgetFiles } from '../services/saveFile';
import { selectOfficeOpen, selectSession } from '../state/session/session';
import { COLOURS } from '../theme/colours';
import { FONTS } from '../theme/type';
import { TabletStack } from './TabletStack';

const AdminStack = lazy(() => import('./AdminStack'));

const THEME: Theme = {
  dark: true,
  colors: {
    ...DarkTheme.colors,
    primary: COLOURS.action,
    background: COLOURS.page,
    card: COLOURS.card,
    text: COLOURS.ink,
    border: COLOURS.divider,
  },
  fonts: {
    regular: { fontFamily: FONTS.regular, fontWeight: '400' },
    medium: { fontFamily: FONTS.medium, fontWeight: '400' },
    bold: { fontFamily: FONTS.semibold, fontWeight: '400' },
    heavy: { fontFamily: FONTS.bold, fontWeight: '400' },
  },
};

/** Sign-in, a store's tablet or head office, by who is signed in. */
export function RoleSwitch(): ReactElement {
  const role = useAppSelector((state) => selectSession(state)?.role);
  const login = useAppSelector((state) => selectSession(state)?.login);
  const isOfficeOpen = useAppSelector(selectOfficeOpen);
  useEffect(() => {
    hide();
  }, []);
  useEffect(forgetFiles, [login, isOfficeOpen]);
  if (!role) return <SignInScreen />;
  return (
    <NavigationContainer key={login} theme={THEME} documentTitle={{ formatter: () => 'Storelog' }}>
      <PortalProvider>
        <Suspense>{role === 'admin' ? <AdminStack /> : <TabletStack />}</Suspense>
      </PortalProvider>
    </NavigationContainer>
  );
}
