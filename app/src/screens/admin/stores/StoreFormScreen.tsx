import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import ZONE_NAMES from '@vvo/tzdb/time-zones-names.json';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { LIMITS } from '@storelog/domain/wire/fields';
import { FormField } from '../../../components/forms/FormField';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { AdminForm, type SaveWarning } from '../AdminForm';
import { editedStoreFormRule, newStoreFormRule } from '../formRules';
import { FormSelect } from '../../../components/forms/FormSelect';

import { CopyFromField } from './CopyFromField';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed for now' },
];

const NEW_PASSWORD: SaveWarning = {
  title: 'Change the password?',
  consequence: 'Every tablet in this store is signed out until staff enter the new password. No entry is lost.',
  action: 'Change password',
};

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function StoreFormScreen({ navigation, route }: AdminScreenProps<'StoreForm'>): ReactElement {
  const { store } = route.params;

  const form = useForm<Record<string, string>, unknown, { password?: string }>({
    resolver: standardSchemaResolver((store ? editedStoreFormRule : newStoreFormRule) as never),
    defaultValues: store
      ? { name: store.name, timeZone: store.timeZone, notifyEmail: store.notifyEmail, password: '' }
      : { name: '', timeZone: '', notifyEmail: '', password: '', id: '', copyFrom: '', active: 'open' },
  });
  const { control } = form;
  const zones = useMemo(() => {
    const names = new Set(store ? [...ZONE_NAMES, store.timeZone] : ZONE_NAMES);
    return [...names].map((name) => ({ value: name, label: name.replaceAll('_', ' ') }));
  }, [store]);

  return (
    <AdminForm
      title={store ? 'Edit store' : 'New store'}
      form={form}
      warningFor={({ password }) => (store && password ? NEW_PASSWORD : undefined)}
      list="stores"
      editing={store?.id}
      onSaved={({ id }) => (store ? navigation.goBack() : navigation.replace('Store', { storeId: id }))}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormSelect control={control} name="timeZone" label="Time zone" options={zones} search />
      <FormField
        control={control}
        name="notifyEmail"
        label="Notification email"
        hint="Gets a copy of each visitor sign-in."
        inputMode="email"
        {...VERBATIM}
      />
      <FormField
        control={control}
        name="password"
        label="Store password"
        hint={
          store
            ? 'Leave blank to keep the password.'
            : `At least ${LIMITS.shortestPassword} characters. Write it down for the store.`
        }
        {...VERBATIM}
      />
      {!store && (
        <>
          <FormField control={control} name="id" label="Store ID" hint="Leave blank to have one made." {...VERBATIM} />
          <CopyFromField control={control} name="copyFrom" />
          <FormSelect control={control} name="active" label="Status" options={STATUSES} />
        </>
      )}
    </AdminForm>
  );
}
