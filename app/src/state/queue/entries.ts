import { createSelector } from '@reduxjs/toolkit';
import { noteDeadline } from '@storelog/domain/acceptance';
import type { TaskPeriod } from '@storelog/domain/cleaning';
import { doneCheck, doneCleaning, NOT_ARRIVED, type CleaningRecord, type TempCheck } from '@storelog/domain/records';
import { isOpen, type Slot } from '@storelog/domain/schedule';
import { SECOND } from '@storelog/domain/time';
import { newVisit, type VisitPublic } from '@storelog/domain/visits';
import { optional, type Rule } from '@storelog/domain/wire/fields';
import { noteRule, readingValueRule, staffNameRule } from '@storelog/domain/wire/records';
import { visitBody, type VisitorForm } from '@storelog/domain/wire/visits';
import { enqueue, TOO_LATE_TO_UNDO, withdraw } from './enqueue';
import { nameUsed } from '../session/names';
import { noticeRaised } from './notices';
import { secondEntryText, type Write } from './queueEntry';
import { selectChecks, selectCleaning, selectHeld, selectSetup, selectVisits } from '../selectors';
import type { AppThunk } from '../store';

// What people enter. Each thunk resolves once its entry is on disk, or rejects with an error that is fit to show.

const UNDO_CHECK_OUT_FOR = 5 * SECOND;

export interface ReadingInput {
  slot: Slot;
  valueC: number;
  staffName: string;
  correctiveAction?: string | null;
  /** The first tap on Save. */
  loggedAt: number;
  submissionId: string;
}

/** Input that the server would call malformed is refused now, while the person is there to mend it. */
function checked<Value>(rule: Rule<Value>, input: unknown): Value {
  const result = rule.safeParse(input);
  if (!result.success) throw new Error(result.error.issues[0].message);
  return result.data;
}

function readingRecord(input: ReadingInput, deviceId: string): TempCheck {
  const { slot, loggedAt, submissionId } = input;
  if (!isOpen(slot, loggedAt)) throw new Error('Not saved: this check can be logged only in the hour after it is due.');
  const reading = {
    valueC: checked(readingValueRule, input.valueC),
    staffName: checked(staffNameRule, input.staffName),
    correctiveAction: checked(optional(noteRule), input.correctiveAction),
  };
  return doneCheck(slot, { ...reading, loggedAt, submissionId, deviceId }, NOT_ARRIVED);
}

/** A second entry for a slot or period is sent all the same, so that head office sees both. */
function saveWork(write: Write, key: string, name: string, first: TempCheck | CleaningRecord | undefined): AppThunk {
  return async (dispatch, _, { now }) => {
    await dispatch(enqueue(write, key));
    dispatch(nameUsed({ name: name.trim(), at: now() }));
    if (first?.status !== 'done' || first.submissionId === key) return;
    dispatch(noticeRaised({ key, storeId: first.storeId, text: secondEntryText(write, first) }));
  };
}

/**
 * Takes the place of a held reading with the same id. Once that has gone without its corrective action, head office
 * would take the same id for a resend, so the action follows as an entry of its own. Past the deadline that entry has
 * the time at which it was finished, and is set aside.
 */
export function logReading(input: ReadingInput): AppThunk<{ first: TempCheck | undefined; isLate: boolean }> {
  return async (dispatch, getState, { deviceId, newId, now, rows }) => {
    const record = readingRecord(input, deviceId);
    const isLate = now() >= noteDeadline(input.slot);
    const submissionId = isLate || rows.isClosed(input.submissionId) ? newId() : input.submissionId;
    const loggedAt = isLate ? now() : input.loggedAt;
    const write: Write = { kind: 'check', record: { ...record, submissionId, loggedAt } };
    const standing = selectChecks(getState()).get(record.id);
    const first = standing?.status === 'done' && standing.submissionId !== input.submissionId ? standing : undefined;
    await dispatch(saveWork(write, submissionId, input.staffName, first));
    return { first, isLate };
  };
}

/** Keeps a reading while its corrective action is typed. If that is never finished, the value is sent without it. */
export function holdReading(input: ReadingInput): AppThunk<ReadingInput> {
  return async (dispatch, _, { deviceId, newId, rows }) => {
    const reading = rows.isClosed(input.submissionId) ? { ...input, submissionId: newId() } : input;
    const record = readingRecord({ ...reading, correctiveAction: null }, deviceId);
    await dispatch(enqueue({ kind: 'check', record }, reading.submissionId, noteDeadline(reading.slot)));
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
  held.flatMap(({ kind, key, record }): ReadingInput[] => {
    if (kind !== 'check') return [];
    const { valueC, staffName, loggedAt } = record;
    return [{ slot: record, valueC: valueC!, staffName: staffName!, loggedAt: loggedAt!, submissionId: key }];
  }),
);

/** Work that a person entered is sent however late it is, and head office judges it. */
export function markDone({ taskPeriod, doneBy }: { taskPeriod: TaskPeriod; doneBy: string }): AppThunk {
  return async (dispatch, getState, { deviceId, newId, now }) => {
    const completion = { submissionId: newId(), doneBy: checked(staffNameRule, doneBy), doneAt: now(), deviceId };
    const record = doneCleaning(taskPeriod, completion, NOT_ARRIVED);
    const first = selectCleaning(getState()).get(taskPeriod.id);
    await dispatch(saveWork({ kind: 'cleaning', record }, completion.submissionId, completion.doneBy, first));
  };
}

export function signInVisitor({
  form,
  signatureSvg,
}: {
  form: VisitorForm;
  signatureSvg: string;
}): AppThunk<VisitPublic> {
  return async (dispatch, getState, { newId, now }) => {
    const setup = selectSetup(getState());
    if (!setup) throw new Error('Not saved: this tablet has not loaded its store yet. Check the Wi-Fi and try again.');
    // The schema keeps only each part's own fields.
    const body = checked(visitBody, {
      public: { ...form, id: newId(), inAt: now() },
      private: { ...form, signatureSvg },
    });
    const record = newVisit(setup.store, body.public, body.private.cardExpiry, NOT_ARRIVED);
    await dispatch(enqueue({ kind: 'visit', record, details: body.private }, record.id));
    return record;
  };
}

/** It counts from the tap. Only its sending waits, for Undo. */
export function checkOutVisitor(visit: VisitPublic): AppThunk {
  return async (dispatch, getState, { newId, now }) => {
    const current = selectVisits(getState()).find(({ id }) => id === visit.id) ?? visit;
    if (current.outAt !== null) return;
    // The tablet's own time is sent even if it precedes `inAt`, so that the server can correct a slow clock.
    const record = { ...current, outAt: now() };
    await dispatch(enqueue({ kind: 'checkOut', record }, newId(), record.outAt + UNDO_CHECK_OUT_FOR));
  };
}

export function undoCheckOut(visitId: string): AppThunk {
  return async (dispatch, getState) => {
    const checkOuts = selectHeld(getState()).filter(({ record }) => record.id === visitId);
    if (checkOuts.length === 0) throw new Error(TOO_LATE_TO_UNDO);
    await Promise.all(checkOuts.map(({ key }) => dispatch(withdraw(key))));
  };
}
