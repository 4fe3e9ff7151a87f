import { addDays } from '../calendar';
import { memoiseWeakly } from '../memoise';
import { CHECK_WINDOW } from '../schedule';
import { storeDateAt, storeInstant, storeMidnight, zoneChangesIn, type StoreSetup, type Unit } from '../setup';
import { MINUTE } from '../time';

const checkTimesEverIn = memoiseWeakly(
  (units: Unit[]) => new Set(units.flatMap(({ history }) => history.flatMap(({ checkTimes }) => checkTimes))),
);

/**
 * No slot or period ends after `after` and before this. It goes by every check time that the store has ever had, owed
 * or not, which is far quicker than listing the slots.
 */
export function nextEnding({ store, units }: StoreSetup, after: number): number {
  const checkTimes = checkTimesEverIn(units);
  const date = storeDateAt(store, after);
  // A change of zone can move the date by up to two days.
  const days = zoneChangesIn(store.history).length > 1 ? [-3, -2, -1, 0, 1, 2, 3] : [-1, 0, 1];
  let next = Infinity;
  const consider = (end: number): void => void (end > after && (next = Math.min(next, end)));
  for (const day of days.map((count) => addDays(date, count))) {
    consider(storeMidnight(store, day));
    for (const time of checkTimes) consider(Math.ceil(storeInstant(store, day, time) / MINUTE) * MINUTE + CHECK_WINDOW);
  }
  return next;
}
