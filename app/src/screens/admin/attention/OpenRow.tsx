import { itemLine } from '@storelog/domain/attention/wording';
import { dayText } from '@storelog/domain/dateWording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/primitives/Button';
import { Pill } from '../../../components/primitives/Pill';
import { Txt } from '../../../components/primitives/Txt';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { TickRow } from '../TickRow';
import { placeOf, statusOf } from './itemWords';
import type { Row } from './steadyRows';

/** Every row has room for two lines of its story, so that one whose story grows moves no other. */
const HEIGHTS = { tablet: 100, phone: 128 };

interface OpenRowProps {
  row: Row;
  selected: boolean;
  onToggle: () => void;
  onOpen: () => void;
  onReview: () => void;
}

export function OpenRow({ row, selected, onToggle, onOpen, onReview }: OpenRowProps): ReactElement {
  const { isTablet, fontScale } = useWindowSize();
  const { item, gone } = row;
  const minHeight = HEIGHTS[isTablet ? 'tablet' : 'phone'] * Math.max(1, fontScale);
  if (gone) {
    return (
      <View className="justify-center rounded-row border border-divider pl-14 pr-4" style={{ minHeight }}>
        <Txt variant="label" tone="hint" numberOfLines={1}>
          {placeOf(item)}
        </Txt>
        <Txt tone="hint">No longer open</Txt>
      </View>
    );
  }

  const line = itemLine(item);
  const status = statusOf(item);
  const name = `${placeOf(item)}: ${line}`;
  const pill = <Pill {...status} oneLine />;
  return (
    <TickRow
      name={name}
      openLabel={`${name}. ${status.label}`}
      selected={selected}
      onToggle={onToggle}
      onOpen={onOpen}
      minHeight={minHeight}
      action={
        isTablet && <Button kind="plain" label="Review" accessibilityLabel={`Review ${name}`} onPress={onReview} />
      }
    >
      <View className="flex-row items-center gap-2">
        <Txt variant="label" numberOfLines={1} ellipsizeMode="middle" className="shrink">
          {item.storeName}
        </Txt>
        <Txt variant="small" tone="muted" className="shrink-0 grow">
          {`${dayText(item.date)}${item.earlierReviews.length > 0 ? ' · Open again' : ''}`}
        </Txt>
        {isTablet && <View className="max-w-[60%]">{pill}</View>}
      </View>
      <Txt numberOfLines={2}>{line}</Txt>
      {!isTablet && pill}
    </TickRow>
  );
}
