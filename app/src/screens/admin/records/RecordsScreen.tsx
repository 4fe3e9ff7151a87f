import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { storeDateAt, type CleaningTask, type Unit } from '@storelog/domain/setup';
import { MINUTE, SECOND } from '@storelog/domain/time';
import type { DayRecords, SetAsideEntry } from '@storelog/domain/wire/answers';
import { CheckRow } from '../../../components/CheckRow';
import { DayChooser } from '../../../components/DayChooser';
import { DutyRow } from '../../../components/DutyRow';
import { Empty } from '../../../components/Empty';
import { GroupTitle } from '../../../components/GroupTitle';
import { Txt } from '../../../components/Txt';
import { VisitRow } from '../../../components/VisitRow';
import { useNow } from '../../../hooks/useNow';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { AdminPage } from '../AdminPage';
import { useAdminRead } from '../useAdminRead';
import { EmailPill } from './EmailPill';
import { recordItems, type RecordItem } from './recordItems';
import { SetAsideRow } from './SetAsideRow';

const REFRESH = 3 * SECOND;

export function RecordsScreen({ navigation, route }: AdminScreenProps<'Records'>): ReactElement {
  const { store } = route.params;
  const now = useNow(MINUTE);
  const today = storeDateAt(store, now);
  const [date, setDate] = useState(today);
  const units = useAdminRead<Unit[]>(`/units?storeId=${store.id}`, MINUTE);
  const tasks = useAdminRead<CleaningTask[]>(`/tasks?storeId=${store.id}`, MINUTE);
  const day = useAdminRead<DayRecords>(`/day?storeId=${store.id}&date=${date}`, REFRESH);
  const setAside = useAdminRead<SetAsideEntry[]>(`/admin/set-aside?storeId=${store.id}&date=${date}`, REFRESH);
  const problem = day.problem ?? setAside.problem ?? units.problem ?? tasks.problem;

  const items = useMemo(() => {
    if (!units.data || !tasks.data || !day.data || !setAside.data) return undefined;
    return recordItems(
      { store, units: units.data, tasks: tasks.data },
      date,
      { ...day.data, setAside: setAside.data },
      now,
    );
  }, [store, units.data, tasks.data, date, day.data, setAside.data, now]);

  function rowOf(item: RecordItem): ReactElement {
    switch (item.kind) {
      case 'title':
        return <GroupTitle title={item.title} aside={item.aside} />;
      case 'check':
        return <CheckRow line={item.line} store={store} showArrival />;
      case 'duty':
        return <DutyRow line={item.line} store={store} showArrival />;
      case 'setAside':
        return <SetAsideRow entry={item.entry} store={store} />;
      case 'visit':
        return (
          <VisitRow
            visit={item.visit}
            store={store}
            onPress={() => navigation.navigate('VisitDetail', { store, visitId: item.visit.id })}
          >
            <View className="flex-row pt-1">
              <EmailPill visit={item.visit} />
            </View>
          </VisitRow>
        );
    }
  }

  return (
    <AdminPage title="Records" subtitle={`${store.name} · ${store.timeZone} time`} problem={problem}>
      <DayChooser date={date} today={today} onChange={setDate} />
      {items && (
        <FlashList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Empty icon="event-busy" title="No records on this day" detail="Nothing was due, and nobody signed in." />
          }
          renderItem={({ item }) => <View className="pb-2">{rowOf(item)}</View>}
        />
      )}
      {!items && !problem && (
        <Txt tone="muted" className="p-8 text-center">
          Loading…
        </Txt>
      )}
    </AdminPage>
  );
}
