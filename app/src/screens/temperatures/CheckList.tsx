import { FlashList } from '@shopify/flash-list';
import type { Slot } from '@storelog/domain/schedule';
import type { StoreTimeline } from '@storelog/domain/setup';
import { counted } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { GroupTitle } from '../../components/GroupTitle';
import { ListRow } from '../../components/ListRow';
import type { CheckItem } from './checkItems';

const MOST_NAMES = 6;

function namesText(names: string[]): string {
  const more = names.length - MOST_NAMES;
  return names.slice(0, MOST_NAMES).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

interface CheckListProps {
  items: CheckItem[];
  store: StoreTimeline;
  header?: ReactElement;
  onOpen: (slot: Slot) => void;
}

export function CheckList({ items, store, header, onOpen }: CheckListProps): ReactElement {
  const draw = (item: CheckItem): ReactElement => {
    if (item.kind === 'title') return <GroupTitle title={item.title} aside={counted(item.count, 'check')} />;
    if (item.kind === 'round')
      return <ListRow icon="schedule" title={item.checkTime} detail={namesText(item.unitNames)} />;
    const { line } = item;
    return <CheckRow line={line} store={store} onPress={line.status === 'due' ? () => onOpen(line.slot) : undefined} />;
  };
  return (
    <View className="flex-1">
      <FlashList
        data={items}
        tabIndex={0}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <View className="pb-2">{draw(item)}</View>}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      />
    </View>
  );
}
