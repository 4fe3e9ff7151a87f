import {
  checkTimeOf,
  KIND_NAMES,
  NO_READING_NAMES,
  SET_ASIDE_REASONS,
  subjectOf,
} from '@storelog/domain/entries/wording';
import type { ListedEntry } from '@storelog/domain/wire/log';
import { entriesOnDates } from '../entries/log';
import { correctionCell, timeCell, yesNoCell, type CsvLayout } from './csvExport';

function entryColumns(whySetAside: string): CsvLayout<ListedEntry>['columns'] {
  return {
    Date: (entry) => entry.localDate,
    Log: (entry) => ('valueC' in entry ? 'Temperature' : 'Cleaning'),
    'Check time or period': (entry) => ('valueC' in entry ? (checkTimeOf(entry) ?? null) : entry.period),
    'Unit or task': subjectOf,
    [whySetAside]: (entry) => entry.setAside && SET_ASIDE_REASONS[entry.setAside],
    'Reading °C': (entry) => ('valueC' in entry ? entry.valueC : null),
    'Out of range': (entry) => ('valueC' in entry && entry.valueC !== null ? yesNoCell(entry.outOfRange) : null),
    'Corrective action': (entry) => ('valueC' in entry ? entry.correctiveAction : null),
    'Staff name': (entry) => entry.staffName,
    'Logged at': (entry, zone) => timeCell(zone, entry.at),
    'Received at': (entry, zone) => timeCell(zone, entry.receivedAt),
    'Clock correction (minutes)': (entry) => correctionCell(entry.clockCorrectionMs),
    Entry: (entry) => KIND_NAMES[entry.kind],
    'No reading': (entry) => ('noReading' in entry && entry.noReading ? NO_READING_NAMES[entry.noReading] : null),
    'Reason given': (entry) => ('reason' in entry ? entry.reason : null),
    'Entry ID': (entry) => entry.submissionId,
    'Corrects or undoes': (entry) => ('of' in entry ? entry.of : null),
  };
}

/** Everything that staff entered, as they entered it and in order of arrival. */
export const ENTRIES_CSV: CsvLayout<ListedEntry> = {
  name: 'entries',
  recordsOn: (queries, { store }, dates) => entriesOnDates(queries, store.id, dates),
  timeOf: (entry) => entry.at,
  columns: entryColumns('Set aside'),
};

export const SET_ASIDE_CSV: CsvLayout<ListedEntry> = {
  name: 'set-aside',
  /** Few days have any, and reading all the others would leave a chain's file silent for minutes. */
  async recordsOn(queries, { store }, dates) {
    const pages = await queries
      .selectFrom('pages')
      .select('period')
      .where('period', 'in', dates)
      .where('store_id', '=', store.id)
      .where('setAside', '>', 0)
      .orderBy('period')
      .execute();
    if (pages.length === 0) return [];
    const entries = await entriesOnDates(
      queries,
      store.id,
      pages.map(({ period }) => period),
    );
    return entries.filter(({ setAside }) => setAside);
  },
  timeOf: (entry) => entry.at,
  columns: entryColumns('Reason'),
};
