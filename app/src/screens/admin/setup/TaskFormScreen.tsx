import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { WEEKDAYS } from '@storelog/domain/calendar';
import { FREQUENCIES } from '@storelog/domain/setup';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import { FormField } from '../../../components/forms/FormField';
import { FormSelect } from '../../../components/forms/FormSelect';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { AdminForm } from '../AdminForm';
import { taskFormRule, type TaskForm } from '../formRules';
import { ApplyToField } from '../many/ApplyToField';
import { useItemForm } from './useItemForm';

const HOW_OFTEN = FREQUENCIES.map((frequency) => ({ value: frequency, label: FREQUENCY_NAMES[frequency] }));
const PLANNED_DAYS = WEEKDAYS.map((label, index) => ({ value: String(index + 1), label }));

export function TaskFormScreen({ route }: AdminScreenProps<'TaskForm'>): ReactElement {
  const { task, ...place } = route.params;
  const { page, applyTo } = useItemForm<TaskForm>('task', place, task);

  const form = useForm({
    resolver: standardSchemaResolver(taskFormRule),
    defaultValues: {
      name: task?.name ?? '',
      method: task?.method ?? '',
      frequency: task?.frequency ?? 'daily',
      weekday: String(task?.weekday ?? ''),
    },
  });
  const { control } = form;
  const weekly = useWatch({ control, name: 'frequency' }) === 'weekly';

  return (
    <AdminForm {...page} form={form} saveOption={task && <ApplyToField control={control} item={task} {...applyTo} />}>
      <FormField control={control} name="name" label="Name" />
      <FormField
        control={control}
        name="method"
        label="Method"
        hint="Put each step on its own line."
        multiline
        numberOfLines={6}
      />
      <FormSelect control={control} name="frequency" label="Frequency" options={HOW_OFTEN} />
      {weekly && <FormSelect control={control} name="weekday" label="Weekday" options={PLANNED_DAYS} />}
    </AdminForm>
  );
}
