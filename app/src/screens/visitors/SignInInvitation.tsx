import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { CardFrame } from '../../components/primitives/CardFrame';
import { Txt } from '../../components/primitives/Txt';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { TabletRoutes } from '../../navigation/routes';

export function SignInInvitation(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const { isTablet, isShort, hasTwoPanes } = useWindowSize();

  const button = <Button icon="login" label="Sign in" onPress={() => navigation.navigate('VisitorSignIn')} />;
  if (!isTablet || isShort) return button;
  return (
    <CardFrame className={`gap-6 p-6 ${hasTwoPanes ? '' : 'flex-row items-center justify-between'}`}>
      <View className="shrink gap-2">
        <Txt variant={hasTwoPanes ? 'title' : 'heading'} role="heading">
          Visiting today?
        </Txt>
        <Txt tone="muted">Sign in when you arrive. Check out when you leave.</Txt>
      </View>
      {button}
    </CardFrame>
  );
}
