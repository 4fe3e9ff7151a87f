import { FlashList } from '@shopify/flash-list';
import type { ReadingPurpose } from '@storelog/domain/entries/purpose';
import type { Slot } from '@storelog/domain/schedule';
import type { StoreTimeline, Unit } from '@storelog/domain/setup';
import type { Filing } from '@storelog/domain/wire/log';
import { rangeText } from '@storelog/domain/wording';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GroupTitle } from '../../components/primitives/GroupTitle';
import { ListRow } from '../../components/primitives/ListRow';
import { Txt } from '../../components/primitives/Txt';
import { UNIT_GLYPHS } from '../../components/records/readingLook';
import type { CheckItem } from './checkItems';
import { DoneRow } from './DoneRow';
import { MissedRow } from './MissedRow';
import { OutOfOrderRow } from './OutOfOrderRow';
import { RecheckRow } from './RecheckRow';
import { RoundSummary } from './RoundSummary';

/** Where a tap on Today leads: the pad, a reading's sheet, or the choice of a unit for an extra reading. */
export type Destination =
  | { to: 'pad'; purpose: ReadingPurpose }
  | { to: 'story'; story: Pick<Filing, 'period' | 'recordId'> }
  | { to: 'units' };

const MOST_NAMES = 6;

function namesText(names: string[]): string {
  const more = names.length - MOST_NAMES;
  return names.slice(0, MOST_NAMES).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

interface ItemProps {
  item: CheckItem;
  store: StoreTimeline;
  onOpen: (destination: Destination) => void;
}

function drawItem({ item, store, onOpen }: ItemProps): ReactElement {
  const read = (unit: Unit, slot?: Slot): void => onOpen({ to: 'pad', purpose: slot ? { slot } : { unitId: unit.id } });
  switch (item.kind) {
    case 'recheck':
      return <RecheckRow {...item.row} store={store} onPress={() => read(item.row.recheck.unit, item.row.check)} />;
    case 'summary':
      return <RoundSummary {...item.summary} onExtra={() => onOpen({ to: 'units' })} />;
    case 'due': {
      const { slot, isOutOfOrder } = item;
      return (
        <ListRow
          icon={UNIT_GLYPHS[slot.unitType]}
          title={slot.unitName}
          detail={`${slot.checkTime} · ${isOutOfOrder ? 'Out of order' : rangeText(slot)}`}
          onPress={() => onOpen({ to: 'pad', purpose: { slot } })}
        />
      );
    }
    case 'outOfOrder':
      return <OutOfOrderRow {...item.row} store={store} onPress={() => read(item.row.unit)} />;
    case 'title':
      return <GroupTitle title={item.title} aside={item.aside} />;
    case 'round':
      return (
        <Txt variant="label" tone="muted" className="px-1 pt-1">
          {item.title}
        </Txt>
      );
    case 'later':
      return <ListRow icon="schedule" title={item.checkTime} detail={namesText(item.unitNames)} />;
    case 'missed':
      return <MissedRow {...item.row} store={store} />;
    case 'done': {
      const { period, recordId } = item.row.reading.entry;
      return (
        <DoneRow {...item.row} store={store} onPress={() => onOpen({ to: 'story', story: { period, recordId } })} />
      );
    }
  }
}

/** The groups are worked out afresh at each save, but only a row or two differs. */
const Item = memo((props: ItemProps) => <View className="pb-2">{drawItem(props)}</View>, isEqual);

interface CheckListProps extends Omit<ItemProps, 'item'> {
  items: CheckItem[];
}

export function CheckList({ items, store, onOpen }: CheckListProps): ReactElement {
  return (
    <View className="flex-1">
      <FlashList
        data={items}
        tabIndex={0}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <Item item={item} store={store} onOpen={onOpen} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 }}
      />
    </View>
  );
}
