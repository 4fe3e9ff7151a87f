import { MINUTE } from '@storelog/domain/time';
import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import { ApiFault } from '../services/api';
import { recordReceived, type Receipt } from './cache';
import { noticeRaised } from './notices';
import { entryRefused, entrySettled } from './queue';
import { entryText, isMissedMark, requestFor, secondEntryText, type QueueEntry } from './queueEntry';
import { bumpRevision } from './refresh';
import { selectStoreId } from './session';
import { signedCall } from './signedCall';
import type { AppThunk, TabletContext } from './store';

/** No answer, an ended sign-in, a timeout, or too many calls. */
const PASSING_STATUSES = [0, 401, 408, 429];

/**
 * The server takes the clock's error at sending for its error at logging, which holds only if the clock has not been
 * set in between. A restart may have reset it. Uptime can stand still during sleep, which then counts as a setting.
 */
function isSameClock(entry: QueueEntry, { launchId, now, uptime }: TabletContext): boolean {
  return entry.launchId === launchId && Math.abs(now() - uptime() - entry.clockBase) < MINUTE;
}

/** Sends one entry and acts on the answer. Resolves false if there was no verdict, so that it has to be sent again. */
export function deliverEntry(entry: QueueEntry): AppThunk<boolean> {
  return async (dispatch, getState, context) => {
    const { key, kind } = entry;
    const { id, storeId } = entry.record;

    function settle(record?: Receipt['record']): true {
      bumpRevision(context);
      if (record && selectStoreId(getState()) === storeId) dispatch(recordReceived({ kind, record } as Receipt));
      context.rows.release(key);
      dispatch(entrySettled(key));
      return true;
    }

    const headers = isSameClock(entry, context) ? { [DEVICE_TIME_HEADER]: String(context.now()) } : {};
    const answer = await dispatch(signedCall<Receipt['record'] | null>({ ...requestFor(entry), headers })).catch(
      (fault: ApiFault) => fault,
    );
    if (!(answer instanceof ApiFault)) return answer?.id === id && answer.storeId === storeId && settle(answer);
    if (PASSING_STATUSES.includes(answer.status) || answer.status >= 500) return false;

    const first = answer.record?.id === id ? answer.record : undefined;
    if (isMissedMark(entry)) return settle(first);
    if (!answer.setAside) {
      dispatch(entryRefused({ key, reason: answer.message }));
      return true;
    }
    const text = first
      ? secondEntryText(entry, first)
      : `Not counted: ${entryText(entry)}. ${answer.message} Head office has kept it.`;
    dispatch(noticeRaised({ key, storeId, text }));
    return settle(first);
  };
}
