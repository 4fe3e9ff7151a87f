import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isDate } from '@storelog/domain/calendar';
import { isReading } from '@storelog/domain/entries/correction';
import { countedReadingsIn, type Reading } from '@storelog/domain/entries/story';
import { outOfOrderOf, sinceLastSafe } from '@storelog/domain/entries/unitStates';
import { endsRun, rechecksOf, unsafeRunOf } from '@storelog/domain/entries/unsafeRuns';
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

const selectOlderRuns = createSelector(
  [(state: RootState) => state.olderRuns.items, selectPages, (state: RootState) => state.pages.keepFrom],
  (items, pages, keepFrom) => items.filter(({ period }) => period < keepFrom || !pages.has(period)),
);

function followedPages(state: RootState): LogItem[][] {
  return [selectOlderRuns(state), ...selectRecentDates(state).map((date) => selectItemsOnPage(state, date))];
}

/** The ids of queued readings that are dated after one of their unit that followed them: the clock was put back. */
const selectDatedAhead = createSelector([selectWrites], (writes) => {
  const queued = writes
    .flatMap((write) => (write.kind === 'entry' && write.clock ? write.entry : []))
    .filter(isReading);
  const lastAt = new Map(queued.map(({ unit, at }) => [unit?.unitId, at]));
  return new Set(queued.flatMap(({ unit, at, submissionId }) => (at > lastAt.get(unit?.unitId)! ? submissionId : [])));
});

const latestOnPage = memoiseWeakly((items: LogItem[]) => sinceLastSafe(countedReadingsIn(items)));
const latestOnPages = lruMemoize((ahead: Set<string>, ...pages: LogItem[][]) =>
  ahead.size === 0
    ? pages.flatMap(latestOnPage)
    : countedReadingsIn(pages.flat()).filter((reading) => !(ahead.has(reading.entry.submissionId) && endsRun(reading))),
);

/** An unsafe run can last for days, so every page counts. Only one that has changed is read again. */
function selectLatestReadings(state: RootState): Reading[] {
  return latestOnPages(selectDatedAhead(state), ...followedPages(state));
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

/** What the unsafe runs that go on have on the days before `date`. */
export function selectRunsBefore(state: RootState, date: string): LogItem[] {
  const runs = (selectSetup(state)?.units ?? []).flatMap(({ id }) => selectUnsafeRun(state, id));
  const recordIds = new Set(runs.flatMap(({ entry }) => (entry.period < date ? entry.recordId : [])));
  return followedPages(state).flatMap((items) => items.filter(({ recordId }) => recordIds.has(recordId)));
}
