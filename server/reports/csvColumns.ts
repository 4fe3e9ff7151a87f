import { missedMarkFor, SERVER_DEVICE } from '@storelog/domain/entries/missed';
import type { Story } from '@storelog/domain/entries/story';
import type { Outcome } from '@storelog/domain/records';
import type { Filing } from '@storelog/domain/wire/log';
import { correctionCell, timeCell, yesNoCell, type CsvLayout } from './csvExport';

/** A miss as the next sweep will store it. */
export function unswept(filing: Filing): Story {
  return [missedMarkFor(filing, SERVER_DEVICE, null)];
}

export function statusCell(record: Outcome): string {
  return record.status === 'done' ? 'Done' : 'Missed';
}

/** How a check or a cleaning record reached head office. */
export const ARRIVAL_COLUMNS: CsvLayout<Outcome>['columns'] = {
  'Received at': (record, zone) => timeCell(zone, record.receivedAt),
  'Replaced a missed record': (record) => yesNoCell(record.wasMissed),
  'Clock correction (minutes)': (record) => correctionCell(record.clockCorrectionMs),
};
