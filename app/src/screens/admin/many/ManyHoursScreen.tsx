import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { openingHoursText } from '@storelog/domain/hoursWording';
import { counted } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { AdminForm } from '../AdminForm';
import { openingHoursAsTyped, typedOpeningHours } from '../hours/hoursRules';
import { OpeningHoursFields } from '../hours/OpeningHoursFields';
import { useManyForm } from './useManyForm';
import { useProposals } from './useProposals';

const weekRule = z.object({ openingHours: typedOpeningHours });
type Week = z.output<typeof weekRule>;

export function ManyHoursScreen({ route }: AdminScreenProps<'ManyHours'>): ReactElement {
  const { storeIds: ids } = route.params;
  const { toChange } = useProposals();
  const form = useForm<z.input<typeof weekRule>, unknown, Week>({
    resolver: standardSchemaResolver(weekRule as never),
    defaultValues: { openingHours: openingHoursAsTyped() },
  });
  const saving = useManyForm<Week>((set) =>
    toChange({ list: 'stores', body: { ids, set } }, `Opening hours: ${openingHoursText(set.openingHours)}`),
  );
  return (
    <AdminForm title={`Hours for ${counted(ids.length, 'store')}`} form={form} {...saving}>
      <Txt tone="muted">This replaces each store’s whole week, from now on.</Txt>
      <OpeningHoursFields control={form.control} name="openingHours" />
    </AdminForm>
  );
}
