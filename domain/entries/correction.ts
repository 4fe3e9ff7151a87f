import { isOnTime } from '../clocks';
import { isOutOfRange } from '../readings';
import type { TempCheck } from '../records';
import type { StoreSetup } from '../setup';
import { DAY } from '../time';
import type { EntryOf } from '../wire/entries';
import type { ListedEntry, LoggedEntry, LogItem, Verdict } from '../wire/log';
import { filingBeside } from './filing';
import { noteRefusal } from './reading';

/** A check's reading or an extra one. Either may be a No reading. */
export type LoggedReading = Extract<LoggedEntry, { kind: 'reading' | 'extra' }>;

export function isReading(item: LogItem): item is LoggedReading {
  return item.kind === 'reading' || item.kind === 'extra';
}

export type ValuedEntry = Extract<ListedEntry, { kind: 'reading' | 'extra' | 'correction' }>;

/** The `submissionId` of the reading that an entry is, or corrects. */
export function readingIdOf(entry: ValuedEntry): string {
  return entry.kind === 'correction' ? entry.of : entry.submissionId;
}

export function correctableUntil(reading: Pick<LoggedEntry, 'at'>): number {
  return reading.at + DAY;
}

export function correctionVerdict(
  correction: EntryOf<'correction'>,
  named: LoggedEntry,
  { units }: StoreSetup,
): Verdict {
  const refused = (refusal: Verdict['refusal']): Verdict => ({ ...filingBeside(named), refusal });
  if (!isReading(named) || named.valueC === null) return refused('not_scheduled');
  const unit = units.find(({ id }) => id === named.unit?.unitId);
  if (!unit) return refused('not_found');
  if (!isOnTime(correction.at, named.at, correctableUntil(named))) return refused('outside_window');
  return refused(noteRefusal(correction, unit, named.slot?.dueAt ?? named.at));
}

export type Corrected = Pick<TempCheck, 'valueC' | 'noReading' | 'outOfRange' | 'correctiveAction' | 'corrections'>;

/** The latest correction by its own time gives the value. One with no corrective action leaves the action as it was. */
export function corrected(reading: LoggedReading, story: LogItem[]): Corrected {
  const changes = story
    .filter((item) => item.kind === 'correction')
    .filter(({ of, refusal }) => of === reading.submissionId && !refusal)
    .sort((a, b) => a.at - b.at);
  let { valueC, correctiveAction } = reading;
  const corrections: Corrected['corrections'] = [];
  for (const change of changes) {
    const { reason, staffName, at } = change;
    corrections.push({ fromC: valueC!, toC: change.valueC, reason, staffName, at });
    valueC = change.valueC;
    correctiveAction = change.correctiveAction ?? correctiveAction;
  }
  const outOfRange = valueC !== null && reading.unit !== undefined && isOutOfRange(valueC, reading.unit);
  return { valueC, noReading: reading.noReading ?? null, outOfRange, correctiveAction, corrections };
}
