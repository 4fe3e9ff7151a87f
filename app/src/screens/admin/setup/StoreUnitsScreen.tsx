import type { ReactElement } from 'react';
import type { Unit } from '@storelog/domain/setup';
import { rangeText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { SetupList } from './SetupList';

export function StoreUnitsScreen({ navigation, route }: AdminScreenProps<'Units'>): ReactElement {
  const { storeId } = route.params;
  return (
    <SetupList<Unit>
      storeId={storeId}
      noun="unit"
      title="Units"
      icon="kitchen"
      describe={(unit) => `${UNIT_TYPE_NAMES[unit.type]} · ${rangeText(unit)} · ${unit.checkTimes.join(', ')}`}
      onEdit={(unit) => navigation.navigate('UnitForm', { storeId, unit })}
    />
  );
}
