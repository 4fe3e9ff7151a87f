import type { TempCheck } from '@storelog/domain/records';
import { UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import { timeCell, yesNoCell, type CsvLayout } from '../http/csvExport';
import { ARRIVAL_COLUMNS, statusCell } from '../records/csvColumns';
import { recordsJson } from '../records/ledger';

export const CHECKS_CSV: CsvLayout<TempCheck> = {
  name: 'checks',
  async recordsOn(queries, storeId, date) {
    const checks: TempCheck[] = JSON.parse(await recordsJson(queries, 'checks', storeId, [date]));
    return checks.sort((a, b) => a.dueAt - b.dueAt || a.unitName.localeCompare(b.unitName));
  },
  columns: {
    Date: (check) => check.localDate,
    'Check time': (check) => check.checkTime,
    Unit: (check) => check.unitName,
    Type: (check) => UNIT_TYPE_NAMES[check.unitType],
    'Minimum °C': (check) => check.minC,
    'Maximum °C': (check) => check.maxC,
    Status: statusCell,
    'Reading °C': (check) => check.valueC,
    'Out of range': (check) => (check.status === 'done' ? yesNoCell(check.outOfRange) : null),
    'Corrective action': (check) => check.correctiveAction,
    'Staff name': (check) => check.staffName,
    'Logged at': (check, store) => timeCell(store, check.loggedAt),
    ...ARRIVAL_COLUMNS,
  },
};
