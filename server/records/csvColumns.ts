import { correctionCell, timeCell, yesNoCell, type CsvLayout } from '../http/csvExport';
import type { LedgerRecord } from './ledger';

export function statusCell(record: LedgerRecord): string {
  return record.status === 'done' ? 'Done' : 'Missed';
}

/** How a check or a cleaning record reached head office. */
export const ARRIVAL_COLUMNS: CsvLayout<LedgerRecord>['columns'] = {
  'Received at': (record, zone) => timeCell(zone, record.receivedAt),
  'Replaced a missed record': (record) => yesNoCell(record.wasMissed),
  'Clock correction (minutes)': (record) => correctionCell(record.clockCorrectionMs),
};
