import { addDays } from '@storelog/domain/calendar';
import { periodKeysShownOn } from '@storelog/domain/cleaning';
import { gridOf } from '@storelog/domain/grid';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useGridRoom } from '../../hooks/useGridRoom';
import { useLogItems } from '../../hooks/useLogItems';
import type { TabletRoutes } from '../../navigation/routes';
import { fetchOlderDay } from '../../state/cache/refresh';
import { selectDayKnown, selectConnection, selectVisits } from '../../state/selectors';
import { selectCanSync } from '../../state/session/session';
import { checkItems } from './checkItems';
import { cleaningItems, visitItems, type DayItem } from './dayItems';

export type LogName = TabletRoutes['History']['log'];

interface HistoryDay {
  /** Null while the tablet does not hold a past day: its schedule alone would show every check as missed. */
  items: DayItem[] | null;
  loading: boolean;
  /** The sign-in has ended, so no day can be fetched. */
  needsPassword: boolean;
  retry: () => void;
}

/** What the tablet holds of a day. An older one is fetched on arriving at it, and whenever the connection or sign-in returns. */
export function useHistoryDay(setup: StoreSetup, log: LogName, date: string, now: number): HistoryDay {
  const dispatch = useAppDispatch();
  const known = useAppSelector((state) => selectDayKnown(state, date));
  const { offline } = useAppSelector(selectConnection);
  const canSync = useAppSelector(selectCanSync);
  const logged = useLogItems(periodKeysShownOn(date));
  const dayBefore = useLogItems([addDays(date, -1)]);
  const visits = useAppSelector(selectVisits);
  const room = useGridRoom().rounds;
  const [attempt, setAttempt] = useState(0);
  const [loading, setLoading] = useState(true);

  useEffect(() => {
    let wanted = true;
    setLoading(true);
    void dispatch(fetchOlderDay(date)).then(() => wanted && setLoading(false));
    return () => {
      wanted = false;
    };
    // The cache can let an old day go while it is on screen.
  }, [dispatch, date, known, offline, canSync, attempt]);

  const items = useMemo(() => {
    if (!known && date !== storeDateAt(setup.store, now)) return null;
    if (log === 'temperatures') return checkItems(gridOf(setup, date, logged, now, dayBefore), logged, room);
    return log === 'cleaning' ? cleaningItems(setup, date, logged, now) : visitItems(setup, date, visits);
  }, [known, log, setup, date, now, logged, dayBefore, visits, room]);

  return {
    items,
    loading: loading && !offline,
    needsPassword: !canSync,
    retry: () => setAttempt(attempt + 1),
  };
}
