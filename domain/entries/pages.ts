import { addDays, datesFrom, mondayOfWeek } from '../calendar';
import { periodKeysShownOn } from '../cleaning';
import { OFFLINE_DAYS } from '../setup';

// A store's log has a page for each date and each ISO week. All of one story is on one page.

/** Today and the days before it that stay browsable offline, newest first. */
export function recentDates(today: string): string[] {
  return datesFrom(addDays(today, -OFFLINE_DAYS), today).reverse();
}

export function recentPages(today: string): string[] {
  return [...new Set(recentDates(today).flatMap(periodKeysShownOn))];
}

export function firstDateOf(period: string): string {
  return mondayOfWeek(period) ?? period;
}

export function lastDateOf(period: string): string {
  const monday = mondayOfWeek(period);
  return monday ? addDays(monday, 6) : period;
}
