import { createSelector } from '@reduxjs/toolkit';
import { standingRecords } from '@storelog/domain/records';
import type { StoreSetup } from '@storelog/domain/setup';
import { checkedOut, type VisitPublic } from '@storelog/domain/visits';
import type { ConnectionStatus } from './connection';
import { entryText, isMissedMark } from './queue/queueEntry';
import { selectStoreId } from './session/session';
import type { RootState } from './store';

// Everything here is of the signed-in store only. Head office's records come first, then what is still queued.

export interface Notice {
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

/** In the order of sending: people's entries, oldest first, and then missed marks. */
export const selectEntries = createSelector(
  [(state: RootState) => state.queue.entries, selectStoreId],
  (entries, storeId) =>
    Object.values(entries)
      .filter(({ record }) => record.storeId === storeId)
      .sort((a, b) => Number(isMissedMark(a)) - Number(isMissedMark(b)) || a.queuedAt - b.queuedAt),
);

/** On disk, and not yet on their way. Oldest first. */
export const selectHeld = createSelector([(state: RootState) => state.queue.held, selectStoreId], (held, storeId) =>
  Object.values(held)
    .filter(({ record }) => record.storeId === storeId)
    .sort((a, b) => a.queuedAt - b.queuedAt),
);

/** The ids of the visits whose check-out can still be undone. */
export const selectUndoableCheckOuts = createSelector([selectHeld], (held) =>
  held.filter(({ kind }) => kind === 'checkOut').map(({ record }) => record.id),
);

const selectDays = createSelector([(state: RootState) => state.days.byDate, selectStoreId], (byDate, storeId) =>
  Object.entries(byDate).filter(([, day]) => day.storeId === storeId),
);

const selectReceivedChecks = createSelector([selectDays], (days) => days.flatMap(([, day]) => day.checks));

export const selectChecks = createSelector([selectReceivedChecks, selectEntries], (received, entries) =>
  standingRecords([...received, ...entries.filter((entry) => entry.kind === 'check').map(({ record }) => record)]),
);

export const selectCleaning = createSelector([selectDays, selectEntries], (days, entries) =>
  standingRecords([
    ...days.flatMap(([, day]) => day.cleaning),
    ...entries.filter((entry) => entry.kind === 'cleaning').map(({ record }) => record),
  ]),
);

/** Visits as head office last gave them. */
export const selectReceivedVisits = createSelector(
  [selectDays],
  (days) => new Map(days.flatMap(([, day]) => day.visits.map((visit) => [visit.id, visit] as const))),
);

export const selectVisits = createSelector(
  [selectReceivedVisits, selectEntries, selectHeld],
  (received, entries, held): VisitPublic[] => {
    const visits = new Map(received);
    for (const { kind, record } of [...entries, ...held]) {
      if (kind !== 'visit' && kind !== 'checkOut') continue;
      const visit = visits.get(record.id) ?? record;
      visits.set(visit.id, record.outAt === null ? visit : checkedOut(visit, record.outAt));
    }
    return [...visits.values()].sort((a, b) => a.inAt - b.inAt);
  },
);

export const selectWaitingCount = createSelector(
  [selectEntries],
  (entries) => entries.filter((entry) => !isMissedMark(entry)).length,
);

export const selectNotices = createSelector(
  [(state: RootState) => state.notices.list, (state: RootState) => state.queue.refusals, selectEntries, selectStoreId],
  (notices, refusals, entries, storeId): Notice[] => [
    ...notices
      .filter((notice) => notice.storeId === storeId)
      .map(({ key, text }) => ({ key, text, dismissable: true })),
    ...entries
      .filter(({ key }) => key in refusals)
      .map((entry) => ({
        key: `refused-${entry.key}`,
        text: `Not delivered: ${entryText(entry)}. ${refusals[entry.key].replace(/\.?$/, '.')} It is safe on this tablet, and is tried again each time the app starts.`,
        dismissable: false,
      })),
  ],
);

/** Oldest first. */
export const selectFetchedDates = createSelector([selectDays], (days) =>
  days.flatMap(([date, day]) => (day.fetched ? [date] : [])).sort(),
);

/** A day that was fetched, or that has begun since the last one that was: of those, the tablet has its own records. */
export function selectDayKnown(state: RootState, date: string): boolean {
  const fetched = selectFetchedDates(state);
  return fetched.includes(date) || (fetched.length > 0 && date > fetched[fetched.length - 1]);
}
