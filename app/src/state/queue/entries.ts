import { createSelector } from '@reduxjs/toolkit';
import type { TaskPeriod } from '@storelog/domain/cleaning';
import { slotIn } from '@storelog/domain/entries/filing';
import { noteDeadline } from '@storelog/domain/entries/reading';
import { recordOf } from '@storelog/domain/entries/story';
import { asQueued } from '@storelog/domain/entries/verdict';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { isOpen, type Slot } from '@storelog/domain/schedule';
import { noteRule, readingValueRule, staffNameRule, type Entry } from '@storelog/domain/wire/entries';
import { optional } from '@storelog/domain/wire/fields';
import { selectHeld, selectStory } from '../selectors';
import { nameUsed } from '../session/names';
import type { AppThunk } from '../store';
import { checked, loadedSetup } from './checked';
import { enqueue, TOO_LATE_TO_UNDO, withdraw } from './enqueue';
import { tellIfSetAside } from './notices';

// What staff enter. Each thunk resolves once its entry is on disk, or rejects with an error that is fit to show.

export interface ReadingInput {
  slot: Slot;
  valueC: number;
  staffName: string;
  correctiveAction?: string | null;
  /** The first tap on Save. */
  loggedAt: number;
  submissionId: string;
}

/**
 * Queues an entry of any kind, and gives its record as it then stands. A second entry for a record is sent all the
 * same, so that head office sees both.
 */
function enter(entered: Entry): AppThunk<TempCheck | CleaningRecord | undefined> {
  return async (dispatch, getState, { now }) => {
    const entry = asQueued(entered, loadedSetup(getState()));
    await dispatch(enqueue({ kind: 'entry', entry }, entry.submissionId));
    dispatch(nameUsed({ name: entry.staffName, at: now() }));
    const story = selectStory(getState(), entry);
    // Any other verdict can turn on head office's clock and set-up, so word of it waits for the answer.
    if (recordOf(story)?.status === 'done') tellIfSetAside(dispatch, entry, story);
    return recordOf(story);
  };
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
  return async (dispatch, getState, { deviceId, newId, rows }) => {
    const reading = rows.isClosed(input.submissionId) ? { ...input, submissionId: newId() } : input;
    const entry = asQueued(readingFrom({ ...reading, correctiveAction: null }, deviceId), loadedSetup(getState()));
    await dispatch(enqueue({ kind: 'entry', entry }, reading.submissionId, noteDeadline(reading.slot)));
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
    return slot ? [{ slot, valueC, staffName, loggedAt, submissionId }] : [];
  }),
);

/** It is sent however late it is, and head office judges it. Resolves false if someone else was first. */
export function markDone({ taskPeriod, doneBy }: { taskPeriod: TaskPeriod; doneBy: string }): AppThunk<boolean> {
  return async (dispatch, _, { deviceId, newId, now }) => {
    const signed = { submissionId: newId(), deviceId, staffName: checked(staffNameRule, doneBy), at: now() };
    const record = await dispatch(enter({ kind: 'cleaning', recordId: taskPeriod.id, ...signed }));
    return !record?.submissionId || record.submissionId === signed.submissionId;
  };
}
