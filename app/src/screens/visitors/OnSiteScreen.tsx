import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { OnSiteList } from './OnSiteList';
import { SignInInvitation } from './SignInInvitation';

export function OnSiteScreen(): ReactElement {
  const { hasTwoPanes, isTablet, isShort } = useWindowSize();
  const sideBySide = hasTwoPanes || (isTablet && isShort);
  return (
    <View
      className={`w-full flex-1 self-center px-4 pt-4 ${sideBySide ? 'max-w-today flex-row gap-6' : 'max-w-list gap-2'}`}
    >
      <View className={hasTwoPanes ? 'w-96' : ''}>
        <SignInInvitation />
      </View>
      <View className="flex-1">
        <OnSiteList />
      </View>
    </View>
  );
}
