import { itemLine } from '@storelog/domain/attention/wording';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/primitives/Pill';
import { Txt } from '../../../components/primitives/Txt';
import { ItemReviews } from './ItemReviews';
import { statusOf } from './itemWords';

interface ItemStoryProps {
  item: AttentionItem;
}

/** The whole of an item's line, how it stands, and its reviews. */
export function ItemStory({ item }: ItemStoryProps): ReactElement {
  return (
    <View className="gap-2">
      <Txt>{itemLine(item)}</Txt>
      <Pill {...statusOf(item)} />
      <ItemReviews item={item} />
    </View>
  );
}
