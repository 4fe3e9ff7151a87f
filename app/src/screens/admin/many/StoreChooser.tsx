import { FlashList } from '@shopify/flash-list';
import type { Store } from '@storelog/domain/setup';
import { searchFor } from '@storelog/domain/typed';
import { countText } from '@storelog/domain/wording';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/forms/Field';
import { Checkbox } from '../../../components/primitives/Checkbox';
import { Chip } from '../../../components/primitives/Chip';
import { Empty } from '../../../components/primitives/Empty';
import { Txt } from '../../../components/primitives/Txt';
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
  const allWords = `Select all ${countText(shown.length)}`;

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
      <Field
        hideLabel
        label="Find stores"
        placeholder="Name, ID or time zone"
        value={search}
        onChangeText={setSearch}
        autoCapitalize="none"
      />
      <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-2">
        {shown.length > 0 && (
          <Checkbox
            label={allWords}
            checked={ticked > 0 && (ticked === shown.length || 'mixed')}
            onPress={() => toggle(shown)}
          >
            <Txt variant="label">{allWords}</Txt>
          </Checkbox>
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
