import { addDays } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { asAt, storeMidnight, type Revision, type SetupHistory, type StoreSetup } from '@storelog/domain/setup';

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
