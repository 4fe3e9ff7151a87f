import type { TaskPeriod } from '@storelog/domain/cleaning';
import { staffNameRule } from '@storelog/domain/wire/entries';
import type { AppThunk } from '../store';
import { checked } from './checked';
import { enter } from './enter';

/** It is sent however late it is, and head office judges it. Resolves false if someone else was first. */
export function markDone({ taskPeriod, doneBy }: { taskPeriod: TaskPeriod; doneBy: string }): AppThunk<boolean> {
  return async (dispatch, _, { deviceId, newId, now }) => {
    const signed = { submissionId: newId(), deviceId, staffName: checked(staffNameRule, doneBy), at: now() };
    const record = await dispatch(enter({ kind: 'cleaning', recordId: taskPeriod.id, ...signed }));
    return !record?.submissionId || record.submissionId === signed.submissionId;
  };
}
