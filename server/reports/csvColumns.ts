import type { Outcome } from '@storelog/domain/records';
import { correctionCell, timeCell, yesNoCell, type CsvLayout } from './csvExport';

/** Where each of a store's units or tasks comes in the round. */
export function positionsOf(items: { id: string }[]): Map<string, number> {
  return new Map(items.map(({ id }, position) => [id, position]));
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
