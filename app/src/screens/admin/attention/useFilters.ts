import { ATTENTION_KIND_NAMES } from '@storelog/domain/attention/wording';
import type { AttentionKind } from '@storelog/domain/wire/attention';
import { useMemo, useState } from 'react';
import { datesText } from '../../../components/forms/DatesChooser';
import { useDateChoice, type DateChoice } from '../../../hooks/useDateChoice';
import type { AttentionFilter } from '../../../state/office/attentionApi';
import { useStoresQuery } from '../../../state/office/officeApi';
import { useChainToday } from '../useChainToday';

/** A blank kind or store is any. */
interface Chosen {
  state: 'open' | 'reviewed';
  kind: AttentionKind | '';
  storeId: string;
}

export interface Filters extends Chosen {
  dates: DateChoice;
  /** It keeps its identity until it changes. */
  filter: AttentionFilter;
  /** In words, whatever narrows the list. */
  narrowedTo: string[];
  choose(change: Partial<Chosen>): void;
  clear(): void;
}

export function useFilters(): Filters {
  const [chosen, setChosen] = useState<Chosen>({ state: 'open', kind: '', storeId: '' });
  const { state, kind, storeId } = chosen;
  const { data: stores } = useStoresQuery();
  const dates = useDateChoice('any', useChainToday(storeId));
  const range = dates.option === 'any' ? undefined : dates.range;
  const { from, to } = range ?? {};
  const filter = useMemo(
    () => ({ state, kind: kind || undefined, storeId: storeId || undefined, from, to }),
    [state, kind, storeId, from, to],
  );
  const storeName = storeId && (stores?.find(({ id }) => id === storeId)?.name ?? storeId);

  return {
    ...chosen,
    dates,
    filter,
    narrowedTo: [kind && ATTENTION_KIND_NAMES[kind], storeName, range ? datesText(range) : ''].filter(Boolean),
    choose: (change) => setChosen({ ...chosen, ...change }),
    clear() {
      setChosen({ state, kind: '', storeId: '' });
      dates.choose('any');
    },
  };
}
