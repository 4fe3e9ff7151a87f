import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { isClosedNow } from '@storelog/domain/hours';
import { openingHoursText } from '@storelog/domain/hoursWording';
import { storeDateAt } from '@storelog/domain/setup';
import { counted } from '@storelog/domain/wording';
import { GroupTitle } from '../../../components/primitives/GroupTitle';
import { ListRow } from '../../../components/primitives/ListRow';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { ListPage } from '../../../components/primitives/ListPage';
import { useEditMutation, useStoreQuery, useTasksQuery, useUnitsQuery } from '../../../state/office/officeApi';
import { ConfirmDialog } from '../ConfirmDialog';
import { comingDatesText } from '../hours/datesText';
import { useServerNow } from '../useServerNow';

const CLOSING = {
  title: 'Close this store?',
  consequence:
    'No more checks fall due until you reopen it. Cleaning is still owed for a day or week in which it was open at noon. Its records are kept.',
  action: 'Close store',
};

const REOPENING = {
  title: 'Reopen this store?',
  consequence:
    'Checks fall due again from the next check time, and cleaning from the first day that it is open at noon.',
  action: 'Reopen store',
};

function inUseText(items: { archived: boolean }[] | undefined, noun: string): string {
  return items ? counted(items.filter((item) => !item.archived).length, noun) : ' ';
}

export function StoreScreen({ navigation, route }: AdminScreenProps<'Store'>): ReactElement {
  const { storeId } = route.params;
  const { data: store, error } = useStoreQuery({ storeId });
  const units = useUnitsQuery({ storeId });
  const tasks = useTasksQuery({ storeId });
  const [edit] = useEditMutation();
  const now = useServerNow();
  const [asking, setAsking] = useState<typeof CLOSING>();

  const setActive = (active: boolean): Promise<unknown> =>
    edit({ list: 'stores', id: storeId, changes: { active } }).unwrap();

  return (
    <ListPage title={store?.name ?? 'Store'} problem={error?.message}>
      {store && (
        <ScrollView contentContainerClassName="gap-2 pb-8">
          <ListRow icon="badge" title="Store ID" detail="Staff sign in with this and the store password.">
            <Txt variant="heading" selectable testID="store-id">
              {store.id}
            </Txt>
          </ListRow>
          <GroupTitle title="Logs" />
          <ListRow
            icon="fact-check"
            title="Records"
            detail="Checks, cleaning and visits by day"
            onPress={() => navigation.navigate('Records', { storeId })}
          />
          <ListRow
            icon="description"
            title="Inspection report"
            detail="Any dates, to read or print"
            onPress={() => navigation.navigate('Report', { storeId })}
          />
          <ListRow
            icon="file-download"
            title="Export"
            detail="CSV files for a range of dates"
            onPress={() => navigation.navigate('Export', { storeId })}
          />
          <GroupTitle title="Set-up" />
          <ListRow
            icon="kitchen"
            title="Units"
            detail={inUseText(units.data, 'unit')}
            onPress={() => navigation.navigate('Units', { storeId })}
          />
          <ListRow
            icon="cleaning-services"
            title="Cleaning tasks"
            detail={inUseText(tasks.data, 'task')}
            onPress={() => navigation.navigate('Tasks', { storeId })}
          />
          <ListRow
            icon="schedule"
            title="Opening hours"
            detail={openingHoursText(store.openingHours)}
            onPress={() => navigation.navigate('OpeningHours', { store })}
          />
          <ListRow
            icon="event-busy"
            title="Closed dates"
            detail={comingDatesText(store.closedDates ?? [], storeDateAt(store, now))}
            onPress={() => navigation.navigate('ClosedDates', { store })}
          />
          <ListRow
            icon="edit"
            title="Edit store"
            detail={`${store.timeZone} · ${store.notifyEmail}`}
            onPress={() => navigation.navigate('StoreForm', { store })}
          />
          {store.active ? (
            <ListRow
              icon="pause-circle-outline"
              title="Close store"
              detail={isClosedNow(store, now) ? 'Outside its hours now' : 'Open now'}
              onPress={() => setAsking(CLOSING)}
            />
          ) : (
            <ListRow
              icon="play-circle-outline"
              title="Reopen store"
              detail="Closed: nothing falls due"
              onPress={() => setAsking(REOPENING)}
            />
          )}
          <GroupTitle title="Access" />
          <ListRow
            icon="tablet"
            title="Tablets"
            detail="See which are signed in, or sign out a lost one"
            onPress={() => navigation.navigate('Tablets', { storeId })}
          />
          <ListRow
            icon="history"
            title="Changes"
            detail="Who changed what, and when"
            onPress={() => navigation.navigate('Changes', { storeId })}
          />
          {asking && (
            <ConfirmDialog
              {...asking}
              onConfirm={() => setActive(asking === REOPENING)}
              onClose={() => setAsking(undefined)}
            />
          )}
        </ScrollView>
      )}
    </ListPage>
  );
}
