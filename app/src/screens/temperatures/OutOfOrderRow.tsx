import { momentText } from '@storelog/domain/dateWording';
import type { OutOfOrder } from '@storelog/domain/entries/unitStates';
import type { StoreTimeline } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/primitives/Icon';
import { Tappable } from '../../components/primitives/Tappable';
import { Txt } from '../../components/primitives/Txt';

interface OutOfOrderRowProps extends OutOfOrder {
  today: string;
  store: StoreTimeline;
  onPress: () => void;
}

/** Nothing is owed, so it is quiet. A tap leads to the reading which says that the unit works again. */
export function OutOfOrderRow({ unit, since, today, store, onPress }: OutOfOrderRowProps): ReactElement {
  const title = `Out of order: ${unit.name}`;
  const detail = `since ${momentText(store, since, today)}`;
  return (
    <Tappable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 rounded-row border border-divider py-2 pl-6 pr-4 active:bg-selected"
    >
      <Icon name="build" size={20} tone="fault" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Txt tone="muted" className="shrink">
          {title}
        </Txt>
        <Txt tone="hint">{detail}</Txt>
      </View>
      <Icon name="chevron-right" size={28} />
    </Tappable>
  );
}
