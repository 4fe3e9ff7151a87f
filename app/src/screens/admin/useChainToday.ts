import { chainToday, type Today } from '@storelog/domain/dateSpans';
import { useMemo } from 'react';
import { useStoresQuery } from '../../state/office/officeApi';
import { useServerNow } from './useServerNow';

/** Today in this store, or else in the chain, by the server's clock. The first screen has already read the stores. */
export function useChainToday(storeId?: string): Today {
  const { data: stores } = useStoresQuery();
  const now = useServerNow();
  return useMemo(
    () => chainToday(stores?.filter(({ id }) => !storeId || id === storeId) ?? [], now),
    [stores, storeId, now],
  );
}
