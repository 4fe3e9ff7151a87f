import type { StoreSetup } from '@storelog/domain/setup';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import type { TabletRoutes } from '../../navigation/routes';
import { refreshDay } from '../../state/cache/refresh';
import { selectChecks, selectCleaning, selectDayKnown, selectConnection, selectVisits } from '../../state/selectors';
import { selectCanSync } from '../../state/session/session';
import { checkItems, cleaningItems, visitItems, type DayItem } from './dayItems';

export type LogName = TabletRoutes['History']['log'];

interface HistoryDay {
  /** Null while the tablet does not hold the day: its schedule alone would show every check as missed. */
  items: DayItem[] | null;
  loading: boolean;
  /** The sign-in has ended, so no day can be fetched. */
  needsPassword: boolean;
  retry: () => void;
}

/** What the tablet holds of a day, fetched afresh on arriving at it and whenever the connection or sign-in returns. */
export function useHistoryDay(setup: StoreSetup, log: LogName, date: string, now: number): HistoryDay {
  const dispatch = useAppDispatch();
  const known = useAppSelector((state) => selectDayKnown(state, date));
  const { offline } = useAppSelector(selectConnection);
  const canSync = useAppSelector(selectCanSync);
  const checks = useAppSelector(selectChecks);
  const cleaning = useAppSelector(selectCleaning);
  const visits = useAppSelector(selectVisits);
  const [attempt, setAttempt] = useState(0);
  const [loading, setLoading] = useState(true);

  useEffect(() => {
    let wanted = true;
    setLoading(true);
    void dispatch(refreshDay(date)).then(() => wanted && setLoading(false));
    return () => {
      wanted = false;
    };
    // The cache can let an old day go while it is on screen.
  }, [dispatch, date, known, offline, canSync, attempt]);

  const items = useMemo(() => {
    if (!known) return null;
    if (log === 'temperatures') return checkItems(setup, date, checks, now);
    return log === 'cleaning' ? cleaningItems(setup, date, cleaning, now) : visitItems(setup, date, visits);
  }, [known, log, setup, date, now, checks, cleaning, visits]);

  return { items, loading: loading && !offline, needsPassword: !canSync, retry: () => setAttempt(attempt + 1) };
}
