import type { Focus } from '@storelog/domain/chart/picking';
import { storeDateAt, type Store, type Unit } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { useChartDates } from '../../../hooks/useChartDates';
import { useUnitReadingsQuery } from '../../../state/office/unitReadingsApi';
import { UnitHistory } from '../../unit/lazyUnitHistory';
import { useServerNow } from '../useServerNow';

interface OfficeUnitHistoryProps {
  store: Store;
  unit: Unit;
  focus: Focus;
}

export function OfficeUnitHistory({ store, unit, focus }: OfficeUnitHistoryProps): ReactElement {
  const dates = useChartDates(storeDateAt(store, useServerNow()), focus.date);
  const { currentData: readings, error } = useUnitReadingsQuery({ storeId: store.id, unitId: unit.id, ...dates.range });
  return <UnitHistory {...{ store, unit, dates, focus, readings }} storeName={store.name} problem={error?.message} />;
}
