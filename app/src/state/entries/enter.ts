import { recordOf } from '@storelog/domain/entries/story';
import { asQueued } from '@storelog/domain/entries/verdict';
import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import type { Entry } from '@storelog/domain/wire/entries';
import type { LoggedEntry } from '@storelog/domain/wire/log';
import { enqueue } from '../queue/enqueue';
import { tellIfSetAside } from '../queue/notices';
import { selectStory } from '../selectors';
import { nameUsed } from '../session/names';
import type { AppThunk } from '../store';
import { loadedSetup } from './checked';

// How an entry of any kind gets into the queue. Each thunk resolves once the entry is on disk, or rejects with an error
// that is fit to show. `named` is the entry that it is `of`.

function queueEntry(entered: Entry, named: LoggedEntry | undefined, heldUntil?: number): AppThunk<LoggedEntry> {
  return async (dispatch, getState) => {
    const entry = asQueued(entered, loadedSetup(getState()), named);
    await dispatch(enqueue({ kind: 'entry', entry, named }, entry.submissionId, heldUntil));
    return entry;
  };
}

/** Gives the entry's record as it then stands. A second entry for a record is sent too, so that head office sees both. */
export function enter(entered: Entry, named?: LoggedEntry): AppThunk<TempCheck | CleaningRecord | undefined> {
  return async (dispatch, getState, { now }) => {
    const entry = await dispatch(queueEntry(entered, named));
    dispatch(nameUsed({ name: entry.staffName, at: now() }));
    const story = selectStory(getState(), entry);
    // Any other verdict can turn on head office's clock and set-up, so word of it waits for the answer.
    if (recordOf(story)?.status === 'done') tellIfSetAside(dispatch, entry, story);
    return recordOf(story);
  };
}

/** Until then, an entry with the same id takes its place, or it can be withdrawn. Otherwise it is sent as it is. */
export function hold(entered: Entry, until: number, named?: LoggedEntry): AppThunk<LoggedEntry> {
  return queueEntry(entered, named, until);
}
