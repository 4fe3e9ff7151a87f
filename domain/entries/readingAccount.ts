import { isOnTime } from '../clocks';
import type { LogItem } from '../wire/log';
import { correctableUntil, readingIdOf, type LoggedReading, type ValuedEntry } from './correction';
import { checkOf, entriesIn, readingsIn, type Reading } from './story';
import { isRecheck } from './unitStates';
import { bearsOnRun, correctionsFromUnsafe, endsRun, isUnsafe } from './unsafeRuns';

/** One entry, as a reading's sheet tells it. */
export interface Step {
  entry: ValuedEntry;
  /** It belongs to a later reading of the unit, which followed this one while the unit was unsafe. */
  follows: boolean;
  /** The value that a correction changed. */
  fromC: number | null;
  /** A later correction gave another value. */
  isReplaced: boolean;
}

/** A check's or an extra reading's story, with the rechecks that followed. */
interface ReadingAccount {
  /** The record's reading, or the extra one. A check that is not done has none. */
  reading: Reading | undefined;
  isRecheck: boolean;
  /** The log has a missed mark for the check, which a reading may have replaced. */
  isMarkedMissed: boolean;
  /** In order of time, and never empty. */
  steps: Step[];
}

/** A value that was corrected into range called for rechecks until then. */
function unsafeUntil(reading: Reading): number {
  if (isUnsafe(reading)) return Infinity;
  return correctionsFromUnsafe(reading).at(-1)?.at ?? 0;
}

function rechecksAfter(reading: Reading, ofUnit: Reading[]): Reading[] {
  const until = unsafeUntil(reading);
  const later = ofUnit
    .filter(({ entry }) => reading.entry.at < entry.at && entry.at < until)
    .filter(bearsOnRun)
    .sort((a, b) => a.entry.at - b.entry.at);
  const last = later.findIndex(endsRun);
  return last < 0 ? later : later.slice(0, last + 1);
}

function stepOf(entry: ValuedEntry, reading: Reading | undefined, recordId: string): Step {
  const isCorrection = entry.kind === 'correction';
  const change = isCorrection && reading?.corrections.find(({ at, toC }) => at === entry.at && toC === entry.valueC);
  return {
    entry,
    follows: entry.recordId !== recordId,
    fromC: change && change.fromC !== change.toC ? change.fromC : null,
    isReplaced: (!isCorrection || !entry.refusal) && entry.valueC !== reading?.valueC,
  };
}

/** `items` are pages of the store's log. Undefined if nobody has entered anything about that check. */
export function accountOf(recordId: string, items: LogItem[]): ReadingAccount | undefined {
  const story = items.filter((item) => item.recordId === recordId);
  const unitId = story.find(({ unit }) => unit)?.unit?.unitId;
  const unitItems = items.filter((item) => item.recordId === recordId || (unitId && item.unit?.unitId === unitId));
  const ofUnit = readingsIn(unitItems);
  const own = ofUnit.filter(({ entry }) => entry.recordId === recordId);
  const told = [...own, ...own.flatMap((each) => rechecksAfter(each, ofUnit))];
  const steps = entriesIn(unitItems).flatMap((entry) => {
    if (!('valueC' in entry)) return [];
    const about = readingIdOf(entry);
    const reading = told.find((each) => each.entry.submissionId === about && each.entry.recordId === entry.recordId);
    return reading || entry.recordId === recordId ? stepOf(entry, reading, recordId) : [];
  });
  if (steps.length === 0) return undefined;

  const check = checkOf(story);
  const reading = own.find(({ entry }) => entry.kind === 'extra' || entry.submissionId === check?.submissionId);
  return {
    reading,
    isRecheck: reading !== undefined && isRecheck(reading, ofUnit),
    isMarkedMissed: story.some(({ kind }) => kind === 'missed'),
    steps: steps.sort((a, b) => a.entry.at - b.entry.at),
  };
}

/** The tablet keeps to the 24 hours exactly, but allows for another tablet whose clock is a little ahead. */
export function canCorrect(reading: LoggedReading, now: number): boolean {
  const until = correctableUntil(reading);
  return reading.valueC !== null && reading.unit !== undefined && isOnTime(now, reading.at, until) && now < until;
}
