import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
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
import { dayText } from '../../theme/format';
import { titleVariantFor } from '../../theme/type';
import { StatusBanners } from './StatusBanners';

interface HomeFrameProps {
  log: TabletRoutes['History']['log'];
  children: ReactNode;
}

/** The header and banners above each tab. The tab itself is shown only once the store's set-up has arrived. */
export function HomeFrame({ log, children }: HomeFrameProps): ReactElement {
  const store = useAppSelector(selectSetup)?.store;
  const now = useNow(MINUTE);
  const { isTablet, isShort } = useWindowSize();
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const focused = useIsFocused();
  const openHistory = (): void => navigation.navigate('History', { log });
  return (
    <SafeAreaView edges={['top', 'right', isTablet ? 'bottom' : 'left']} style={{ flex: 1 }}>
      <View className={`w-full max-w-today gap-2 self-center px-4 ${isShort ? 'pt-2' : 'pb-2 pt-4'}`}>
        <View className="flex-row items-center gap-2">
          <View className="min-w-0 flex-1 px-1">
            <Txt variant="label" tone="muted">
              {store ? `${dayText(storeDateAt(store, now))} · ${storeTimeAt(store, now)}` : ''}
            </Txt>
            <Txt variant={titleVariantFor(store?.name ?? '', isTablet && !isShort)} role="heading">
              {store?.name ?? 'Storelog'}
            </Txt>
          </View>
          {store && isTablet && <Button label="History" icon="history" kind="plain" onPress={openHistory} />}
          {store && !isTablet && <IconButton label="History" icon="history" onPress={openHistory} />}
          <SignOutButton />
        </View>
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
