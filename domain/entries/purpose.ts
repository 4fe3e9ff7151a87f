import { isOpen, type Slot } from '../schedule';
import { MINUTE } from '../time';
import type { Filing } from '../wire/log';
import { correctableUntil, type LoggedReading } from './correction';
import { noteDeadline } from './reading';
import { RECHECK_AFTER } from './unsafeRuns';

/** What a temperature is entered for: a due check, an extra reading (which a recheck is), or a correction. */
export type ReadingPurpose = { slot: Slot } | { unitId: string } | { correct: LoggedReading };

/** A unit's name and range, as they count for one reading. */
export type MeasuredUnit = NonNullable<Filing['unit']>;

/** `loggedAt` is the first tap on Save. */
type Saved = ReadingPurpose & { loggedAt: number };

export function purposeId(purpose: ReadingPurpose): string {
  if ('slot' in purpose) return purpose.slot.id;
  return 'unitId' in purpose ? purpose.unitId : purpose.correct.submissionId;
}

export function canEnter(purpose: ReadingPurpose, now: number): boolean {
  if ('slot' in purpose) return isOpen(purpose.slot, now);
  return 'unitId' in purpose || now < correctableUntil(purpose.correct);
}

/**
 * When an unsafe value goes to head office without its corrective action. With no window to go by, that is the minute
 * in which its recheck falls due.
 */
export function actionDeadline(saved: Saved): number {
  return 'slot' in saved ? noteDeadline(saved.slot) : Math.floor(saved.loggedAt / MINUTE) * MINUTE + RECHECK_AFTER;
}

/** A saved value can be replaced or taken back only while it has not gone, and another could take its place. */
export function canChange(saved: Saved, now: number): boolean {
  return canEnter(saved, now) && now < actionDeadline(saved);
}
