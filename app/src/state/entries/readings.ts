import { actionDeadline, canChange, canEnter, type ReadingPurpose } from '@storelog/domain/entries/purpose';
import { asQueued } from '@storelog/domain/entries/verdict';
import type { Measured } from '@storelog/domain/readings';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { noteRule, readingValueRule, reasonRule, staffNameRule, type Entry } from '@storelog/domain/wire/entries';
import { optional } from '@storelog/domain/wire/fields';
import type { LoggedEntry } from '@storelog/domain/wire/log';
import type { AppThunk } from '../store';
import { checked, loadedSetup } from './checked';
import { TOO_LATE_TO_UNDO, withdraw } from '../queue/enqueue';
import { enter, hold } from './enter';
import { selectReading } from './readingSelectors';

interface Entered extends Measured {
  staffName: string;
  correctiveAction?: string | null;
  /** For a correction. */
  reason?: string;
  /** The first tap on Save. */
  loggedAt: number;
  submissionId: string;
}

export type ReadingInput = ReadingPurpose & Entered;

interface Logged {
  /** The check's record, if someone else's reading was first. */
  first?: TempCheck | CleaningRecord;
  /** It was finished too late to count. */
  isLate: boolean;
}

export function tooLateFor(purpose: ReadingPurpose): string {
  return 'slot' in purpose
    ? 'Too late to save: a check can be logged only in the hour after it is due.'
    : 'Too late to save: a reading can be corrected only for 24 hours.';
}

function entryFrom(input: ReadingInput, deviceId: string): Entry {
  const { loggedAt: at, submissionId, noReading } = input;
  if (!canEnter(input, at)) throw new Error(tooLateFor(input));
  const signed = { submissionId, deviceId, at, staffName: checked(staffNameRule, input.staffName) };
  const common = { ...signed, correctiveAction: checked(optional(noteRule), input.correctiveAction) };
  if ('correct' in input) {
    const typed = { valueC: checked(readingValueRule, input.valueC), reason: checked(reasonRule, input.reason) };
    return { kind: 'correction', of: input.correct.submissionId, ...common, ...typed };
  }
  const measured = noReading ? { valueC: null, noReading } : { valueC: checked(readingValueRule, input.valueC) };
  if ('slot' in input) return { kind: 'reading', slotId: input.slot.id, ...common, ...measured };
  return { kind: 'extra', unitId: input.unitId, ...common, ...measured };
}

/** The reading goes as it was held and the action follows as its correction, so that the value counts once. */
function addLateAction(input: ReadingInput): AppThunk {
  return async (dispatch, getState, { deviceId, newId, now }) => {
    const unfinished = entryFrom({ ...input, correctiveAction: null }, deviceId);
    const queued = asQueued(unfinished, loadedSetup(getState()));
    const gone = selectReading(getState(), queued, input.submissionId);
    // The queue may not have noticed yet that the hold has run out, and a correction must not overtake its reading.
    if (!gone) await dispatch(enter(unfinished));
    const correction: Entry = {
      kind: 'correction',
      submissionId: newId(),
      deviceId,
      at: Math.max(now(), input.loggedAt),
      staffName: unfinished.staffName,
      of: input.submissionId,
      valueC: checked(readingValueRule, input.valueC),
      correctiveAction: checked(noteRule, input.correctiveAction),
      reason: 'Corrective action added later',
    };
    await dispatch(enter(correction, gone ?? queued));
  };
}

/** Takes the place of a held entry with the same id. Once that has gone, head office would take the id for a resend. */
export function logReading(input: ReadingInput): AppThunk<Logged> {
  return async (dispatch, _, { deviceId, newId, now, rows }) => {
    const entry = entryFrom(input, deviceId);
    const isOverdue = now() >= actionDeadline(input);
    const hasGone = isOverdue || rows.isClosed(input.submissionId);
    const isLate = isOverdue && !canEnter(input, now());
    // A hold also ends when the clock is set. A second reading is then in time to make its check done.
    const canStillCount = 'slot' in input && !isOverdue;
    const isCorrectable = entry.kind !== 'correction' && input.valueC !== null;
    if (hasGone && !canStillCount && isCorrectable && input.correctiveAction) {
      await dispatch(addLateAction(input));
      return { isLate };
    }
    const submissionId = hasGone ? newId() : input.submissionId;
    const record = await dispatch(enter({ ...entry, submissionId, at: isOverdue ? now() : entry.at }, namedIn(input)));
    const isAnothers = record?.submissionId && ![submissionId, input.submissionId].includes(record.submissionId);
    return { first: 'slot' in input && isAnothers ? record : undefined, isLate };
  };
}

function namedIn(purpose: ReadingPurpose): LoggedEntry | undefined {
  return 'correct' in purpose ? purpose.correct : undefined;
}

/** Keeps a reading while its corrective action is typed. If that is never finished, the value is sent without it. */
export function holdReading<Input extends ReadingInput>(input: Input): AppThunk<Input> {
  return async (dispatch, _, { deviceId, newId, rows }) => {
    const reading = rows.isClosed(input.submissionId) ? { ...input, submissionId: newId() } : input;
    const unfinished = entryFrom({ ...reading, correctiveAction: null, reason: 'None given' }, deviceId);
    await dispatch(hold(unfinished, actionDeadline(reading), namedIn(reading)));
    return reading;
  };
}

export function withdrawReading(input: ReadingInput): AppThunk {
  return async (dispatch, _, { now }) => {
    if (!canChange(input, now())) throw new Error(TOO_LATE_TO_UNDO);
    await dispatch(withdraw(input.submissionId));
  };
}
