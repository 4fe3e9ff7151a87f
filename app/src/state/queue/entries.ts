import { noteDeadline } from '@storelog/domain/acceptance';
import type { TaskPeriod } from '@storelog/domain/cleaning';
import { doneCheck, doneCleaning, NOT_ARRIVED, type CleaningRecord, type TempCheck } from '@storelog/domain/records';
import { isOpen, type Slot } from '@storelog/domain/schedule';
import { newVisit, type VisitPublic } from '@storelog/domain/visits';
import { optional, type Rule } from '@storelog/domain/wire/fields';
import { noteRule, readingValueRule, staffNameRule } from '@storelog/domain/wire/records';
import { visitBody, type VisitorForm } from '@storelog/domain/wire/visits';
import { enqueue } from './enqueue';
import { nameUsed } from '../session/names';
import { noticeRaised } from './notices';
import { secondEntryText, type Write } from './queueEntry';
import { selectChecks, selectCleaning, selectSetup, selectVisits } from '../selectors';
import type { AppThunk } from '../store';

// What people enter. Each thunk resolves once its entry is on disk, or rejects with an error that is fit to show.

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

function readingRecord(input: ReadingInput, deviceId: string, now: number): TempCheck {
  const { slot, loggedAt, submissionId } = input;
  if (!isOpen(slot, loggedAt)) throw new Error('Not saved: this check can be logged only in the hour after it is due.');
  if (now >= noteDeadline(slot)) throw new Error('The time for finishing this check is up.');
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

export function logReading(input: ReadingInput): AppThunk {
  return async (dispatch, getState, { deviceId, now }) => {
    const record = readingRecord(input, deviceId, now());
    const first = selectChecks(getState()).get(record.id);
    await dispatch(saveWork({ kind: 'check', record }, input.submissionId, input.staffName, first));
  };
}

/** Keeps a reading while its corrective action is typed. If that is never finished, the value is sent without it. */
export function holdReading(input: ReadingInput): AppThunk {
  return async (dispatch, _, { deviceId, now }) => {
    const record = readingRecord({ ...input, correctiveAction: null }, deviceId, now());
    await dispatch(enqueue({ kind: 'check', record }, input.submissionId, noteDeadline(input.slot)));
  };
}

export function withdrawReading(submissionId: string): AppThunk {
  return (_, __, { rows }) =>
    rows.withdraw(submissionId).catch(() => {
      throw new Error('The reading could not be taken back: this tablet’s storage is not working. Try again.');
    });
}

export function markDone({ taskPeriod, doneBy }: { taskPeriod: TaskPeriod; doneBy: string }): AppThunk {
  return async (dispatch, getState, { deviceId, newId, now }) => {
    const completion = { submissionId: newId(), doneBy: checked(staffNameRule, doneBy), doneAt: now(), deviceId };
    if (completion.doneAt >= taskPeriod.endsAt) throw new Error('Not saved: the time for this task is up.');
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

export function checkOutVisitor(visit: VisitPublic): AppThunk {
  return async (dispatch, getState, { newId, now }) => {
    const current = selectVisits(getState()).find(({ id }) => id === visit.id) ?? visit;
    if (current.outAt !== null) return;
    // The tablet's own time is sent even if it precedes `inAt`, so that the server can correct a slow clock.
    const record = { ...current, outAt: now() };
    await dispatch(enqueue({ kind: 'checkOut', record }, newId()));
  };
}
