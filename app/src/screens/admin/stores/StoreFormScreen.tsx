import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { LIMITS } from '@storelog/domain/wire/fields';
import { FormField } from '../../../components/forms/FormField';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoresQuery } from '../../../state/office/officeApi';
import { AdminForm } from '../AdminForm';
import { editedStoreFormRule, newStoreFormRule, type StoreForm } from '../formRules';
import { FormSelect } from '../../../components/forms/FormSelect';
import { useSave } from '../useSave';
import { CopyFromField } from './CopyFromField';
import { storeConfirmation } from './storeConfirmation';
import { timeZoneOptions } from './timeZones';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed for now' },
];

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function StoreFormScreen({ navigation, route }: AdminScreenProps<'StoreForm'>): ReactElement {
  const { store } = route.params;
  const { data: stores = [] } = useStoresQuery();
  const { save, maybeSaved } = useSave<StoreForm>({
    id: store?.id,
    toCreate: (body) => ({ list: 'stores', body }),
    toEdit: (id, changes) => ({ list: 'stores', id, changes }),
  });
  const ownNames = [...maybeSaved, ...(store ? [store] : [])].map(({ name }) => name);
  const maybeMade = maybeSaved.length > 0;

  const form = useForm<Record<string, string>, unknown, StoreForm>({
    resolver: standardSchemaResolver((store ? editedStoreFormRule : newStoreFormRule) as never),
    defaultValues: {
      name: store?.name ?? '',
      timeZone: store?.timeZone ?? '',
      notifyEmail: store?.notifyEmail ?? '',
      password: '',
      // An edit does not show these, so never changes or sends them.
      id: '',
      copyFrom: '',
      active: 'open',
    },
  });
  const { control } = form;
  const zones = useMemo(() => timeZoneOptions(store?.timeZone), [store]);

  return (
    <AdminForm
      title={store ? 'Edit store' : 'New store'}
      form={form}
      save={save}
      confirmationFor={({ name, password }) =>
        storeConfirmation({ name, ownNames, stores, changesPassword: Boolean(store && password) })
      }
      onSaved={({ id }) => (store ? navigation.goBack() : navigation.replace('Store', { storeId: id }))}
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormSelect control={control} name="timeZone" label="Time zone" options={zones} search />
      <FormField
        control={control}
        name="notifyEmail"
        label="Notification email"
        hint="Is told of unsafe readings, missed checks and visitors."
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
          <FormField
            control={control}
            name="id"
            label="Store ID"
            hint="Leave blank to have one made."
            readOnly={maybeMade}
            {...VERBATIM}
          />
          <CopyFromField control={control} name="copyFrom" disabled={maybeMade} />
          {maybeMade && (
            <Txt tone="muted">
              The store may already be made, so its ID and what it copies cannot change. Save again to finish.
            </Txt>
          )}
          <FormSelect control={control} name="active" label="Status" options={STATUSES} />
        </>
      )}
    </AdminForm>
  );
}
