import { SET_ASIDE_REASONS, subjectOf } from '@storelog/domain/entries/wording';
import { parseSlotId } from '@storelog/domain/schedule';
import { setAsideOn, type AsideEntry } from '../entries/setAside';
import { correctionCell, timeCell, yesNoCell, type CsvLayout } from './csvExport';

/** What the other files cannot show, such as an unsafe reading behind a Missed or behind another tablet's. */
export const SET_ASIDE_CSV: CsvLayout<AsideEntry> = {
  name: 'set-aside',
  recordsOn: (queries, { store }, date) => setAsideOn(queries, store.id, date),
  timeOf: (entry) => entry.at,
  columns: {
    Date: (entry) => entry.localDate,
    Log: (entry) => ('valueC' in entry ? 'Temperature' : 'Cleaning'),
    'Check time or period': ({ recordId, period }) => parseSlotId(recordId)?.checkTime ?? period,
    'Unit or task': subjectOf,
    Reason: (entry) => SET_ASIDE_REASONS[entry.setAside],
    'Reading °C': (entry) => ('valueC' in entry ? entry.valueC : null),
    'Out of range': (entry) => ('valueC' in entry ? yesNoCell(entry.outOfRange) : null),
    'Corrective action': (entry) => ('valueC' in entry ? entry.correctiveAction : null),
    'Staff name': (entry) => entry.staffName,
    'Logged at': (entry, zone) => timeCell(zone, entry.at),
    'Received at': (entry, zone) => timeCell(zone, entry.receivedAt),
    'Clock correction (minutes)': (entry) => correctionCell(entry.clockCorrectionMs),
  },
};
