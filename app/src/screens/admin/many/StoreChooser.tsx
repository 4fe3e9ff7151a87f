import { FlashList } from '@shopify/flash-list';
import type { Store } from '@storelog/domain/setup';
import { searchFor } from '@storelog/domain/spellings';
import { countText } from '@storelog/domain/wording';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/primitives/Chip';
import { Empty } from '../../../components/primitives/Empty';
import { SelectAll } from '../SelectAll';
import { StoreSearch } from '../StoreSearch';
import { ChooserRow } from './ChooserRow';

interface StoreChooserProps {
  stores: Store[];
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
}

/** Ticks stay through a new search, so a choice can be built up from several. */
export function StoreChooser({ stores, chosen, onChange }: StoreChooserProps): ReactElement {
  const [search, setSearch] = useState('');
  const [onlyClosed, setOnlyClosed] = useState(false);
  const searched = useDeferredValue(search);

  const found = useMemo(() => {
    const isFound = searchFor(searched);
    return searched ? stores.filter(({ name, id, timeZone }) => isFound(`${name} ${id} ${timeZone}`)) : stores;
  }, [stores, searched]);
  const closed = found.filter(({ active }) => !active);
  const shown = onlyClosed ? closed : found;
  const ticked = shown.filter(({ id }) => chosen.has(id)).length;

  function toggle(some: Store[]): void {
    const hasAll = some.every(({ id }) => chosen.has(id));
    const next = new Set(chosen);
    for (const { id } of some) {
      if (hasAll) next.delete(id);
      else next.add(id);
    }
    onChange(next);
  }

  const header = (
    <View className="gap-2 pb-2">
      <StoreSearch value={search} onChange={setSearch} placeholder="Search stores or time zones" />
      <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-2">
        {shown.length > 0 && (
          <SelectAll
            label={`Select all ${countText(shown.length)}`}
            ticked={ticked}
            total={shown.length}
            onPress={() => toggle(shown)}
          />
        )}
        {(closed.length > 0 || onlyClosed) && (
          <Chip
            label={`Closed (${countText(closed.length)})`}
            icon={null}
            selected={onlyClosed}
            onPress={() => setOnlyClosed(!onlyClosed)}
          />
        )}
      </View>
    </View>
  );

  return (
    <View className="flex-1">
      <FlashList
        ListHeaderComponent={header}
        data={shown}
        extraData={chosen}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<Empty icon="search-off" title="No stores match" detail="Try part of a name." />}
        renderItem={({ item }) => (
          <ChooserRow store={item} checked={chosen.has(item.id)} onPress={() => toggle([item])} />
        )}
      />
    </View>
  );
}
