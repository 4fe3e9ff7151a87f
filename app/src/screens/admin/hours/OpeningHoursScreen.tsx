import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useEditMutation } from '../../../state/office/officeApi';
import { AdminForm } from '../AdminForm';
import { openingHoursAsTyped, typedOpeningHours } from './hoursRules';
import { OpeningHoursFields } from './OpeningHoursFields';

const formRule = z.object({ openingHours: typedOpeningHours });

export function OpeningHoursScreen({ route }: AdminScreenProps<'OpeningHours'>): ReactElement {
  const { store } = route.params;
  const [edit] = useEditMutation();
  const form = useForm<z.input<typeof formRule>, unknown, z.output<typeof formRule>>({
    resolver: standardSchemaResolver(formRule as never),
    defaultValues: { openingHours: openingHoursAsTyped(store.openingHours) },
  });
  return (
    <AdminForm
      title="Opening hours"
      form={form}
      save={(changes) => edit({ list: 'stores', id: store.id, changes }).unwrap()}
    >
      <Txt tone="muted">{`${store.name} owes a check only if it is open at that time. A change counts from now on.`}</Txt>
      <OpeningHoursFields control={form.control} name="openingHours" />
    </AdminForm>
  );
}
