import type { AttentionItem } from '@storelog/domain/wire/attention';
import type { ReactElement } from 'react';
import { Tappable } from '../../../components/primitives/Tappable';
import { Txt } from '../../../components/primitives/Txt';
import { ItemStory } from './ItemStory';
import { placeOf } from './itemWords';

interface ReviewedRowProps {
  item: AttentionItem;
  onOpen: () => void;
}

export function ReviewedRow({ item, onOpen }: ReviewedRowProps): ReactElement {
  return (
    <Tappable onPress={onOpen} className="gap-1 rounded-row border border-divider bg-card px-4 py-3 active:bg-selected">
      <Txt variant="label">{placeOf(item)}</Txt>
      <ItemStory item={item} />
    </Tappable>
  );
}
