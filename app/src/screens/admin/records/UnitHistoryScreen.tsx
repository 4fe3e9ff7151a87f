import type { ReactElement } from 'react';
import { ListPage } from '../../../components/primitives/ListPage';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoreQuery, useUnitsQuery } from '../../../state/office/officeApi';
import { OfficeUnitHistory } from './OfficeUnitHistory';

export function UnitHistoryScreen({ route }: AdminScreenProps<'UnitHistory'>): ReactElement {
  const { storeId, unitId } = route.params;
  const { data: store, error: storeError } = useStoreQuery({ storeId });
  const { data: units, error: unitsError } = useUnitsQuery({ storeId });
  const unit = units?.find(({ id }) => id === unitId);
  if (store && unit) return <OfficeUnitHistory store={store} unit={unit} focus={route.params} />;
  const problem = units && !unit ? 'This store has no such unit.' : (storeError ?? unitsError)?.message;
  return <ListPage wide title="Unit history" problem={problem} />;
}
