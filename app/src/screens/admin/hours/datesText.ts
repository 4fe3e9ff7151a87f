import { rangesOf, type DateRange } from '@storelog/domain/dateSpans';
import { dateRangeText, dayText } from '@storelog/domain/dateWording';

const MOST_RANGES = 2;

/** Only a date in another year says which. */
export function daysText(range: DateRange, today: string): string {
  const year = (date: string): string => date.slice(0, 4);
  return dateRangeText(range, (date) =>
    year(date) === year(today) ? dayText(date) : `${dayText(date)} ${year(date)}`,
  );
}

/** The next few, for a row. `dates` are in order. */
export function comingDatesText(dates: string[], today: string): string {
  const ranges = rangesOf(dates.filter((date) => date >= today));
  const shown = ranges.slice(0, MOST_RANGES).map((range) => daysText(range, today));
  if (ranges.length === 0) return 'None coming up';
  return shown.join(', ') + (ranges.length > MOST_RANGES ? ` and ${ranges.length - MOST_RANGES} more` : '');
}
