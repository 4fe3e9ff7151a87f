import { PortalHost } from '@gorhom/portal';
import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { dayText } from '@storelog/domain/dateWording';
import { storeDateAt, storeTimeAt } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/primitives/Button';
import { Empty } from '../../components/primitives/Empty';
import { IconButton } from '../../components/primitives/IconButton';
import { SignOutButton } from '../../components/forms/SignOutButton';
import { Txt } from '../../components/primitives/Txt';
import { useAppSelector } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { TabletRoutes } from '../../navigation/routes';
import { selectSetup } from '../../state/selectors';
import { titleVariantFor } from '../../theme/type';
import { ChimeButton } from '../chime/ChimeButton';
import { DueNotice } from '../chime/DueNotice';
import { StatusBanners } from './StatusBanners';

interface HomeFrameProps {
  log: TabletRoutes['History']['log'];
  children: ReactNode;
}

/** What a tab sends to this portal is drawn over the store's name. */
export function titleHostOf(log: HomeFrameProps['log']): string {
  return `${log} title`;
}

/** The header and banners above each tab. The tab itself is shown only once the store's set-up has arrived. */
export function HomeFrame({ log, children }: HomeFrameProps): ReactElement {
  const store = useAppSelector(selectSetup)?.store;
  const now = useNow(MINUTE);
  const { isTablet, isShort, hasTwoPanes } = useWindowSize();
  const isRoomy = isTablet && !isShort;
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const focused = useIsFocused();
  const openHistory = (): void => navigation.navigate('History', { log });
  // Temperatures says for itself what is due.
  const hasNotice = store && focused && log !== 'temperatures';
  const noticeBelow = hasNotice && !(hasTwoPanes || (isTablet && isShort));
  const bellBelow = noticeBelow && !isTablet;
  const bell = store && <ChimeButton today={storeDateAt(store, now)} />;
  return (
    <SafeAreaView edges={['top', 'right', isTablet ? 'bottom' : 'left']} style={{ flex: 1 }}>
      <View className={`w-full max-w-today gap-2 self-center px-4 ${isShort ? 'pt-2' : 'pb-2 pt-4'}`}>
        <View className={`flex-row items-center ${isTablet ? 'gap-2' : ''}`}>
          <View className="min-h-14 min-w-0 flex-1 justify-center pl-1">
            <Txt variant="label" tone="muted">
              {store ? `${dayText(storeDateAt(store, now))} · ${storeTimeAt(store, now)}` : ''}
            </Txt>
            <Txt variant={titleVariantFor(store?.name ?? '', isRoomy)} role="heading">
              {store?.name ?? 'Storelog'}
            </Txt>
            <PortalHost name={titleHostOf(log)} />
          </View>
          {hasNotice && !noticeBelow && (
            <View className={isShort ? 'w-1/3' : 'w-80'}>
              <DueNotice />
            </View>
          )}
          {!bellBelow && bell}
          {store && isRoomy && <Button label="History" icon="history" kind="plain" onPress={openHistory} />}
          {store && !isRoomy && <IconButton label="History" icon="history" onPress={openHistory} />}
          <SignOutButton />
        </View>
        {noticeBelow && (
          <View className="flex-row items-center gap-2">
            <View className="min-w-0 flex-1">
              <DueNotice />
            </View>
            {bellBelow && bell}
          </View>
        )}
        {focused && <StatusBanners />}
      </View>
      {store ? (
        children
      ) : (
        <Empty
          icon="cloud-download"
          title="Getting this store’s set-up"
          detail="This needs a connection the first time."
        />
      )}
    </SafeAreaView>
  );
}
