import { isOwed, type Period } from './cleaning';
import { needsNote } from './readings';
import type { Reading } from './records';
import type { Slot } from './schedule';
import type { CleaningTask, StoreTimeline, Unit } from './setup';
import { MINUTE } from './time';

// Whether head office takes a write as the record. The server asks these after it has ruled out a conflict.

const CLOCK_SKEW = 5 * MINUTE;

export type RefusalCode = 'outside_window' | 'not_scheduled' | 'note_required' | 'too_early';

export const REFUSALS: Record<RefusalCode, string> = {
  outside_window: 'It was logged outside the time allowed for it.',
  not_scheduled: 'It was not on the schedule at that time.',
  note_required: 'The reading is out of range and has no corrective action.',
  too_early: 'It cannot be marked missed before its time is up.',
};

export function isClockWrong(differenceMs: number): boolean {
  return Math.abs(differenceMs) > CLOCK_SKEW;
}

export interface TrueTime {
  at: number;
  clockCorrectionMs: number;
}

/** A tablet's time by the server's clock. `deviceTime` is the tablet's clock at sending, if it can vouch for it. */
export function trueTime(claimed: number, deviceTime: number | null, now: number): TrueTime {
  const difference = deviceTime === null ? 0 : now - deviceTime;
  const shifted = isClockWrong(difference) ? claimed + difference : claimed;
  const at = shifted > now + CLOCK_SKEW ? now : Math.max(0, shifted);
  return { at, clockCorrectionMs: at - claimed };
}

function isOnTime(at: number, opensAt: number, closesAt: number): boolean {
  return opensAt - CLOCK_SKEW <= at && at < closesAt + CLOCK_SKEW;
}

/** Until when a corrective action may be finished, once Save was tapped inside the window. */
export function noteDeadline(slot: Slot): number {
  return slot.windowEndsAt + CLOCK_SKEW;
}

export function readingRefusal(slot: Slot | undefined, unit: Unit, reading: Reading): RefusalCode | null {
  if (!slot) return 'not_scheduled';
  if (!isOnTime(reading.loggedAt, slot.dueAt, slot.windowEndsAt)) return 'outside_window';
  return !reading.correctiveAction && needsNote(reading.valueC, unit, slot.dueAt) ? 'note_required' : null;
}

export function missedCheckRefusal(slot: Slot | undefined, now: number): RefusalCode | null {
  if (!slot) return 'not_scheduled';
  return now < slot.windowEndsAt ? 'too_early' : null;
}

/** Work that was done is recorded even if the period turns out not to be owed. */
export function cleaningRefusal(period: Period, doneAt: number): RefusalCode | null {
  return isOnTime(doneAt, period.startsAt, period.endsAt) ? null : 'outside_window';
}

export function missedCleaningRefusal(
  store: StoreTimeline,
  task: CleaningTask,
  period: Period,
  now: number,
): RefusalCode | null {
  if (now < period.endsAt) return 'too_early';
  return isOwed(store, task, period) ? null : 'not_scheduled';
}
