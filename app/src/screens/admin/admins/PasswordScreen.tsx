import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { verifyBody } from '@storelog/domain/wire/auth';
import { LIMITS, passwordRule } from '@storelog/domain/wire/fields';
import { FormField } from '../../../components/forms/FormField';
import { useAppDispatch } from '../../../hooks/useApp';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { changePassword } from '../../../state/office/changePassword';
import { AdminForm } from '../AdminForm';

const passwordFormRule = z
  .object({ current: verifyBody.shape.password, password: passwordRule, again: z.string() })
  .refine(({ password, again }) => password === again, { path: ['again'], message: 'The two new passwords differ' });

export function PasswordScreen({ navigation }: AdminScreenProps<'Password'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: standardSchemaResolver(passwordFormRule),
    defaultValues: { current: '', password: '', again: '' },
  });
  const secret = { control: form.control, secureTextEntry: true, autoCapitalize: 'none' } as const;

  return (
    <AdminForm
      title="My password"
      form={form}
      save={({ current, password }) => dispatch(changePassword(current, password))}
      onSaved={() => navigation.popTo('ChainSetup', { passwordChanged: true })}
    >
      <FormField {...secret} name="current" label="Current password" />
      <FormField
        {...secret}
        name="password"
        label="New password"
        hint={`At least ${LIMITS.shortestPassword} characters. Your other devices will ask for it.`}
      />
      <FormField {...secret} name="again" label="New password again" />
    </AdminForm>
  );
}
