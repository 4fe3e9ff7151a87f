import { FlashList } from '@shopify/flash-list';
import type { Slot } from '@storelog/domain/schedule';
import type { StoreTimeline } from '@storelog/domain/setup';
import { counted } from '@storelog/domain/wording';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../../components/records/CheckRow';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { ListRow } from '../../components/primitives/ListRow';
import type { CheckItem } from './checkItems';

const MOST_NAMES = 6;

function namesText(names: string[]): string {
  const more = names.length - MOST_NAMES;
  return names.slice(0, MOST_NAMES).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

interface ItemProps {
  item: CheckItem;
  store: StoreTimeline;
  onOpen: (slot: Slot) => void;
}

function drawItem({ item, store, onOpen }: ItemProps): ReactElement {
  if (item.kind === 'title') return <GroupTitle title={item.title} aside={counted(item.count, 'check')} />;
  if (item.kind === 'round')
    return <ListRow icon="schedule" title={item.checkTime} detail={namesText(item.unitNames)} />;
  const { line } = item;
  return <CheckRow line={line} store={store} onPress={line.status === 'due' ? () => onOpen(line.slot) : undefined} />;
}

/** The groups are worked out afresh at each save, but only a row or two differs. */
const Item = memo((props: ItemProps) => <View className="pb-2">{drawItem(props)}</View>, isEqual);

interface CheckListProps extends Omit<ItemProps, 'item'> {
  items: CheckItem[];
  header?: ReactElement;
}

export function CheckList({ items, store, header, onOpen }: CheckListProps): ReactElement {
  return (
    <View className="flex-1">
      <FlashList
        data={items}
        tabIndex={0}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <Item item={item} store={store} onOpen={onOpen} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      />
    </View>
  );
}
