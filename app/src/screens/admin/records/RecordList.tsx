import { FlashList } from '@shopify/flash-list';
import type { Store } from '@storelog/domain/setup';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Chip } from '../../../components/primitives/Chip';
import { Empty } from '../../../components/primitives/Empty';
import { Problem } from '../../../components/primitives/Problem';
import { VisitRow } from '../../../components/records/VisitRow';
import { COLOURS } from '../../../theme/colours';
import { DayRow } from '../../history/DayRow';
import type { DayItem } from '../../history/dayItems';
import { EmailPill } from './EmailPill';
import { isTrouble, RECORD_VIEWS, type RecordView } from './recordItems';
import { useRecordViews } from './useRecordViews';

const NOTHING_IN: Record<RecordView, string> = {
  All: 'No records on this day',
  'Needs attention': 'Nothing needs attention on this day',
  Checks: 'No checks on this day',
  Cleaning: 'No tasks on this day',
  Visits: 'No visitors on this day',
};

interface RecordListProps {
  store: Store;
  date: string;
  onOpenVisit: (visitId: string) => void;
  /** Comes first, and scrolls away with the rows. */
  children: ReactNode;
}

export function RecordList({ store, date, onOpenVisit, children }: RecordListProps): ReactElement {
  const [view, setView] = useState<RecordView>('All');
  const { views, problem } = useRecordViews(store, date);
  const troubles = views?.All.filter(isTrouble).length;

  function rowOf(item: DayItem): ReactElement {
    if (item.kind !== 'visit') return <DayRow item={item} store={store} showArrival />;
    const { visit } = item;
    return (
      <VisitRow visit={visit} store={store} date={item.date} onPress={() => onOpenVisit(visit.id)}>
        <EmailPill visit={visit} />
      </VisitRow>
    );
  }

  const header = (
    <View className="gap-2">
      {children}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 pt-2">
        {RECORD_VIEWS.map((name) => (
          <Chip
            key={name}
            label={name === 'Needs attention' && troubles ? `${name} (${troubles})` : name}
            selected={name === view}
            onPress={() => setView(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
  const loading = problem ? null : <ActivityIndicator aria-label="Loading" className="p-8" color={COLOURS.muted} />;

  return (
    <>
      <Problem message={problem} />
      <FlashList
        tabIndex={0}
        data={views?.[view]}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={views ? <Empty icon="event-note" title={NOTHING_IN[view]} /> : loading}
        renderItem={({ item }) => <View className="pb-2">{rowOf(item)}</View>}
      />
    </>
  );
}
