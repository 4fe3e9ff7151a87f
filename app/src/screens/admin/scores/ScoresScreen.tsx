import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { totalOf } from '@storelog/domain/entries/counts';
import { MEASURES, worstFirst } from '@storelog/domain/ranking';
import { searchFor } from '@storelog/domain/spellings';
import type { StoreScore } from '@storelog/domain/wire/scoreAnswers';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DatesChooser, datesText } from '../../../components/forms/DatesChooser';
import { SelectField, type SelectOption } from '../../../components/forms/SelectField';
import { Button } from '../../../components/primitives/Button';
import { Empty } from '../../../components/primitives/Empty';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListPage } from '../../../components/primitives/ListPage';
import { Loading } from '../../../components/primitives/Loading';
import { useDateChoice } from '../../../hooks/useDateChoice';
import { useWindowSize } from '../../../hooks/useWindowSize';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useScoresQuery } from '../../../state/office/scoresApi';
import { ClockNotice } from '../ClockNotice';
import { StoreSearch } from '../StoreSearch';
import { useChainToday } from '../useChainToday';
import { ChainTotals } from './ChainTotals';
import { MEASURE_NAMES, type Order } from './figures';
import { ScoreHeadings } from './ScoreHeadings';
import { ScoreRow } from './ScoreRow';

/** The narrowest window that holds the table, at the usual size of text. */
const TABLE_WIDTH = 760;

/** The table's headings are its first line, so that they stay in sight. */
type Line = StoreScore | 'headings';

const ORDERS: SelectOption<Order>[] = [
  ...MEASURES.map((measure) => ({ value: measure, label: MEASURE_NAMES[measure], detail: 'Worst first' })),
  { value: 'name', label: 'Store', detail: 'A to Z' },
];

export function ScoresScreen({ navigation }: AdminScreenProps<'Scores'>): ReactElement {
  const { width, fontScale } = useWindowSize();
  const inTable = width >= TABLE_WIDTH * fontScale;
  const dates = useDateChoice('week', useChainToday());
  // Only these dates' figures, so that none stands under the wrong dates while others load.
  const { currentData: scores, error } = useScoresQuery(dates.range);
  const [order, setOrder] = useState<Order>('checks');
  const [search, setSearch] = useState('');
  const list = useRef<FlashListRef<Line>>(null);

  const lines = useMemo((): Line[] => {
    const isFound = searchFor(search);
    const found = (scores ?? []).filter(({ storeName, storeId }) => isFound(`${storeName} ${storeId}`));
    const rows = order === 'name' ? found : worstFirst(found, order);
    return inTable && rows.length > 0 ? ['headings', ...rows] : rows;
  }, [scores, search, order, inTable]);

  function sortTable(column: Order): void {
    setOrder(column);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const exportChain = (): void => navigation.navigate('Export', { range: dates.range });
  const action = inTable ? (
    <Button kind="plain" icon="file-download" label="Export all stores" onPress={exportChain} />
  ) : (
    <IconButton icon="file-download" label="Export all stores" onPress={exportChain} />
  );

  const header = (
    <View className="gap-4 pb-4">
      <ClockNotice />
      <DatesChooser dates={dates} />
      {scores && (
        <>
          <ChainTotals totals={totalOf(scores)} />
          <StoreSearch value={search} onChange={setSearch} />
          {!inTable && <SelectField label="Sort by" value={order} options={ORDERS} onChange={setOrder} />}
        </>
      )}
    </View>
  );

  const nothing = scores ? (
    <Empty icon="search-off" title={scores.length > 0 ? 'No stores match' : 'No stores yet'} />
  ) : error ? null : (
    <Loading />
  );

  return (
    <ListPage wide title="Store ranking" subtitle={datesText(dates.range)} action={action} problem={error?.message}>
      <FlashList
        ListHeaderComponent={header}
        ListEmptyComponent={nothing}
        ref={list}
        data={lines}
        keyExtractor={(line) => (line === 'headings' ? '' : line.storeId)}
        getItemType={(line) => typeof line}
        stickyHeaderIndices={lines[0] === 'headings' ? [0] : undefined}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          item === 'headings' ? (
            <ScoreHeadings order={order} onOrder={sortTable} />
          ) : (
            <ScoreRow
              score={item}
              inTable={inTable}
              onPress={() => navigation.navigate('Store', { storeId: item.storeId })}
            />
          )
        }
      />
    </ListPage>
  );
}
