import { entriesNotIn, isEntry } from '@storelog/domain/entries/story';
import type { VisitPublic } from '@storelog/domain/visits';
import { DEVICE_TIME_HEADER } from '@storelog/domain/wire/answers';
import type { LogItem } from '@storelog/domain/wire/log';
import { ApiFault } from '../../services/api';
import { receiptsCame, type Receipt } from '../cache/cache';
import { isSameBase } from '../clock';
import { selectStory, selectVisits } from '../selectors';
import { selectStoreId } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppThunk, RootState, TabletContext } from '../store';
import { giveBack } from './enqueue';
import { tellIfSetAside } from './notices';
import { writeRefused, writesDelivered } from './queue';
import { requestFor, storeIdOf, writeFor, type QueuedWrite, type Write } from './writes';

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

/** What has to go ahead of a write that head office cannot place, since a restore has taken what it is about. */
function lostBefore(write: Write, state: RootState): Write[] {
  if (write.kind === 'checkOut') {
    const visits = selectVisits(state).filter(({ id, receivedAt }) => id === write.visit.id && receivedAt !== null);
    return visits.map((visit) => ({ kind: 'restoredVisit', visit }));
  }
  if (write.kind !== 'entry' || !write.named) return [];
  const received = selectStory(state, write.named)
    .filter(isEntry)
    .filter(({ receivedAt }) => receivedAt !== null);
  const story = [...entriesNotIn([write.named], received), ...received];
  return story.map((entry) => writeFor(entry, story));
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
    const lost = answer.code === 'not_found' ? lostBefore(write, getState()) : [];
    if (lost.length > 0) {
      await dispatch(giveBack(lost));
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
    for (const { write, receipt } of deliveries)
      rows.release(write.key, 'story' in receipt ? receipt.story : undefined);
    dispatch(receiptsCame(own.map(({ receipt }) => receipt)));
    dispatch(writesDelivered(keys));
  };
}
