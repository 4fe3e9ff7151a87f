import type { DateRange } from '@storelog/domain/dateSpans';
import { runsOf, runText } from '@storelog/domain/hoursWording';
import { dayText } from '../../../theme/format';

const MOST_RUNS = 2;

/** Only a date in another year says which. */
export function daysText(run: DateRange, today: string): string {
  const year = (date: string): string => date.slice(0, 4);
  return runText(run, (date) => (year(date) === year(today) ? dayText(date) : `${dayText(date)} ${year(date)}`));
}

/** The next few, for a row. `dates` are in order. */
export function comingDatesText(dates: string[], today: string): string {
  const runs = runsOf(dates.filter((date) => date >= today));
  const shown = runs.slice(0, MOST_RUNS).map((run) => daysText(run, today));
  if (runs.length === 0) return 'None coming up';
  return shown.join(', ') + (runs.length > MOST_RUNS ? ` and ${runs.length - MOST_RUNS} more` : '');
}
