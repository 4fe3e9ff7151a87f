import { deviceNoon } from './calendar';
import type { DateRange } from './dateSpans';
import { storeDateAt, storeTimeAt, type StoreTimeline } from './setup';

const SHORT = new Intl.DateTimeFormat('en-AU', { weekday: 'short', day: 'numeric', month: 'short' });
const LONG = new Intl.DateTimeFormat('en-AU', { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });

export function dayText(date: string): string {
  return SHORT.format(deviceNoon(date)).replace(',', '');
}

export function longDayText(date: string): string {
  return LONG.format(deviceNoon(date)).replace(',', '');
}

/** "Wed 28 Oct, 09:30" on the store's clock. The day is left out if it is the one that the reader has in mind. */
export function momentText(store: StoreTimeline, instant: number, assumedDate?: string): string {
  const date = storeDateAt(store, instant);
  const time = storeTimeAt(store, instant);
  return date === assumedDate ? time : `${dayText(date)}, ${time}`;
}

/** The same inside a sentence: "at 09:30", or "on Wed 28 Oct, 09:30". */
export function whenText(store: StoreTimeline, instant: number, assumedDate: string): string {
  return `${storeDateAt(store, instant) === assumedDate ? 'at' : 'on'} ${momentText(store, instant, assumedDate)}`;
}

export function dateRangeText({ from, to }: DateRange, dateText: (date: string) => string): string {
  return from === to ? dateText(from) : `${dateText(from)} to ${dateText(to)}`;
}
