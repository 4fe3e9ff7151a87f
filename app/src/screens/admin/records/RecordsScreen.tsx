import { FlashList } from '@shopify/flash-list';
import { storeDateAt } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Chip } from '../../../components/primitives/Chip';
import { DayChooser } from '../../../components/forms/DayChooser';
import { Empty } from '../../../components/primitives/Empty';
import { ListPage } from '../../../components/primitives/ListPage';
import { VisitRow } from '../../../components/records/VisitRow';
import { useNow } from '../../../hooks/useNow';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { COLOURS } from '../../../theme/colours';
import { DayRow } from '../../history/DayRow';
import { EmailPill } from './EmailPill';
import { isTrouble, RECORD_VIEWS, type RecordItem, type RecordView } from './recordItems';
import { SetAsideRow } from './SetAsideRow';
import { useDayRecords } from './useDayRecords';

const NOTHING_IN: Record<RecordView, string> = {
  All: 'No records on this day',
  'Needs attention': 'Nothing needs attention on this day',
  Checks: 'No checks on this day',
  Cleaning: 'No tasks on this day',
  Visits: 'No visitors on this day',
};

export function RecordsScreen({ navigation, route }: AdminScreenProps<'Records'>): ReactElement {
  const { store } = route.params;
  const now = useNow(MINUTE);
  const today = storeDateAt(store, now);
  const [date, setDate] = useState(today);
  const [view, setView] = useState<RecordView>('All');
  const { views, problem } = useDayRecords(store, date, now);
  const troubles = views?.All.filter(isTrouble).length;

  function rowOf(item: RecordItem): ReactElement {
    if (item.kind === 'setAside') return <SetAsideRow entry={item.entry} store={store} />;
    if (item.kind !== 'visit') return <DayRow item={item} store={store} showArrival />;
    const { visit } = item;
    return (
      <VisitRow
        visit={visit}
        store={store}
        date={item.date}
        onPress={() => navigation.navigate('VisitDetail', { store, visitId: visit.id })}
      >
        <EmailPill visit={visit} />
      </VisitRow>
    );
  }

  return (
    <ListPage title="Records" subtitle={`${store.name} · ${store.timeZone} time`} problem={problem}>
      <DayChooser date={date} today={today} onChange={setDate} />
      <View className="pt-2">
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2">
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
      {views && (
        <FlashList
          key={view}
          tabIndex={0}
          data={views[view]}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<Empty icon="event-note" title={NOTHING_IN[view]} />}
          renderItem={({ item }) => <View className="pb-2">{rowOf(item)}</View>}
        />
      )}
      {!views && !problem && <ActivityIndicator aria-label="Loading" className="p-8" color={COLOURS.muted} />}
    </ListPage>
  );
}
