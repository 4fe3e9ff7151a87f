import { createSelector } from '@reduxjs/toolkit';
import { slotIn } from '@storelog/domain/entries/filing';
import { noteDeadline } from '@storelog/domain/entries/reading';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { isOpen, type Slot } from '@storelog/domain/schedule';
import { noteRule, readingValueRule, staffNameRule, type Entry } from '@storelog/domain/wire/entries';
import { optional } from '@storelog/domain/wire/fields';
import { selectHeld } from '../selectors';
import type { AppThunk } from '../store';
import { checked } from './checked';
import { TOO_LATE_TO_UNDO, withdraw } from '../queue/enqueue';
import { enter, hold } from './enter';

export interface ReadingInput {
  slot: Slot;
  valueC: number;
  staffName: string;
  correctiveAction?: string | null;
  /** The first tap on Save. */
  loggedAt: number;
  submissionId: string;
}

function readingFrom(input: ReadingInput, deviceId: string): Entry {
  const { slot, loggedAt: at, submissionId } = input;
  if (!isOpen(slot, at)) throw new Error('Not saved: this check can be logged only in the hour after it is due.');
  const typed = {
    valueC: checked(readingValueRule, input.valueC),
    staffName: checked(staffNameRule, input.staffName),
    correctiveAction: checked(optional(noteRule), input.correctiveAction),
  };
  return { kind: 'reading', submissionId, deviceId, at, slotId: slot.id, ...typed };
}

/**
 * Takes the place of a held reading with the same id. Once that has gone without its corrective action, head office
 * would take the same id for a resend, so the action follows as an entry of its own. Past the deadline that entry has
 * the time at which it was finished, and is set aside.
 */
export function logReading(
  input: ReadingInput,
): AppThunk<{ first: TempCheck | CleaningRecord | undefined; isLate: boolean }> {
  return async (dispatch, _, { deviceId, newId, now, rows }) => {
    const reading = readingFrom(input, deviceId);
    const isLate = now() >= noteDeadline(input.slot);
    const submissionId = isLate || rows.isClosed(input.submissionId) ? newId() : input.submissionId;
    const record = await dispatch(enter({ ...reading, submissionId, at: isLate ? now() : reading.at }));
    const isAnothers = record?.submissionId && ![submissionId, input.submissionId].includes(record.submissionId);
    return { first: isAnothers ? record : undefined, isLate };
  };
}

/** Keeps a reading while its corrective action is typed. If that is never finished, the value is sent without it. */
export function holdReading(input: ReadingInput): AppThunk<ReadingInput> {
  return async (dispatch, _, { deviceId, newId, rows }) => {
    const reading = rows.isClosed(input.submissionId) ? { ...input, submissionId: newId() } : input;
    await dispatch(hold(readingFrom({ ...reading, correctiveAction: null }, deviceId), noteDeadline(reading.slot)));
    return reading;
  };
}

/** Only while the window is open, when another reading can still take its place. */
export function withdrawReading({ slot, submissionId }: ReadingInput): AppThunk {
  return async (dispatch, _, { now }) => {
    if (!isOpen(slot, now())) throw new Error(TOO_LATE_TO_UNDO);
    await dispatch(withdraw(submissionId));
  };
}

/** The readings that await a corrective action, as they were entered. */
export const selectHeldReadings = createSelector([selectHeld], (held) =>
  held.flatMap((write): ReadingInput[] => {
    if (write.kind !== 'entry' || write.entry.kind !== 'reading') return [];
    const { valueC, staffName, at: loggedAt, submissionId } = write.entry;
    const slot = slotIn(write.entry);
    return slot && valueC !== null ? [{ slot, valueC, staffName, loggedAt, submissionId }] : [];
  }),
);
