import { weekdayOf, weekKeyOf } from '@storelog/domain/calendar';
import { periodByKey } from '@storelog/domain/cleaning';
import { firstDateOf } from '@storelog/domain/entries/pages';
import { cleaningIn } from '@storelog/domain/entries/story';
import type { CleaningRecord } from '@storelog/domain/records';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import { itemsOn } from '../entries/log';
import { timeCell, type CsvLayout } from './csvExport';
import { ARRIVAL_COLUMNS, positionsOf, statusCell } from './csvColumns';

export const CLEANING_CSV: CsvLayout<CleaningRecord> = {
  name: 'cleaning',
  /** Each week that the range touches is listed once, under the first of its days that is in the range. */
  async recordsOn(queries, { store, tasks, from }, dates) {
    const periods = dates.flatMap((date) => (date === from || weekdayOf(date) === 1 ? [weekKeyOf(date), date] : date));
    const positions = positionsOf(tasks);
    return [...cleaningIn(await itemsOn(queries, store.id, periods)).values()].sort(
      (a, b) =>
        periods.indexOf(a.periodKey) - periods.indexOf(b.periodKey) ||
        positions.get(a.taskId)! - positions.get(b.taskId)!,
    );
  },
  timeOf: (record, store) => record.doneAt ?? periodByKey(store, record.periodKey).endsAt,
  columns: {
    Period: (record) => record.periodKey,
    'First day': (record) => firstDateOf(record.periodKey),
    Task: (record) => record.taskName,
    Frequency: (record) => FREQUENCY_NAMES[record.frequency],
    Status: statusCell,
    'Done by': (record) => record.doneBy,
    'Done at': (record, zone) => timeCell(zone, record.doneAt),
    ...ARRIVAL_COLUMNS,
    Reason: (record) => record.reason,
  },
};
