import type { DateRange } from '@storelog/domain/dateSpans';
import { storeDateAt } from '@storelog/domain/setup';
import { useState, type ReactElement } from 'react';
import { ListPage } from '../../../components/primitives/ListPage';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoreQuery } from '../../../state/office/officeApi';
import { ReportPage } from '../../report/lazyReport';
import { useServerNow } from '../useServerNow';

export function ReportScreen({ route }: AdminScreenProps<'Report'>): ReactElement {
  const { data: store, error } = useStoreQuery(route.params);
  const now = useServerNow();
  // Here it outlasts the lock, which takes the store and its report away.
  const [chosen, setChosen] = useState<DateRange>();
  if (!store) return <ListPage title="Inspection report" problem={error?.message} />;
  return <ReportPage store={store} today={storeDateAt(store, now)} chosen={chosen} onChoose={setChosen} />;
}
