import type { ReactElement } from 'react';
import { WEEKDAYS } from '@storelog/domain/calendar';
import type { CleaningTask } from '@storelog/domain/setup';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { SetupList } from './SetupList';

export function StoreTasksScreen({ navigation, route }: AdminScreenProps<'Tasks'>): ReactElement {
  const { storeId } = route.params;
  return (
    <SetupList<CleaningTask>
      storeId={storeId}
      noun="task"
      title="Cleaning tasks"
      icon="cleaning-services"
      describe={({ frequency, weekday }) => FREQUENCY_NAMES[frequency] + (weekday ? ` · ${WEEKDAYS[weekday - 1]}` : '')}
      onEdit={(task) => navigation.navigate('TaskForm', { storeId, task })}
    />
  );
}
