import { addDays } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import {
  asAt,
  storeDateAt,
  storeMidnight,
  type Revision,
  type SetupHistory,
  type StoreSetup,
} from '@storelog/domain/setup';

/** What one report covers: a store, a range of dates, and all that had happened by `now`. */
export interface Scope extends StoreSetup, DateRange {
  now: number;
}

export function startOf({ store, from }: Scope): number {
  return storeMidnight(store, from);
}

export function endOf({ store, to }: Scope): number {
  return storeMidnight(store, addDays(to, 1));
}

/** A report calls a unit or a task what it was called on its last date. */
export function atEndOf<Settings>(scope: Scope, history: SetupHistory<Settings>): Revision<Settings> {
  return asAt(history, endOf(scope));
}

/** The report's dates, less those before the store was made and those still to come. */
export function loggedDates({ store, from, to, now }: Scope): DateRange {
  const [first, today] = [storeDateAt(store, store.history[0].from), storeDateAt(store, now)];
  return { from: first > from ? first : from, to: today < to ? today : to };
}
