import { entriesNotIn } from '@storelog/domain/entries/story';
import type { VisitPublic } from '@storelog/domain/visits';
import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import type { LogItem } from '@storelog/domain/wire/log';
import { ApiFault } from '../../services/api';
import { receiptsCame, type Receipt } from '../cache/cache';
import { isSameBase } from '../clock';
import { selectVisits } from '../selectors';
import { selectStoreId } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppThunk, RootState, TabletContext } from '../store';
import { giveBack } from './enqueue';
import { tellIfSetAside } from './notices';
import { writeRefused, writesDelivered } from './queue';
import { requestFor, storeIdOf, type QueuedWrite, type Write } from './writes';

/** No answer, an ended sign-in, a timeout, or too many calls. */
const PASSING_STATUSES = [0, 401, 408, 429];

/**
 * The server takes the clock's error at sending for its error at logging, which holds only if the clock has not been
 * set in between. A restart may have reset it.
 */
function isSameClock({ clock }: QueuedWrite, { launchId, now, uptime }: TabletContext): boolean {
  return clock?.launchId === launchId && isSameBase(now() - uptime(), clock.base);
}

/** Only an answer that holds the write itself shows that head office has it. */
function receiptIn(answer: { story?: LogItem[]; id?: string } | null, write: Write): Receipt | undefined {
  if (write.kind !== 'entry') return answer?.id === write.visit.id ? { visit: answer as VisitPublic } : undefined;
  return answer?.story && entriesNotIn([write.entry], answer.story).length === 0 ? { story: answer.story } : undefined;
}

/** A check-out's visit, if head office is known to have had it. After a restore, this copy may be the last. */
function onceReceived(write: Write, state: RootState): VisitPublic | undefined {
  if (write.kind !== 'checkOut') return undefined;
  return selectVisits(state).find(({ id, receivedAt }) => id === write.visit.id && receivedAt !== null);
}

/** A write that may leave the queue, with what head office holds in its place. */
export interface Delivery {
  write: QueuedWrite;
  receipt: Receipt;
}

/** Sends one write. Staff are told at once of one that is refused or set aside. */
export function deliver(write: QueuedWrite): AppThunk<Delivery | 'refused' | 'no verdict'> {
  return async (dispatch, getState, context) => {
    const headers = isSameClock(write, context) ? { [DEVICE_TIME_HEADER]: String(context.now()) } : {};
    const answer = await dispatch(signedCall<object | null>({ ...requestFor(write), headers })).catch(
      (fault: ApiFault) => fault,
    );
    const receipt = receiptIn(answer, write);
    if (receipt) {
      // Staff have already been told about an entry that is only being given back.
      if (write.kind === 'entry' && write.clock && 'story' in receipt)
        tellIfSetAside(dispatch, write.entry, receipt.story);
      return { write, receipt };
    }
    if (!(answer instanceof ApiFault) || PASSING_STATUSES.includes(answer.status) || answer.status >= 500) {
      return 'no verdict';
    }
    const visit = answer.code === 'not_found' && onceReceived(write, getState());
    if (visit) {
      await dispatch(giveBack([{ kind: 'restoredVisit', visit }]));
      return 'no verdict';
    }
    dispatch(writeRefused({ key: write.key, reason: answer.message }));
    return 'refused';
  };
}

export function moveToCache(deliveries: Delivery[]): AppThunk {
  return async (dispatch, getState, { rows }) => {
    const keys = deliveries.map(({ write }) => write.key);
    const own = deliveries.filter(({ write }) => storeIdOf(write) === selectStoreId(getState()));
    keys.forEach(rows.release);
    dispatch(receiptsCame(own.map(({ receipt }) => receipt)));
    dispatch(writesDelivered(keys));
  };
}
