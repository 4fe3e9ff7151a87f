import { storeDateAt } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { ListPage } from '../../../components/primitives/ListPage';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoreQuery } from '../../../state/office/officeApi';
import { ReportPage } from '../../report/lazyReport';
import { useServerNow } from '../useServerNow';

export function ReportScreen({ route }: AdminScreenProps<'Report'>): ReactElement {
  const { data: store, error } = useStoreQuery(route.params);
  const now = useServerNow();
  if (!store) return <ListPage title="Inspection report" problem={error?.message} />;
  return <ReportPage store={store} today={storeDateAt(store, now)} />;
}
