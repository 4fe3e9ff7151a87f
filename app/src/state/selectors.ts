import { createSelector } from '@reduxjs/toolkit';
import { isDate } from '@storelog/domain/calendar';
import { periodKeysShownOn } from '@storelog/domain/cleaning';
import { firstDateOf } from '@storelog/domain/entries/pages';
import { entriesNotIn, type Story } from '@storelog/domain/entries/story';
import { groupedBy } from '@storelog/domain/lists';
import type { StoreSetup } from '@storelog/domain/setup';
import { checkedOut, type VisitPublic } from '@storelog/domain/visits';
import type { Filing, LogItem } from '@storelog/domain/wire/log';
import type { ConnectionStatus } from './connection';
import { storeIdOf, writeText, type QueuedWrite } from './queue/writes';
import { selectStoreId } from './session/session';
import type { RootState } from './store';

// Everything here is of the signed-in store only. What head office has comes first, then what is still queued.

interface Notice {
  key: string;
  text: string;
  dismissable: boolean;
}

export function selectSetup(state: RootState): StoreSetup | null {
  const setup = state.setup.current;
  return setup?.store.id === selectStoreId(state) ? setup : null;
}

export function selectConnection(state: RootState): ConnectionStatus {
  return state.connection;
}

function inOrder(writes: Record<string, QueuedWrite>, storeId: string | null): QueuedWrite[] {
  return Object.values(writes)
    .filter((write) => storeIdOf(write) === storeId)
    .sort((a, b) => a.position - b.position);
}

export const selectWrites = createSelector([(state: RootState) => state.queue.writes, selectStoreId], inOrder);

/** On disk, and not yet on their way. */
export const selectHeld = createSelector([(state: RootState) => state.queue.held, selectStoreId], inOrder);

export function selectWaitingCount(state: RootState): number {
  return selectWrites(state).length;
}

/** The ids of the visits whose check-out can still be undone. */
export const selectUndoableCheckOuts = createSelector([selectHeld], (held) =>
  held.flatMap((write) => (write.kind === 'checkOut' ? write.visit.id : [])),
);

/** By period. */
export const selectPages = createSelector(
  [(state: RootState) => state.pages.byPeriod, selectStoreId],
  (byPeriod, storeId) => new Map(Object.entries(byPeriod).filter(([, page]) => page.storeId === storeId)),
);

const selectQueuedEntries = createSelector([selectWrites], (writes) =>
  groupedBy(
    writes.flatMap((write) => (write.kind === 'entry' ? write.entry : [])),
    (entry) => entry.period,
  ),
);

export const selectItemsOnPage = createSelector(
  [
    (state: RootState, period: string) => selectPages(state).get(period)?.items,
    (state: RootState, period: string) => selectQueuedEntries(state).get(period),
  ],
  (received = [], queued = []): LogItem[] =>
    queued.length > 0 ? [...received, ...entriesNotIn(queued, received)] : [...received],
);

/** These pages of the log, as they will be once the queue has been delivered. */
export function selectItemsOn(state: RootState, periods: string[]): LogItem[] {
  return periods.flatMap((period) => selectItemsOnPage(state, period));
}

export function selectStory(state: RootState, { period, recordId }: Pick<Filing, 'period' | 'recordId'>): Story {
  return selectItemsOnPage(state, period).filter((item) => item.recordId === recordId);
}

/** In order of arrival on site. A visit can be on several pages and in the queue, and what any of them knows counts. */
export const selectVisits = createSelector([selectPages, selectWrites, selectHeld], (pages, writes, held) => {
  const received = [...pages.values()].flatMap((page) => page.visits);
  const queued = [...writes, ...held].flatMap((write) => (write.kind === 'entry' ? [] : write.visit));
  const visits = new Map<string, VisitPublic>();
  for (const copy of [...received, ...queued]) {
    const visit = copy.erased ? copy : (visits.get(copy.id) ?? copy);
    visits.set(copy.id, copy.outAt === null ? visit : checkedOut(visit, copy.outAt));
  }
  return [...visits.values()].sort((a, b) => a.inAt - b.inAt);
});

export const selectNotices = createSelector(
  [(state: RootState) => state.notices.list, (state: RootState) => state.queue.refusals, selectWrites, selectStoreId],
  (notices, refusals, writes, storeId): Notice[] => [
    ...notices
      .filter((notice) => notice.storeId === storeId)
      .map(({ key, text }) => ({ key, text, dismissable: true })),
    ...writes
      .filter(({ key }) => key in refusals)
      .map((write) => ({
        key: `refused-${write.key}`,
        text: `Not delivered: ${writeText(write)}. ${refusals[write.key].replace(/\.?$/, '.')} It is safe on this tablet, and is tried again each time the app starts.`,
        dismissable: false,
      })),
  ],
);

/** A day that was fetched, or that has begun since the last one that was: of those, the tablet has its own records. */
export function selectDayKnown(state: RootState, date: string): boolean {
  const fetched = [...selectPages(state)].flatMap(([period, page]) => (page.fetched ? period : []));
  const latest = fetched.filter(isDate).sort().at(-1);
  return periodKeysShownOn(date).every(
    (period) => fetched.includes(period) || (latest && firstDateOf(period) > latest),
  );
}
