import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { TabletRoutes } from '../../navigation/routes';

export function SignInInvitation(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const { isTablet, hasTwoPanes } = useWindowSize();

  const button = <Button icon="login" label="Sign in" onPress={() => navigation.navigate('VisitorSignIn')} />;
  if (!isTablet) return button;
  return (
    <View className={`gap-6 rounded-card bg-card p-6 ${hasTwoPanes ? '' : 'flex-row items-center justify-between'}`}>
      <View className="shrink gap-2">
        <Txt variant={hasTwoPanes ? 'title' : 'heading'} role="heading">
          Visiting today?
        </Txt>
        <Txt tone="muted">Sign in when you arrive. Check out when you leave.</Txt>
      </View>
      {button}
    </View>
  );
}
