import type { NoReading } from '../readings';
import { parseSlotId } from '../schedule';
import type { LoggedEntry, SetAsideReason } from '../wire/log';
import { celsiusText } from '../wording';

export const SET_ASIDE_REASONS: Record<SetAsideReason, string> = {
  already_logged: 'Already logged',
  outside_window: 'Outside its time',
  not_scheduled: 'Not scheduled',
  note_required: 'No corrective action',
  not_found: 'Unknown to head office',
  wrong_clock: 'Dated in the future',
};

export const REFUSALS: Record<SetAsideReason | 'too_early', string> = {
  already_logged: 'It was already logged.',
  outside_window: 'It was logged outside the time allowed for it.',
  not_scheduled: 'It was not on the schedule at that time.',
  note_required: 'The reading is out of range and has no corrective action.',
  not_found: 'This store has no such unit, task or entry.',
  wrong_clock: 'It was dated in the future, while the server’s clock was wrong.',
  too_early: 'It cannot be marked missed before its time is up.',
};

export const NO_READING_NAMES: Record<NoReading, string> = {
  defrost: 'Defrosting',
  not_in_use: 'Not in use',
  out_of_order: 'Out of order',
};

export const KIND_NAMES: Record<LoggedEntry['kind'], string> = {
  reading: 'Reading',
  extra: 'Extra reading',
  correction: 'Correction',
  cleaning: 'Cleaning',
  undo: 'Undo',
  could_not_do: 'Could not do',
};

/** The temperature, or why there is none. */
export function valueText({ valueC, noReading }: { valueC: number | null; noReading?: NoReading | null }): string {
  return noReading ? NO_READING_NAMES[noReading] : celsiusText(valueC!);
}

/** The name of the entry's unit or task. */
export function subjectOf(entry: LoggedEntry): string {
  return entry.unit?.unitName ?? entry.task?.taskName ?? ('valueC' in entry ? 'Unknown unit' : 'Unknown task');
}

/** The time of the check that an entry is about, if it is about one. */
export function checkTimeOf({ recordId }: LoggedEntry): string | undefined {
  return parseSlotId(recordId)?.checkTime;
}

export function entryText(entry: LoggedEntry): string {
  if (entry.kind === 'cleaning') return `${subjectOf(entry)} (done by ${entry.staffName})`;
  const what = entry.kind === 'reading' ? `${checkTimeOf(entry)} check` : KIND_NAMES[entry.kind].toLowerCase();
  return `${subjectOf(entry)}, ${what} (${'valueC' in entry ? `${valueText(entry)} ` : ''}by ${entry.staffName})`;
}
