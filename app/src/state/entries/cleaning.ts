import type { TaskPeriod } from '@storelog/domain/cleaning';
import { reasonRule, staffNameRule, type Entry } from '@storelog/domain/wire/entries';
import { cleaningOf, isEntry, type Story } from '@storelog/domain/entries/story';
import { noticeRaised } from '../queue/notices';
import { selectStory } from '../selectors';
import type { AppThunk, RootState, TabletContext } from '../store';
import { checked } from './checked';
import { enter } from './enter';

// Each entry is sent however late it is, and head office judges it. Where someone else's entry changes what it comes to,
// a notice says so.

function signed(
  name: string,
  { deviceId, newId, now }: TabletContext,
): Pick<Entry, 'submissionId' | 'deviceId' | 'staffName' | 'at'> {
  return { submissionId: newId(), deviceId, staffName: checked(staffNameRule, name), at: now() };
}

function selectTaskStory(state: RootState, { periodKey, id }: TaskPeriod): Story {
  return selectStory(state, { period: periodKey, recordId: id });
}

/** Resolves with the entry's id, or with null if someone else was first. */
export function markDone({ taskPeriod, doneBy }: { taskPeriod: TaskPeriod; doneBy: string }): AppThunk<string | null> {
  return async (dispatch, _, context) => {
    const entry = { kind: 'cleaning', recordId: taskPeriod.id, ...signed(doneBy, context) } as const;
    const record = await dispatch(enter(entry));
    return record?.submissionId && record.submissionId !== entry.submissionId ? null : entry.submissionId;
  };
}

interface TaskInput {
  taskPeriod: TaskPeriod;
  staffName: string;
}

/** `of` is the id of the entry to undo. Resolves false if the task stays done. */
export function undoDone({ taskPeriod, staffName, of }: TaskInput & { of: string }): AppThunk<boolean> {
  return async (dispatch, getState, context) => {
    const entry = { kind: 'undo', of, ...signed(staffName, context) } as const;
    const undone = selectTaskStory(getState(), taskPeriod)
      .filter(isEntry)
      .find(({ submissionId }) => submissionId === of);
    if (!undone) throw new Error('Not undone: this task has changed. Close it and open it again.');
    await dispatch(enter(entry, undone));
    const record = cleaningOf(selectTaskStory(getState(), taskPeriod));
    if (record?.doneBy && record.submissionId !== of) {
      const text = `${record.taskName} is still done, because ${record.doneBy} also marked it. ${undone.staffName}’s entry is undone.`;
      dispatch(noticeRaised({ key: entry.submissionId, storeId: record.storeId, text }));
    }
    return record?.status !== 'done';
  };
}

/** Resolves false if someone else has done the task. */
export function sayCouldNotDo({ taskPeriod, staffName, reason }: TaskInput & { reason: string }): AppThunk<boolean> {
  return async (dispatch, getState, context) => {
    const entry = { recordId: taskPeriod.id, reason: checked(reasonRule, reason), ...signed(staffName, context) };
    await dispatch(enter({ kind: 'could_not_do', ...entry }));
    const record = cleaningOf(selectTaskStory(getState(), taskPeriod));
    if (record?.doneBy) {
      const text = `${record.taskName} is already done by ${record.doneBy}. The reason is kept for head office.`;
      dispatch(noticeRaised({ key: entry.submissionId, storeId: record.storeId, text }));
    }
    return record?.status !== 'done';
  };
}
