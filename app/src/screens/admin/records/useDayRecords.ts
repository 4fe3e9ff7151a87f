import type { CleaningTask, Store, Unit } from '@storelog/domain/setup';
import { MINUTE, SECOND } from '@storelog/domain/time';
import type { DayRecords, SetAsideEntry } from '@storelog/domain/wire/answers';
import { useMemo } from 'react';
import { useAdminRead } from '../useAdminRead';
import { recordItems, type RecordItem, type RecordView } from './recordItems';

const REFRESH = 3 * SECOND;

interface RecordedDay {
  /** Absent until the whole day has come. */
  views?: Record<RecordView, RecordItem[]>;
  problem?: string;
}

export function useDayRecords(store: Store, date: string, now: number): RecordedDay {
  const units = useAdminRead<Unit[]>(`/units?storeId=${store.id}`, MINUTE);
  const tasks = useAdminRead<CleaningTask[]>(`/tasks?storeId=${store.id}`, MINUTE);
  const day = useAdminRead<DayRecords>(`/day?storeId=${store.id}&date=${date}`, REFRESH);
  const setAside = useAdminRead<SetAsideEntry[]>(`/admin/set-aside?storeId=${store.id}&date=${date}`, REFRESH);

  const views = useMemo(() => {
    if (!units.data || !tasks.data || !day.data || !setAside.data) return undefined;
    return recordItems({ store, units: units.data, tasks: tasks.data }, date, day.data, setAside.data, now);
  }, [store, units.data, tasks.data, date, day.data, setAside.data, now]);
  return { views, problem: day.problem ?? setAside.problem ?? units.problem ?? tasks.problem };
}
