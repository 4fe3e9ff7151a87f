import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { storeDateAt } from '@storelog/domain/setup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useEditMutation } from '../../../state/office/officeApi';
import { AdminForm } from '../AdminForm';
import { useServerNow } from '../useServerNow';
import { ClosedDatesField } from './ClosedDatesField';
import { datesAsTyped, typedDates, type TypedDates } from './hoursRules';

export function ClosedDatesScreen({ route }: AdminScreenProps<'ClosedDates'>): ReactElement {
  const { store } = route.params;
  const [edit] = useEditMutation();
  const today = storeDateAt(store, useServerNow());
  // What the store may hold: the list that the form opened with, and that of any Save whose answer was lost.
  const [held, setHeld] = useState([(store.closedDates ?? []).filter((date) => date >= today)]);
  const form = useForm<{ closedDates: TypedDates }, unknown, { closedDates: string[] }>({
    resolver: standardSchemaResolver(z.object({ closedDates: typedDates(today) }) as never),
    defaultValues: { closedDates: datesAsTyped(held[0]) },
  });

  /** Only the differences are sent, so that dates which another admin has saved meanwhile stay. */
  function save({ closedDates }: { closedDates: string[] }): Promise<unknown> {
    const changes = {
      addClosedDates: closedDates.filter((date) => held.some((list) => !list.includes(date))),
      removeClosedDates: [...new Set(held.flat())].filter((date) => !closedDates.includes(date)),
    };
    setHeld([...held, closedDates]);
    return edit({ list: 'stores', id: store.id, changes }).unwrap();
  }

  return (
    <AdminForm title="Closed dates" form={form} save={save}>
      <Txt tone="muted">
        {`${store.name} owes no checks or daily cleaning on these dates. If you add today, checks that have fallen due are still owed, and so is its cleaning after noon.`}
      </Txt>
      <ClosedDatesField control={form.control} name="closedDates" today={today} />
    </AdminForm>
  );
}
