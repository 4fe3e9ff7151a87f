import type { ReactElement } from 'react';
import { WEEKDAYS } from '@storelog/domain/calendar';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useTasksQuery } from '../../../state/office/officeApi';
import { SetupList } from './SetupList';

export function StoreTasksScreen({ navigation, route }: AdminScreenProps<'Tasks'>): ReactElement {
  const { storeId } = route.params;
  const { data, error } = useTasksQuery({ storeId });
  return (
    <SetupList
      storeId={storeId}
      noun="task"
      items={data}
      problem={error?.message}
      title="Cleaning tasks"
      icon="cleaning-services"
      describe={({ frequency, weekday }) => FREQUENCY_NAMES[frequency] + (weekday ? ` · ${WEEKDAYS[weekday - 1]}` : '')}
      onEdit={(task) => navigation.navigate('TaskForm', { storeId, task })}
    />
  );
}
