import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { searchFor } from '@storelog/domain/typed';
import { counted } from '@storelog/domain/wording';
import { Button } from '../../../components/primitives/Button';
import { Chip } from '../../../components/primitives/Chip';
import { Empty } from '../../../components/primitives/Empty';
import { Field } from '../../../components/forms/Field';
import { SignOutButton } from '../../../components/forms/SignOutButton';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { ListPage } from '../../../components/primitives/ListPage';
import { ClockNotice } from '../ClockNotice';
import { useServerNow } from '../useServerNow';
import { needsAttention } from './attention';
import { StoreRow } from './StoreRow';
import { useTodaysStores } from './useTodaysStores';

export function StoresScreen({ navigation }: AdminScreenProps<'Stores'>): ReactElement {
  const now = useServerNow();
  const { stores, problem } = useTodaysStores(now);
  const [search, setSearch] = useState('');
  const [narrowed, setNarrowed] = useState(false);

  const found = useMemo(() => {
    const isFound = searchFor(search);
    return (stores ?? []).filter(({ name, id }) => isFound(`${name} ${id}`));
  }, [stores, search]);
  const wanting = useMemo(() => found.filter((store) => needsAttention(store, now)), [found, now]);

  const newStore = <Button label="New store" onPress={() => navigation.navigate('StoreForm', {})} />;

  const header = (
    <View className="gap-2 pb-4">
      <ClockNotice />
      <Field
        label="Search stores"
        placeholder="Name or ID"
        value={search}
        onChangeText={setSearch}
        autoCapitalize="none"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Chip
          label={`Needs attention (${wanting.length})`}
          selected={narrowed}
          onPress={() => setNarrowed(!narrowed)}
        />
        {newStore}
      </View>
    </View>
  );

  return (
    <ListPage
      first
      title="Head office"
      subtitle={stores && counted(stores.length, 'store')}
      action={<SignOutButton />}
      problem={problem}
    >
      {stores?.length === 0 ? (
        <Empty
          icon="storefront"
          title="No stores yet"
          detail="Create a store, then give its ID and password to its staff."
          action={newStore}
        />
      ) : (
        stores && (
          <FlashList
            ListHeaderComponent={header}
            data={narrowed ? wanting : found}
            keyExtractor={(store) => store.id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <Empty icon="search-off" title="No stores match" detail="Change the search or the filter." />
            }
            renderItem={({ item }) => (
              <StoreRow store={item} now={now} onPress={() => navigation.navigate('Store', { storeId: item.id })} />
            )}
          />
        )
      )}
    </ListPage>
  );
}
