import { mondayOfWeek, weekdayOf, weekKeyOf } from '@storelog/domain/calendar';
import type { CleaningRecord } from '@storelog/domain/records';
import { FREQUENCY_NAMES } from '@storelog/domain/wording';
import { timeCell, type CsvLayout } from '../http/csvExport';
import { ARRIVAL_COLUMNS, statusCell } from '../records/csvColumns';
import { recordsJson } from '../records/ledger';

export const CLEANING_CSV: CsvLayout<CleaningRecord> = {
  name: 'cleaning',
  /** Each week that the range touches is listed once, under the first of its days that is in the range. */
  async recordsOn(queries, storeId, date, from) {
    const periods = date === from || weekdayOf(date) === 1 ? [date, weekKeyOf(date)] : [date];
    const records: CleaningRecord[] = JSON.parse(await recordsJson(queries, 'cleaning', storeId, periods));
    return records.sort((a, b) => b.frequency.localeCompare(a.frequency) || a.taskName.localeCompare(b.taskName));
  },
  columns: {
    Period: (record) => record.periodKey,
    'First day': (record) => mondayOfWeek(record.periodKey) ?? record.periodKey,
    Task: (record) => record.taskName,
    Frequency: (record) => FREQUENCY_NAMES[record.frequency],
    Status: statusCell,
    'Done by': (record) => record.doneBy,
    'Done at': (record, store) => timeCell(store, record.doneAt),
    ...ARRIVAL_COLUMNS,
  },
};
