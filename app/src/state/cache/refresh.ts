import { periodKeysShownOn } from '@storelog/domain/cleaning';
import { lastDateOf, recentPages } from '@storelog/domain/entries/pages';
import { storeDateAt, type CleaningTask, type Store, type Unit } from '@storelog/domain/setup';
import type { Page, Stamps } from '@storelog/domain/wire/log';
import isEqual from 'fast-deep-equal';
import { giveBack } from '../queue/enqueue';
import { selectPages, selectSetup } from '../selectors';
import { selectStoreId } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppThunk } from '../store';
import { pageFetched, pagesAged, setupFetched } from './cache';
import { lostWrites } from './lost';

/** Whatever the held page has and the server has lost goes back to the queue, before the page is replaced. */
function fetchPage(period: string, stamp: string | null, signal?: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    const storeId = selectStoreId(getState());
    const held = selectPages(getState()).get(period);
    const isOvertaken = (): boolean => selectPages(getState()).get(period) !== held;
    const served = await dispatch(signedCall<Page>({ url: '/log', params: { period }, signal }));
    if (storeId === null || storeId !== selectStoreId(getState())) return;
    if (held && !isOvertaken()) await dispatch(giveBack(lostWrites(held, served, period)));
    // A receipt that came meanwhile may be newer than this answer.
    if (isOvertaken()) await dispatch(fetchPage(period, stamp, signal));
    else dispatch(pageFetched({ period, page: { storeId, fetched: true, stamp, ...served } }));
  };
}

/** Fetches the pages whose stamps have changed, newest first, and lets go of those that are too old to follow. */
export function refreshPages(stamps: Stamps['pages'], signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { now }) => {
    for (const [period, stamp] of Object.entries(stamps)) {
      if (selectPages(getState()).get(period)?.stamp !== stamp) await dispatch(fetchPage(period, stamp, signal));
    }
    // A page goes only when both clocks say that it is old, so that neither can empty the cache by running ahead.
    const byOwnClock = recentPages(storeDateAt(selectSetup(getState())!.store, now()));
    dispatch(pagesAged([...Object.keys(stamps), ...byOwnClock].map(lastDateOf).sort()[0]));
  };
}

/** Fetches those of a day's pages that the tablet does not follow. It never rejects. */
export function fetchOlderDay(date: string): AppThunk {
  return async (dispatch, getState) => {
    const periods = periodKeysShownOn(date).filter(
      (period) => typeof selectPages(getState()).get(period)?.stamp !== 'string',
    );
    await Promise.allSettled(periods.map((period) => dispatch(fetchPage(period, null))));
  };
}

export function refreshSetup(signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    const [store, units, tasks] = await Promise.all([
      dispatch(signedCall<Store>({ url: '/store', signal })),
      dispatch(signedCall<Unit[]>({ url: '/units', signal })),
      dispatch(signedCall<CleaningTask[]>({ url: '/tasks', signal })),
    ]);
    if (!isEqual({ store, units, tasks }, getState().setup.current)) dispatch(setupFetched({ store, units, tasks }));
  };
}
