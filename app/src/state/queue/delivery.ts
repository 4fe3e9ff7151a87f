import { MINUTE } from '@storelog/domain/time';
import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import { ApiFault } from '../../services/api';
import { recordsReceived, type Receipt } from '../cache/cache';
import { noticeRaised } from './notices';
import { entriesSettled, entryRefused } from './queue';
import { entryText, isMissedMark, requestFor, secondEntryText, type QueueEntry } from './queueEntry';
import { outdateFetches } from '../cache/refresh';
import { selectStoreId } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppThunk, TabletContext } from '../store';

/** No answer, an ended sign-in, a timeout, or too many calls. */
const PASSING_STATUSES = [0, 401, 408, 429];

/**
 * The server takes the clock's error at sending for its error at logging, which holds only if the clock has not been
 * set in between. A restart may have reset it. Uptime can stand still during sleep, which then counts as a setting.
 */
function isSameClock(entry: QueueEntry, { launchId, now, uptime }: TabletContext): boolean {
  return entry.launchId === launchId && Math.abs(now() - uptime() - entry.clockBase) < MINUTE;
}

/** An entry that may leave the queue, with the record that head office holds in its place. */
export interface Settlement {
  entry: QueueEntry;
  record?: Receipt['record'];
}

/** Sends one entry. Staff are told at once of an entry that is refused or set aside. */
export function deliverEntry(entry: QueueEntry): AppThunk<Settlement | 'refused' | 'no verdict'> {
  return async (dispatch, _, context) => {
    const { key } = entry;
    const { id, storeId } = entry.record;
    const headers = isSameClock(entry, context) ? { [DEVICE_TIME_HEADER]: String(context.now()) } : {};
    const answer = await dispatch(signedCall<Receipt['record'] | null>({ ...requestFor(entry), headers })).catch(
      (fault: ApiFault) => fault,
    );
    if (!(answer instanceof ApiFault)) {
      return answer?.id === id && answer.storeId === storeId ? { entry, record: answer } : 'no verdict';
    }
    if (PASSING_STATUSES.includes(answer.status) || answer.status >= 500) return 'no verdict';

    const first = answer.record?.id === id ? answer.record : undefined;
    if (isMissedMark(entry)) return { entry, record: first };
    if (!answer.setAside) {
      dispatch(entryRefused({ key, reason: answer.message }));
      return 'refused';
    }
    const text = first
      ? secondEntryText(entry, first)
      : `Not counted: ${entryText(entry)}. ${answer.message} Head office has kept it.`;
    dispatch(noticeRaised({ key, storeId, text }));
    return { entry, record: first };
  };
}

/** Moves entries from the queue to the cache. */
export function settleEntries(settlements: Settlement[]): AppThunk {
  return async (dispatch, getState, context) => {
    const receipts: Receipt[] = [];
    for (const { entry, record } of settlements) {
      outdateFetches(context, entry);
      context.rows.release(entry);
      if (record?.storeId === selectStoreId(getState())) receipts.push({ kind: entry.kind, record } as Receipt);
    }
    dispatch(recordsReceived(receipts));
    dispatch(entriesSettled(settlements.map(({ entry }) => entry.key)));
  };
}
