import { storeDateAt, storeZonesOn } from '@storelog/domain/setup';
import { useState, type ReactElement } from 'react';
import { DayChooser } from '../../../components/forms/DayChooser';
import { ListPage } from '../../../components/primitives/ListPage';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoreQuery } from '../../../state/office/officeApi';
import { useReview } from '../attention/useReview';
import { ClockNotice } from '../ClockNotice';
import { useServerNow } from '../useServerNow';
import { RecordList } from './RecordList';

export function RecordsScreen({ navigation, route }: AdminScreenProps<'Records'>): ReactElement {
  const { storeId, view } = route.params;
  const { data: store, error } = useStoreQuery({ storeId });
  const now = useServerNow();
  const [chosenDate, setChosenDate] = useState(route.params.date);
  const review = useReview();
  if (!store) return <ListPage wide title="Records" problem={error?.message} />;

  const today = storeDateAt(store, now);
  const date = chosenDate ?? today;
  return (
    <ListPage wide title="Records" subtitle={`${store.name} · ${storeZonesOn(store, date).join(', then ')} time`}>
      <RecordList
        store={store}
        date={date}
        firstView={view}
        review={review}
        onOpenVisit={(visitId) => navigation.navigate('VisitDetail', { storeId, visitId })}
      >
        <ClockNotice />
        <DayChooser date={date} today={today} onChange={setChosenDate} />
      </RecordList>
    </ListPage>
  );
}
