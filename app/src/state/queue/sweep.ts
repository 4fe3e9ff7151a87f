import { taskPeriodsEndingBetween } from '@storelog/domain/cleaning';
import { missedCheck, missedCleaning } from '@storelog/domain/records';
import { slotsEndingBetween } from '@storelog/domain/schedule';
import { storeMidnight } from '@storelog/domain/setup';
import { daysAged } from '../cache/cache';
import { entryOf } from './enqueue';
import { entriesQueued } from './queue';
import type { Write } from './queueEntry';
import { cachedDates } from '../cache/refresh';
import { selectChecks, selectCleaning, selectDayKnown, selectFetchedDates, selectSetup } from '../selectors';
import type { AppThunk } from '../store';

/** Queues a missed mark for each slot and period that has ended with no record, on the days that this tablet knows. */
export function sweepMissed(): AppThunk {
  return async (dispatch, getState, context) => {
    const state = getState();
    const setup = selectSetup(state);
    if (!setup || state.connection.clockWrong) return;
    const { store, units, tasks } = setup;
    const now = context.now();
    const dates = cachedDates(store, now);
    const oldest = dates[dates.length - 1];
    const since = storeMidnight(store, oldest);
    const isKnown = (date: string): boolean => date >= oldest && selectDayKnown(state, date);

    const marks: Write[] = [
      ...slotsEndingBetween(store, units, since, now)
        .filter((slot) => isKnown(slot.localDate) && !selectChecks(state).has(slot.id))
        .map((slot): Write => ({ kind: 'check', record: missedCheck(slot, context.deviceId, null) })),
      ...taskPeriodsEndingBetween(store, tasks, since, now)
        .filter((taskPeriod) => isKnown(taskPeriod.lastDate) && !selectCleaning(state).has(taskPeriod.id))
        .map((taskPeriod): Write => ({ kind: 'cleaning', record: missedCleaning(taskPeriod, context.deviceId, null) })),
    ];
    const entries = marks.map((mark) => entryOf(mark, context.newId(), context));
    // A mark that the disk refuses is made again by the next sweep.
    const writes = await Promise.allSettled(entries.map(context.rows.write));
    const written = entries.filter((_, index) => writes[index].status === 'fulfilled');
    if (written.length > 0) dispatch(entriesQueued(written));
    // The last day that was fetched stays however old it gets, since the days after it are known through it.
    const [keepFrom] = [oldest, ...selectFetchedDates(state).slice(-1)].sort();
    if (state.days.keepFrom !== keepFrom) dispatch(daysAged(keepFrom));
  };
}
