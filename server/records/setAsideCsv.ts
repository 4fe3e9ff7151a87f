import { parseCleaningId } from '@storelog/domain/cleaning';
import { parseSlotId } from '@storelog/domain/schedule';
import { enteredBy, type SetAsideEntry } from '@storelog/domain/wire/answers';
import { SET_ASIDE_REASONS } from '@storelog/domain/wording';
import { correctionCell, timeCell, yesNoCell, type CsvLayout } from '../http/csvExport';
import { setAsideOn } from './setAside';

/** What the other files cannot show, such as an unsafe reading behind a Missed or behind another tablet's. */
export const SET_ASIDE_CSV: CsvLayout<SetAsideEntry> = {
  name: 'set-aside',
  recordsOn: (queries, { store }, date) => setAsideOn(queries, store.id, date),
  timeOf: (entry) => enteredBy(entry).at,
  columns: {
    Date: (entry) => entry.localDate,
    Log: (entry) => (entry.kind === 'check' ? 'Temperature' : 'Cleaning'),
    'Check time or period': ({ kind, recordId }) =>
      kind === 'check' ? parseSlotId(recordId)!.checkTime : parseCleaningId(recordId)!.periodKey,
    'Unit or task': (entry) => entry.subject,
    Reason: (entry) => SET_ASIDE_REASONS[entry.reason],
    'Reading °C': (entry) => (entry.kind === 'check' ? entry.sent.valueC : null),
    'Out of range': (entry) => (entry.kind === 'check' ? yesNoCell(entry.outOfRange) : null),
    'Corrective action': (entry) => (entry.kind === 'check' ? entry.sent.correctiveAction : null),
    'Staff name': (entry) => enteredBy(entry).name,
    'Logged at': (entry, zone) => timeCell(zone, enteredBy(entry).at),
    'Received at': (entry, zone) => timeCell(zone, entry.receivedAt),
    'Clock correction (minutes)': (entry) => correctionCell(entry.clockCorrectionMs),
  },
};
