import type { ReactElement } from 'react';
import { rangeText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useUnitsQuery } from '../../../state/office/officeApi';
import { SetupList } from './SetupList';

export function StoreUnitsScreen({ navigation, route }: AdminScreenProps<'Units'>): ReactElement {
  const { storeId } = route.params;
  const { data, error } = useUnitsQuery({ storeId });
  return (
    <SetupList
      storeId={storeId}
      noun="unit"
      items={data}
      problem={error?.message}
      title="Units"
      icon="kitchen"
      describe={(unit) => `${UNIT_TYPE_NAMES[unit.type]} · ${rangeText(unit)} · ${unit.checkTimes.join(', ')}`}
      onEdit={(unit) => navigation.navigate('UnitForm', { storeId, unit })}
    />
  );
}
