import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isDate } from '@storelog/domain/calendar';
import { readingsIn, type Reading } from '@storelog/domain/entries/story';
import { outOfOrderOf, sinceLastSafe } from '@storelog/domain/entries/unitStates';
import { rechecksOf, unsafeRunOf } from '@storelog/domain/entries/unsafeRuns';
import { memoiseWeakly } from '@storelog/domain/memoise';
import type { LogItem } from '@storelog/domain/wire/log';
import { selectItemsOnPage, selectPages, selectSetup, selectWrites } from './selectors';
import type { RootState } from './store';

/** An older day that History has fetched is left out: the tablet does not know what came after it. */
const selectRecentDates = createSelector(
  [selectPages, selectWrites, (state: RootState) => state.pages.keepFrom],
  (pages, writes, keepFrom) => {
    const queued = writes.flatMap((write) => (write.kind === 'entry' ? write.entry.period : []));
    return [...new Set([...pages.keys(), ...queued])].filter((period) => period >= keepFrom && isDate(period));
  },
);

const latestOnPage = memoiseWeakly((items: LogItem[]) => sinceLastSafe(readingsIn(items)));
const latestOnPages = lruMemoize((...pages: LogItem[][]) => pages.flatMap(latestOnPage));

/** An unsafe run can last for days, so every page counts. Only one that has changed is read again. */
function selectLatestReadings(state: RootState): Reading[] {
  return latestOnPages(...selectRecentDates(state).map((date) => selectItemsOnPage(state, date)));
}

export const selectRechecks = createSelector([selectSetup, selectLatestReadings], (setup, readings) =>
  rechecksOf(setup?.units ?? [], readings),
);

export const selectOutOfOrder = createSelector([selectSetup, selectLatestReadings], (setup, readings) =>
  outOfOrderOf(setup?.units ?? [], readings),
);

export function selectUnsafeRun(state: RootState, unitId: string): Reading[] {
  return unsafeRunOf(selectLatestReadings(state).filter(({ entry }) => entry.unit?.unitId === unitId));
}
