import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { adminCreateBody } from '@storelog/domain/wire/admins';
import { LIMITS } from '@storelog/domain/wire/fields';
import { FormField } from '../../../components/forms/FormField';
import { useAddAdminMutation } from '../../../state/office/adminsApi';
import { AdminForm } from '../AdminForm';

export function NewAdminScreen(): ReactElement {
  const [add] = useAddAdminMutation();
  const form = useForm({
    resolver: standardSchemaResolver(adminCreateBody),
    defaultValues: { email: '', password: '' },
  });
  const { control } = form;

  return (
    <AdminForm title="New admin" form={form} save={(body) => add(body).unwrap()}>
      <FormField
        control={control}
        name="email"
        label="Email"
        hint="They sign in with it, and get alerts at it."
        autoCapitalize="none"
        inputMode="email"
      />
      <FormField
        control={control}
        name="password"
        label="First password"
        hint={`At least ${LIMITS.shortestPassword} characters. Tell it to them yourself. They can change it under Set-up.`}
        autoCapitalize="none"
      />
    </AdminForm>
  );
}
