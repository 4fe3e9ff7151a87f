import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Reading } from '@storelog/domain/entries/story';
import type { Store } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import { useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DURATIONS } from '../../theme/motion';
import { DayRow } from './DayRow';
import type { DayItem } from './dayItems';

/** The rounds stay in sight until the grid's end, which is blank, takes their place. */
const STICKY: DayItem['kind'][] = ['rounds', 'gridEnd'];
const IN_GRID: DayItem['kind'][] = [...STICKY, 'unit'];
const DRAW_AHEAD = 250;

interface DayListProps {
  store: Store;
  items: DayItem[];
  empty: ReactElement | null;
  /** For head office: when and how each record arrived. */
  showArrival?: boolean;
  onOpen: (reading: Reading) => void;
  visitRow?: (visit: VisitPublic) => ReactElement;
  /** Comes after the rows. */
  footer?: ReactElement | null;
  /** Comes first, and scrolls away with the rows. */
  children: ReactNode;
}

export function DayList({
  store,
  items,
  empty,
  showArrival,
  onOpen,
  visitRow,
  footer,
  children,
}: DayListProps): ReactElement {
  // A row of cells is costly, so those that are out of sight wait until the screen has faded in.
  const [isOnScreen, setOnScreen] = useState(false);
  useEffect(() => {
    const fading = setTimeout(() => setOnScreen(true), DURATIONS.screen);
    return () => clearTimeout(fading);
  }, []);
  const sticky = useMemo(() => items.flatMap(({ kind }, index) => (STICKY.includes(kind) ? index : [])), [items]);

  const drawItem = useCallback(
    ({ item, target }: ListRenderItemInfo<DayItem>) => (
      <View aria-hidden={target === 'StickyHeader'} className={IN_GRID.includes(item.kind) ? '' : 'pb-2'}>
        {item.kind === 'visit' && visitRow ? (
          visitRow(item.visit)
        ) : (
          <DayRow item={item} store={store} showArrival={showArrival} onOpen={onOpen} />
        )}
      </View>
    ),
    [store, showArrival, onOpen, visitRow],
  );

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      stickyHeaderIndices={sticky}
      drawDistance={isOnScreen ? DRAW_AHEAD : 0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 12 }}
      ListHeaderComponent={<View className="gap-2 pb-2">{children}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      renderItem={drawItem}
    />
  );
}
