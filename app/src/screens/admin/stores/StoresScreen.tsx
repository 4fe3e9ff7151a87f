import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { counted } from '@storelog/domain/wording';
import { SignOutButton } from '../../../components/forms/SignOutButton';
import { Button } from '../../../components/primitives/Button';
import { Empty } from '../../../components/primitives/Empty';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListPage } from '../../../components/primitives/ListPage';
import { useWindowSize } from '../../../hooks/useWindowSize';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { ClockNotice } from '../ClockNotice';
import { MailNotice } from '../emails/MailNotice';
import { useServerNow } from '../useServerNow';
import { ChainCard } from './ChainCard';
import { StoreList } from './StoreList';
import { useTodaysStores } from './useTodaysStores';

/** Head office's first screen: the stores, under the chain's card or beside it. */
export function StoresScreen({ navigation }: AdminScreenProps<'Stores'>): ReactElement {
  const { hasTwoPanes } = useWindowSize();
  const now = useServerNow();
  const { stores, problem } = useTodaysStores(now);
  const newStore = (): void => navigation.navigate('StoreForm', {});

  const chain = (
    <View className="gap-2 pb-4">
      <ClockNotice />
      <MailNotice />
      <ChainCard />
    </View>
  );

  return (
    <ListPage
      first
      wide={hasTwoPanes}
      title="Head office"
      subtitle={stores && counted(stores.length, 'store')}
      action={
        <>
          <IconButton icon="settings" label="Set-up" onPress={() => navigation.navigate('ChainSetup')} />
          <SignOutButton />
        </>
      }
      problem={problem}
    >
      {stores?.length === 0 ? (
        <Empty
          icon="storefront"
          title="No stores yet"
          detail="Create a store, then give its ID and password to its staff."
          action={
            <View className="gap-2">
              <Button label="New store" onPress={newStore} />
              <Button kind="plain" label="Import stores" onPress={() => navigation.navigate('Import')} />
            </View>
          }
        />
      ) : (
        stores && (
          <View className="flex-1 flex-row gap-6">
            {hasTwoPanes && <ScrollView className="w-[416px] shrink-0 grow-0">{chain}</ScrollView>}
            <StoreList
              stores={stores}
              now={now}
              onOpen={(storeId) => navigation.navigate('Store', { storeId })}
              onNew={newStore}
            >
              {!hasTwoPanes && chain}
            </StoreList>
          </View>
        )
      )}
    </ListPage>
  );
}
