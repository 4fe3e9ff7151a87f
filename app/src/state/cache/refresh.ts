import { periodKeysShownOn } from '@storelog/domain/cleaning';
import { firstDateOf, lastDateOf, recentPages } from '@storelog/domain/entries/pages';
import { isEntry } from '@storelog/domain/entries/story';
import { storeDateAt, type CleaningTask, type Store, type Unit } from '@storelog/domain/setup';
import type { Page, Stamps } from '@storelog/domain/wire/log';
import isEqual from 'fast-deep-equal';
import { giveBack } from '../queue/enqueue';
import { selectPages, selectSetup } from '../selectors';
import { selectStoreId } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppThunk } from '../store';
import { selectRunsBefore } from '../unsafeUnits';
import { pageFetched, pagesAged, setupFetched, type CachedPage } from './cache';
import { lostWrites } from './lost';
import { olderRunsKept } from './olderRuns';

type Served = Page & { stamp: string };

/** What to keep of a page that has been fetched. Null keeps nothing. */
type Keep = (served: Served) => Omit<CachedPage, 'storeId'> | null;

/** A page that has changed since `stamp` was read does not get it, or a restore that brought it back would go unseen. */
function wholePage(stamp: string | null): Keep {
  return (served) => ({ ...served, fetched: true, stamp: served.stamp === stamp ? stamp : null });
}

/** Only a clock that ran ahead can have marked anything missed on a day that has not begun. */
function whatPeopleEntered(period: string, stamp: string): Keep {
  return (served) => {
    const items = served.items.filter(isEntry);
    const visits = served.visits.filter(({ localDate }) => localDate === period);
    return items.length + visits.length > 0 ? { items, visits, fetched: false, stamp } : null;
  };
}

/**
 * Whatever the held page has and the server has lost is in the queue, on disk, before the page is replaced. Resolves
 * false if the disk refused that, and the page then stays as it is.
 */
function fetchPage(period: string, keep: Keep, signal?: AbortSignal): AppThunk<boolean> {
  return async (dispatch, getState) => {
    const storeId = selectStoreId(getState());
    const held = selectPages(getState()).get(period);
    const isOvertaken = (): boolean => selectPages(getState()).get(period) !== held;
    const served = await dispatch(signedCall<Served>({ url: '/log', params: { period }, signal }));
    if (storeId === null || storeId !== selectStoreId(getState())) return true;
    if (held && !isOvertaken() && !(await dispatch(giveBack(lostWrites(held, served))))) return false;
    // A receipt that came meanwhile may be newer than this answer.
    if (isOvertaken()) return dispatch(fetchPage(period, keep, signal));
    const page = keep(served);
    dispatch(pageFetched({ period, page: page && { storeId, ...page } }));
    return true;
  };
}

/** Fetches the pages whose stamps have changed, newest first, and lets go of those that are too old to follow. */
export function refreshPages(stamps: Stamps, signal: AbortSignal): AppThunk {
  return async (dispatch, getState, { now }) => {
    const stampOn = (period: string): CachedPage['stamp'] | undefined => selectPages(getState()).get(period)?.stamp;
    for (const [period, stamp] of Object.entries(stamps.pages)) {
      if (stampOn(period) !== stamp) await dispatch(fetchPage(period, wholePage(stamp), signal));
    }
    // The server lists no stamp for a later page, so it goes by the set-up's, which changes every day.
    const followed = Object.keys(stamps.pages);
    const today = followed.map(firstDateOf).sort().at(-1)!;
    for (const period of selectPages(getState()).keys()) {
      if (firstDateOf(period) > today && stampOn(period) !== stamps.setup) {
        await dispatch(fetchPage(period, whatPeopleEntered(period, stamps.setup), signal));
      }
    }
    // A page goes only when both clocks say that it is old, so that neither can empty the cache by running ahead.
    const byOwnClock = recentPages(storeDateAt(selectSetup(getState())!.store, now()));
    const keepFrom = [...followed, ...byOwnClock].map(lastDateOf).sort()[0];
    for (const period of selectPages(getState()).keys()) {
      // It may not have been followed since a restore, so it is compared one last time.
      const isLeaving = getState().pages.keepFrom <= lastDateOf(period) && lastDateOf(period) < keepFrom;
      if (isLeaving) await dispatch(fetchPage(period, wholePage(null), signal));
    }
    if (keepFrom !== getState().pages.keepFrom) dispatch(olderRunsKept(selectRunsBefore(getState(), keepFrom)));
    dispatch(pagesAged({ followed, keepFrom }));
  };
}

/** For a cache that is about to be emptied: whatever it has and the server has lost goes into the queue. */
export function comparePages(): AppThunk {
  return async (dispatch, getState) => {
    const stamps = await dispatch(signedCall<Stamps>({ url: '/stamps' }));
    for (const [period, { stamp }] of selectPages(getState())) {
      if (stamp === stamps.pages[period] || (await dispatch(fetchPage(period, wholePage(null))))) continue;
      throw new Error('This tablet’s storage is full or not working, and it has records to send first. Try again.');
    }
  };
}

/** Fetches those of a day's pages that the tablet does not follow. It never rejects. */
export function fetchOlderDay(date: string): AppThunk {
  return async (dispatch, getState) => {
    const periods = periodKeysShownOn(date).filter(
      (period) => typeof selectPages(getState()).get(period)?.stamp !== 'string',
    );
    await Promise.allSettled(periods.map((period) => dispatch(fetchPage(period, wholePage(null)))));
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
