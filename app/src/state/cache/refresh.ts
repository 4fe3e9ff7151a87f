import { addDays, datesFrom } from '@storelog/domain/calendar';
import { storeDateAt, type CleaningTask, type Store, type StoreTimeline, type Unit } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import type { DayRecords } from '@storelog/domain/wire/answers';
import isEqual from 'fast-deep-equal';
import { CACHED_DAYS, dayFetched, recordsReceived, setupFetched } from './cache';
import type { Write } from '../queue/queueEntry';
import { selectReceivedVisits } from '../selectors';
import { selectCanSync, selectStoreId } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppThunk, TabletContext } from '../store';

// Each refresh resolves with whether it worked, and never rejects. An unchanged answer changes no state.

const EVERY_FETCH = '*';
const ATTEMPTS = 3;

/** Today and the days before it that stay browsable offline, newest first. */
export function cachedDates(store: StoreTimeline, now: number): string[] {
  const today = storeDateAt(store, now);
  return datesFrom(addDays(today, -CACHED_DAYS), today).reverse();
}

function dayUrl(date: string): string {
  return `/day?date=${date}`;
}

function bumpRevision({ revisions }: TabletContext, subject: string): void {
  revisions.set(subject, (revisions.get(subject) ?? 0) + 1);
}

/** A fetch that is under way may predate this write. A check is in one day's answer, and the rest may be in several. */
export function outdateFetches(context: TabletContext, { kind, record }: Write): void {
  bumpRevision(context, kind === 'check' ? dayUrl(record.localDate) : EVERY_FETCH);
}

/** Hands `apply` an answer, unless a receipt or another answer came while it was on its way and may be newer. */
function fetchFresh<Body>(url: string, apply: (body: Body, storeId: string) => boolean): AppThunk<boolean> {
  return async (dispatch, getState, context) => {
    const stamp = (): string =>
      [selectStoreId(getState()), context.revisions.get(EVERY_FETCH), context.revisions.get(url)].join();
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      const storeId = selectStoreId(getState());
      if (storeId === null || !selectCanSync(getState())) break;
      const before = stamp();
      const body = await dispatch(signedCall<Body>({ url })).catch(() => null);
      if (!body) break;
      if (stamp() !== before) continue;
      bumpRevision(context, url);
      return apply(body, storeId);
    }
    return false;
  };
}

export function refreshDay(date: string): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      fetchFresh<DayRecords>(dayUrl(date), ({ checks, cleaning, visits }, storeId) => {
        if (![checks, cleaning, visits].every(Array.isArray)) return false;
        const day = { storeId, fetched: true, checks, cleaning, visits };
        if (!isEqual(day, getState().days.byDate[date])) dispatch(dayFetched({ date, day }));
        return true;
      }),
    );
}

export function refreshOnSite(): AppThunk {
  return async (dispatch, getState) => {
    const datesOfLeavers = new Set<string>();
    await dispatch(
      fetchFresh<VisitPublic[]>('/visits?onSite=true', (onSite) => {
        if (!Array.isArray(onSite)) return false;
        const held = selectReceivedVisits(getState());
        for (const record of onSite) {
          const known = held.get(record.id);
          if (!known?.outAt && !isEqual(record, known)) dispatch(recordsReceived([{ kind: 'visit', record }]));
        }
        for (const { id, outAt, localDate } of held.values()) {
          if (outAt === null && !onSite.some((visit) => visit.id === id)) datesOfLeavers.add(localDate);
        }
        return true;
      }),
    );
    await Promise.all([...datesOfLeavers].map((date) => dispatch(refreshDay(date))));
  };
}

export function refreshSetup(): AppThunk<boolean> {
  return async (dispatch, getState) => {
    const answers = await Promise.all([
      dispatch(signedCall<Store>({ url: '/store' })),
      dispatch(signedCall<Unit[]>({ url: '/units' })),
      dispatch(signedCall<CleaningTask[]>({ url: '/tasks' })),
    ]).catch(() => null);
    if (!answers) return false;
    const [store, units, tasks] = answers;
    if (store?.id !== selectStoreId(getState()) || ![store.history, units, tasks].every(Array.isArray)) return false;
    if (!isEqual({ store, units, tasks }, getState().setup.current)) dispatch(setupFetched({ store, units, tasks }));
    return true;
  };
}
