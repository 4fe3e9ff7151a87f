import { mondayOfWeek, weekdayOf, weekKeyOf } from '@storelog/domain/calendar';
import { periodByKey } from '@storelog/domain/cleaning';
import { missedCleaning, SERVER_DEVICE, standingRecords, type CleaningRecord } from '@storelog/domain/records';
import { cleaningLines } from '@storelog/domain/statuses';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import { timeCell, type CsvLayout } from '../http/csvExport';
import { ARRIVAL_COLUMNS, statusCell } from '../records/csvColumns';
import { recordsJson } from '../records/ledger';

export const CLEANING_CSV: CsvLayout<CleaningRecord> = {
  name: 'cleaning',
  /** Each week that the range touches is listed once, under the first of its days that is in the range. */
  async recordsOn(queries, { store, tasks, from, now }, date) {
    const periods = date === from || weekdayOf(date) === 1 ? [weekKeyOf(date), date] : [date];
    const stored: CleaningRecord[] = JSON.parse(await recordsJson(queries, 'cleaning', store.id, periods));
    return periods
      .flatMap((key) => cleaningLines(store, tasks, periodByKey(store, key), standingRecords(stored), now))
      .flatMap(
        ({ taskPeriod, status, record }) =>
          record ?? (status === 'missed' ? missedCleaning(taskPeriod, SERVER_DEVICE, null) : []),
      );
  },
  timeOf: (record, store) => record.doneAt ?? periodByKey(store, record.periodKey).endsAt,
  columns: {
    Period: (record) => record.periodKey,
    'First day': (record) => mondayOfWeek(record.periodKey) ?? record.periodKey,
    Task: (record) => record.taskName,
    Frequency: (record) => FREQUENCY_NAMES[record.frequency],
    Status: statusCell,
    'Done by': (record) => record.doneBy,
    'Done at': (record, zone) => timeCell(zone, record.doneAt),
    ...ARRIVAL_COLUMNS,
  },
};
