import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Loading } from '../../../components/primitives/Loading';
import { Problem } from '../../../components/primitives/Problem';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { choiceOf, type AttentionFilter, type Choice } from '../../../state/office/attentionApi';
import { ListBar } from './ListBar';
import { OpenRow } from './OpenRow';
import { ReviewDialog } from './ReviewDialog';
import { ReviewedRow } from './ReviewedRow';
import type { Row } from './steadyRows';
import { useInUse } from './useInUse';
import { useLiveRows } from './useLiveRows';
import { useOpenItem } from './useOpenItem';
import type { Review } from './useReview';
import type { Selection } from './useSelection';

const SCREENS_AHEAD = 3;

interface AttentionListProps {
  /** Give each filter a list of its own. */
  filter: AttentionFilter;
  selection: Selection;
  review: Review;
  empty: ReactElement;
}

export function AttentionList({ filter, selection, review, empty }: AttentionListProps): ReactElement {
  const { hasTwoPanes } = useWindowSize();
  const list = useRef<FlashListRef<Row>>(null);
  const { inUse, onTouch, onScroll } = useInUse();
  const live = useLiveRows(filter, inUse || selection.chosen.size > 0 || selection.busy || review.draft !== undefined);
  const { rows, read, justMoved } = live;
  const open = useOpenItem();
  const isOpenList = filter.state === 'open';

  useEffect(() => {
    const closed = rows.flatMap(({ item, gone }) => (gone && selection.chosen.has(item.id) ? item : []));
    if (closed.length > 0) selection.remove(closed);
  }, [rows, selection]);

  function showWaiting(): void {
    live.showWaiting();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function takeOut(reviewed: Choice[]): void {
    selection.remove(reviewed);
    live.remove(reviewed);
  }

  function drawRow(row: Row): ReactElement {
    const { item } = row;
    if (!isOpenList) return <ReviewedRow item={item} onOpen={() => open(item)} />;
    return (
      <OpenRow
        row={row}
        selected={selection.chosen.has(item.id)}
        onToggle={() => selection.toggle(item)}
        onOpen={() => open(item)}
        onReview={() => review.start([choiceOf(item)])}
      />
    );
  }

  const bar = rows.length > 0 && (
    <ListBar
      live={live}
      selection={isOpenList ? selection : undefined}
      onShowWaiting={showWaiting}
      onReview={() => review.start([...selection.chosen.values()])}
    />
  );

  return (
    <View className="flex-1 gap-2 pb-2" onTouchStart={onTouch} onPointerMove={onTouch}>
      {hasTwoPanes && bar}
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ item }) => item.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={onScroll}
        onEndReached={live.readMore}
        onEndReachedThreshold={SCREENS_AHEAD}
        ListEmptyComponent={read ? empty : live.problem ? null : <Loading />}
        ListFooterComponent={read?.next ? <Loading /> : null}
        renderItem={({ item: row }) => (
          <View className="pb-2" pointerEvents={justMoved ? 'none' : 'auto'}>
            {drawRow(row)}
          </View>
        )}
      />
      <Problem message={selection.problem ?? live.problem} />
      {!hasTwoPanes && bar}
      <ReviewDialog review={review} items={read?.items ?? []} onSaved={takeOut} />
    </View>
  );
}
