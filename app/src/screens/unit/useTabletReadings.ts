import { addDays } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { storeDateAt, type StoreTimeline, type Unit } from '@storelog/domain/setup';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import isEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useLogItems } from '../../hooks/useLogItems';
import { fetchUnitReadings, heldUnitReadings, selectHeldFrom, selectHeldPeriods } from '../../state/cache/unitReadings';
import { selectConnection, selectWaitingCount } from '../../state/selectors';
import { selectCanSync } from '../../state/session/session';

interface Fetched {
  range: DateRange;
  /** Null if they could not be had. */
  readings: UnitReading[] | null;
}

interface TabletReadings {
  readings: UnitReading[] | undefined;
  /** The first day that is shown, where those before it could not be fetched. */
  onlyFrom: string | undefined;
  retry: () => void;
}

/** Fetches these dates, and again whenever the connection or sign-in returns or the queue empties. */
function useFetched(unitId: string, range: DateRange | undefined, attempt: number): Fetched['readings'] | undefined {
  const dispatch = useAppDispatch();
  const { offline } = useAppSelector(selectConnection);
  const canSync = useAppSelector(selectCanSync);
  const hasWaiting = useAppSelector((state) => selectWaitingCount(state) > 0);
  const [fetched, setFetched] = useState<Fetched>();

  useEffect(() => {
    if (!range || !canSync) return;
    const leaving = new AbortController();
    const settle = (readings: Fetched['readings']): void => {
      if (leaving.signal.aborted) return;
      setFetched((before) => (!readings && isEqual(before?.range, range) ? before : { range, readings }));
    };
    dispatch(fetchUnitReadings(unitId, range, leaving.signal)).then(settle, () => settle(null));
    return () => leaving.abort();
  }, [dispatch, unitId, range, offline, canSync, hasWaiting, attempt]);

  if (fetched && isEqual(fetched.range, range)) return fetched.readings;
  return range && (offline || !canSync) ? null : undefined;
}

/** The days that the tablet follows come from its pages and queue, and so are live. Only earlier ones are fetched. */
export function useTabletReadings(store: StoreTimeline, unit: Unit, range: DateRange, now: number): TabletReadings {
  const today = storeDateAt(store, now);
  const [attempt, setAttempt] = useState(0);
  const followedFrom = useAppSelector((state) => selectHeldFrom(state, today));
  const from = [range.from, storeDateAt(store, unit.history[0].from)].sort()[1];
  const to = [range.to, addDays(followedFrom, -1)].sort()[0];
  const earlier = useMemo(() => (from <= to ? { from: range.from, to } : undefined), [from, range.from, to]);
  const fetched = useFetched(unit.id, earlier, attempt);

  // After weeks offline, the tablet has more days of its own than it follows.
  const heldFrom = useAppSelector((state) => (fetched === null ? selectHeldFrom(state, today, from) : followedFrom));
  const items = useLogItems(useAppSelector(selectHeldPeriods));
  const readings = useMemo(() => {
    if (earlier && fetched === undefined) return undefined;
    const held = { from: earlier ? [range.from, heldFrom].sort()[1] : range.from, to: range.to };
    return [...(fetched ?? []), ...heldUnitReadings(store, unit, items, held, now)].sort((a, b) => a.at - b.at);
  }, [earlier, fetched, heldFrom, store, unit, items, range, now]);

  return {
    readings,
    onlyFrom: fetched === null && from < heldFrom ? heldFrom : undefined,
    retry: () => setAttempt(attempt + 1),
  };
}
