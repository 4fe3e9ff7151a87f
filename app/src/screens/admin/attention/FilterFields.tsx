import { ATTENTION_KIND_NAMES } from '@storelog/domain/attention/wording';
import { ATTENTION_KINDS } from '@storelog/domain/wire/attention';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { DATE_OPTION_NAMES } from '../../../components/forms/DatesChooser';
import { SelectField } from '../../../components/forms/SelectField';
import { Segments } from '../../../components/primitives/Segments';
import { useStoresQuery } from '../../../state/office/officeApi';
import type { Filters } from './useFilters';

export const STATE_NAMES = { open: 'Open', reviewed: 'Reviewed' };
const STATES = ['open', 'reviewed'] as const;
const DATES = (['any', 'today', 'yesterday', 'week', 'month', 'chosen'] as const).map((value) => ({
  value,
  label: DATE_OPTION_NAMES[value],
}));
const KINDS = [
  { value: '' as const, label: 'All kinds' },
  ...ATTENTION_KINDS.map((value) => ({ value, label: ATTENTION_KIND_NAMES[value] })),
];

interface FilterFieldsProps {
  filters: Filters;
}

export function FilterFields({ filters }: FilterFieldsProps): ReactElement {
  const { data } = useStoresQuery();
  const stores = useMemo(
    () => [
      { value: '', label: 'All stores' },
      ...(data ?? []).map(({ id, name }) => ({ value: id, label: name, detail: id })),
    ],
    [data],
  );
  const { choose, dates } = filters;
  return (
    <View className="gap-4">
      <Segments
        choices={STATES}
        chosen={filters.state}
        labelOf={(state) => STATE_NAMES[state]}
        onChoose={(state) => choose({ state })}
      />
      <SelectField label="Kind" value={filters.kind} options={KINDS} onChange={(kind) => choose({ kind })} />
      <SelectField
        search
        label="Store"
        value={filters.storeId}
        options={stores}
        onChange={(storeId) => choose({ storeId })}
      />
      <SelectField label="Dates" value={dates.option} options={DATES} onChange={dates.choose} />
      {dates.option === 'chosen' && <DateRangeFields dates={dates} />}
    </View>
  );
}
