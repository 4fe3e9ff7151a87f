import { FlashList } from '@shopify/flash-list';
import { searchFor } from '@storelog/domain/spellings';
import type { StoreSummary } from '@storelog/domain/wire/answers';
import { countText } from '@storelog/domain/wording';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Chip } from '../../../components/primitives/Chip';
import { Empty } from '../../../components/primitives/Empty';
import { Txt } from '../../../components/primitives/Txt';
import { StoreSearch } from '../StoreSearch';
import { isSilent } from './contact';
import { StoreRow } from './StoreRow';

interface StoreListProps {
  stores: StoreSummary[];
  now: number;
  onOpen: (storeId: string) => void;
  onNew: () => void;
  /** Comes first, and scrolls away with the rows. */
  children: ReactNode;
}

export function StoreList({ stores, now, onOpen, onNew, children }: StoreListProps): ReactElement {
  const [search, setSearch] = useState('');
  const [onlySilent, setOnlySilent] = useState(false);

  const found = useMemo(() => {
    const isFound = searchFor(search);
    return stores.filter(({ name, id }) => isFound(`${name} ${id}`));
  }, [stores, search]);
  const silent = useMemo(() => found.filter((store) => isSilent(store, now)), [found, now]);

  const header = (
    <View className="gap-2 pb-2">
      {children}
      <View className="flex-row items-center gap-2">
        <Txt variant="row" role="heading" className="flex-1 px-1">
          Stores today
        </Txt>
        <Button kind="plain" label="New store" onPress={onNew} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <StoreSearch value={search} onChange={setSearch} />
        </View>
        {(stores.some((store) => isSilent(store, now)) || onlySilent) && (
          <Chip
            label={`No contact (${countText(silent.length)})`}
            icon={null}
            selected={onlySilent}
            onPress={() => setOnlySilent(!onlySilent)}
          />
        )}
      </View>
    </View>
  );

  return (
    <View className="flex-1">
      <FlashList
        ListHeaderComponent={header}
        data={onlySilent ? silent : found}
        keyExtractor={(store) => store.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Empty icon="search-off" title="No stores match" detail="Change the search or the filter." />
        }
        renderItem={({ item }) => <StoreRow store={item} now={now} onPress={() => onOpen(item.id)} />}
      />
    </View>
  );
}
