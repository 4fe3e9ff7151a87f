import { deviceNoon } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { dateRangeText } from '@storelog/domain/dateWording';
import { memoise } from '@storelog/domain/memoise';
import { storeDateAt, storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import type { SetupChange } from '@storelog/domain/setupChanges';

const FULL = new Intl.DateTimeFormat('en-AU', { day: 'numeric', month: 'short', year: 'numeric' });

/** "26 Oct 2026". Paper is kept for years, so a date that stands alone has its year. */
export const fullDate = memoise((date: string) => FULL.format(deviceNoon(date)));

export function datesCovered(range: DateRange): string {
  return dateRangeText(range, fullDate);
}

/** "26 Oct 2026, 09:30" on the store's clock. The date is left out if it is the one that the row stands under. */
export function moment(store: StoreTimeline, instant: number, rowDate?: string): string {
  const [date, time] = [storeDateAt(store, instant), storeTimeAt(store, instant)];
  return date === rowDate ? time : `${fullDate(date)}, ${time}`;
}

export function changesText(store: StoreTimeline, changes: SetupChange[]): string {
  return changes.map(({ at, text }) => `${moment(store, at)}: ${text}.`).join(' ');
}
