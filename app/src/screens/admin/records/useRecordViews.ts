import { entriesNotIn } from '@storelog/domain/entries/story';
import type { Store } from '@storelog/domain/setup';
import type { LogItem } from '@storelog/domain/wire/log';
import { useMemo } from 'react';
import { useGridRoom } from '../../../hooks/useGridRoom';
import { useDayQuery, useTasksQuery, useUnitsQuery } from '../../../state/office/officeApi';
import type { DayItem } from '../../history/dayItems';
import { useServerNow } from '../useServerNow';
import { recordItems, type RecordView } from './recordItems';

interface RecordedDay {
  /** Absent until the whole day has come. */
  views?: Record<RecordView, DayItem[]>;
  logged: LogItem[];
  problem?: string;
}

export function useRecordViews(store: Store, date: string): RecordedDay {
  const storeId = store.id;
  const now = useServerNow();
  const room = useGridRoom().rounds;
  const units = useUnitsQuery({ storeId });
  const tasks = useTasksQuery({ storeId });
  // `data` would be the last date's records until this date's have come.
  const { currentData: day, error: dayFault } = useDayQuery({ storeId, date });

  const views = useMemo(() => {
    if (!units.data || !tasks.data || !day) return undefined;
    return recordItems({ store, units: units.data, tasks: tasks.data }, date, day, now, room);
  }, [store, units.data, tasks.data, date, day, now, room]);
  // An entry that is filed under the day before and set aside under this one is in both.
  const logged = useMemo(() => (day ? [...entriesNotIn(day.dayBefore, day.items), ...day.items] : []), [day]);
  return { views, logged, problem: (dayFault ?? units.error ?? tasks.error)?.message };
}
