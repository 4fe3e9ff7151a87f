import { storeDateAt } from '@storelog/domain/setup';
import type { StoreSummary } from '@storelog/domain/wire/answers';
import { useEffect, useMemo } from 'react';
import { useStoresQuery } from '../../../state/office/officeApi';

/** Midnight changes no stamp, so the list is read again when a store's counts are of a day that has ended. */
export function useTodaysStores(now: number): { stores?: StoreSummary[]; problem?: string } {
  const { data: stores, error, refetch } = useStoresQuery();
  const dayEnded = useMemo(() => stores?.some((store) => store.today.date < storeDateAt(store, now)), [stores, now]);
  useEffect(() => {
    if (dayEnded) void refetch();
  }, [dayEnded, now, refetch]);
  return { stores, problem: error?.message };
}
