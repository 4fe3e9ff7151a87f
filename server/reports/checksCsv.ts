import { checksIn } from '@storelog/domain/entries/story';
import { NO_READING_NAMES } from '@storelog/domain/entries/wording';
import type { TempCheck } from '@storelog/domain/records';
import { celsiusText, UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import { itemsOn } from '../entries/log';
import { timeCell, yesNoCell, type CsvLayout } from './csvExport';
import { ARRIVAL_COLUMNS, positionsOf, statusCell } from './csvColumns';

export const CHECKS_CSV: CsvLayout<TempCheck> = {
  name: 'checks',
  async recordsOn(queries, { store, units }, dates) {
    const positions = positionsOf(units);
    return [...checksIn(await itemsOn(queries, store.id, dates)).values()].sort(
      (a, b) =>
        dates.indexOf(a.localDate) - dates.indexOf(b.localDate) ||
        a.dueAt - b.dueAt ||
        positions.get(a.unitId)! - positions.get(b.unitId)! ||
        a.checkTime.localeCompare(b.checkTime),
    );
  },
  timeOf: (check) => check.dueAt,
  columns: {
    Date: (check) => check.localDate,
    'Check time': (check) => check.checkTime,
    Unit: (check) => check.unitName,
    Type: (check) => UNIT_TYPE_NAMES[check.unitType],
    'Minimum °C': (check) => check.minC,
    'Maximum °C': (check) => check.maxC,
    Status: statusCell,
    'Reading °C': (check) => check.valueC,
    'Out of range': (check) => (check.valueC === null ? null : yesNoCell(check.outOfRange)),
    'Corrective action': (check) => check.correctiveAction,
    'Staff name': (check) => check.staffName,
    'Logged at': (check, zone) => timeCell(zone, check.loggedAt),
    ...ARRIVAL_COLUMNS,
    'No reading': (check) => check.noReading && NO_READING_NAMES[check.noReading],
    'First reading °C': (check) => check.corrections[0]?.fromC ?? null,
    Corrections: (check, zone) =>
      check.corrections
        .map(
          ({ toC, staffName, at, reason }) =>
            `To ${celsiusText(toC)} by ${staffName} at ${timeCell(zone, at)}: ${reason}`,
        )
        .join('\n'),
  },
};
