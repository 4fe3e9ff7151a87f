import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { chainToday, rangesOf } from '@storelog/domain/dateSpans';
import { counted } from '@storelog/domain/wording';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import { Segments } from '../../../components/primitives/Segments';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoresQuery } from '../../../state/office/officeApi';
import { AdminForm } from '../AdminForm';
import { ClosedDatesField } from '../hours/ClosedDatesField';
import { daysText } from '../hours/datesText';
import { datesAsTyped, typedDates, type TypedDates } from '../hours/hoursRules';
import { useServerNow } from '../useServerNow';
import { useManyForm } from './useManyForm';
import { useProposals } from './useProposals';

const WAYS = {
  addClosedDates: { label: 'Add dates', meaning: 'They will be closed on' },
  removeClosedDates: { label: 'Remove dates', meaning: 'They will no longer be closed on' },
};
type Way = keyof typeof WAYS;

interface Dates {
  closedDates: string[];
}

export function ManyDatesScreen({ route }: AdminScreenProps<'ManyDates'>): ReactElement {
  const { storeIds: ids } = route.params;
  const { data: stores } = useStoresQuery();
  const now = useServerNow();
  const { today } = useMemo(() => {
    const chosen = new Set(ids);
    return chainToday(stores?.filter(({ id }) => chosen.has(id)) ?? [], now);
  }, [stores, ids, now]);
  const [way, setWay] = useState<Way>('addClosedDates');
  const { toChange } = useProposals();

  const someDates = typedDates(today).refine((dates) => dates.length > 0, 'Choose a date');
  const form = useForm<{ closedDates: TypedDates }, unknown, Dates>({
    resolver: standardSchemaResolver(z.object({ closedDates: someDates }) as never),
    defaultValues: { closedDates: datesAsTyped() },
  });
  const saving = useManyForm<Dates>(({ closedDates }) => {
    const ranges = rangesOf(closedDates).map((range) => daysText(range, today));
    const body = { ids, set: { [way]: closedDates } };
    return toChange({ list: 'stores', body }, `${WAYS[way].meaning} ${ranges.join(', ')}.`);
  });

  return (
    <AdminForm title={`Closed dates for ${counted(ids.length, 'store')}`} form={form} {...saving}>
      <Segments
        choices={Object.keys(WAYS) as Way[]}
        chosen={way}
        labelOf={(each) => WAYS[each].label}
        onChoose={setWay}
      />
      <Txt tone="muted">{`${WAYS[way].meaning} the dates that you list. Each store keeps its other closed dates.`}</Txt>
      <ClosedDatesField control={form.control} name="closedDates" today={today} />
    </AdminForm>
  );
}
