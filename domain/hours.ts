import { addDays, weekdayOf } from './calendar';
import { memoiseWeakly } from './memoise';
import {
  asAt,
  storeDateAt,
  storeInstant,
  storeMidnight,
  storeTimeAt,
  type DayHours,
  type SetupHistory,
  type StoreTimeline,
} from './setup';

// When a store is open: by its status, its opening hours and its closed dates, each as it stood at the time.

export const ALL_DAY: DayHours = ['00:00', '23:59'];

/** The history of each date that was ever closed. */
const closedDatesIn = memoiseWeakly((history: StoreTimeline['history']) => {
  const dates = new Map<string, SetupHistory<{ isClosed: boolean }>>();
  for (const [index, { from, closedDatesAdded = [], closedDatesRemoved = [] }] of history.entries()) {
    for (const date of closedDatesAdded) {
      if (!dates.has(date)) dates.set(date, [{ from: history[0].from, isClosed: index === 0 }]);
      dates.get(date)!.push({ from, isClosed: true });
    }
    for (const date of closedDatesRemoved) dates.get(date)?.push({ from, isClosed: false });
  }
  return dates;
});

/** A date's hours by the set-up in force at an instant. Null if the store does not open on it. */
export function hoursOn({ history }: StoreTimeline, date: string, instant: number): DayHours | null {
  const { active, openingHours } = asAt(history, instant);
  const ofDate = closedDatesIn(history).get(date);
  if (!active || (ofDate && asAt(ofDate, instant).isClosed)) return null;
  return openingHours ? openingHours[weekdayOf(date) - 1] : ALL_DAY;
}

/** Whether a time of a date lies within its hours, both ends included, by the set-up in force at an instant. */
export function isWithinHours(store: StoreTimeline, date: string, time: string, instant: number): boolean {
  const hours = hoursOn(store, date, instant);
  return hours !== null && hours[0] <= time && time <= hours[1];
}

/** The store had been made by the end of that date. */
function existedOn(store: StoreTimeline, date: string): boolean {
  return store.history[0].from < storeMidnight(store, addDays(date, 1));
}

/** A day traded if, at its noon, the store was to open on it. A store made after noon counts as it was made. */
export function traded(store: StoreTimeline, date: string): boolean {
  return hoursOn(store, date, storeInstant(store, date, '12:00')) !== null && existedOn(store, date);
}

/** A day of the store's life that did not trade. */
export function isClosedDay(store: StoreTimeline, date: string): boolean {
  return !traded(store, date) && existedOn(store, date);
}

/** The store was there on some of these dates, and traded on none. */
export function isClosedThroughout(store: StoreTimeline, dates: string[]): boolean {
  return existedOn(store, dates[dates.length - 1]) && !dates.some((date) => traded(store, date));
}

/** A time of a day in the store's life lay outside its hours. */
export function isClosedAt(store: StoreTimeline, date: string, time: string): boolean {
  return !isWithinHours(store, date, time, storeInstant(store, date, time)) && existedOn(store, date);
}

/**
 * What is open now goes by the latest set-up. `asAt` would hold an edit back until the clock had passed it, and a
 * screen's clock moves by whole minutes.
 */
const LATEST = Infinity;

export function isClosedNow(store: StoreTimeline, now: number): boolean {
  return !isWithinHours(store, storeDateAt(store, now), storeTimeAt(store, now), LATEST);
}

export interface Closure {
  /** When the store next opens. Null if that waits on head office. */
  until: { date: string; time: string } | null;
}

/** Null while the store is open. */
export function closureAt(store: StoreTimeline, now: number): Closure | null {
  if (!isClosedNow(store, now)) return null;
  const { active, openingHours } = asAt(store.history, LATEST);
  if (!active || openingHours?.every((hours) => hours === null)) return { until: null };
  const today = storeDateAt(store, now);
  for (let date = today; ; date = addDays(date, 1)) {
    const time = hoursOn(store, date, LATEST)?.[0];
    if (time && (date > today || time > storeTimeAt(store, now))) return { until: { date, time } };
  }
}
