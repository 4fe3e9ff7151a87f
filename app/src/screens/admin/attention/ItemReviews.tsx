import { allReviewsOf } from '@storelog/domain/attention/reviews';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { Txt } from '../../../components/primitives/Txt';
import { itemMoment } from './itemWords';

interface ItemReviewsProps {
  item: AttentionItem;
}

/** Who reviewed it, when, and what they noted. Oldest first. */
export function ItemReviews({ item }: ItemReviewsProps): ReactElement[] {
  return allReviewsOf(item).map(({ by, at, note }, index) => (
    <View key={index} className="flex-row gap-2 border-t border-divider pt-2">
      <Icon name="task-alt" size={20} tone="done" />
      <View className="flex-1">
        <Txt variant="small" tone="muted">{`Reviewed by ${by} · ${itemMoment(item, at)}`}</Txt>
        {note ? <Txt>{note}</Txt> : null}
      </View>
    </View>
  ));
}
