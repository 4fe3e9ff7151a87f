import { addDays } from './calendar';
import { groupedBy } from './lists';
import { storeDateAt, type StoreTimeline } from './setup';
import { localDateAt } from './time';

/** Both ends are included. Each store reads the dates by its own calendar. */
export interface DateRange {
  from: string;
  to: string;
}

/** Where stores are in different zones, `latest` is the date of those that are furthest ahead. */
export interface Today {
  today: string;
  latest: string;
}

/** A chain's today is the date that most of its stores have. */
export function chainToday(stores: StoreTimeline[], now: number): Today {
  const dates = stores.length > 0 ? stores.map((store) => storeDateAt(store, now)).sort() : [localDateAt('UTC', now)];
  const [[today]] = [...groupedBy(dates, String).values()].sort((a, b) => b.length - a.length);
  return { today, latest: dates[dates.length - 1] };
}

/** `quarter` reaches back over the longest three months, which is what an inspector asks for. */
const DAYS_BACK = { week: 6, month: 29, quarter: 92 };

export type DateSpan = 'today' | 'yesterday' | keyof typeof DAYS_BACK;

/** A span of several days runs up to now in every store, so that it hides nothing of one that is ahead. */
export function rangeOf(span: DateSpan, { today, latest }: Today): DateRange {
  if (span === 'today') return { from: today, to: today };
  if (span === 'yesterday') return { from: addDays(today, -1), to: addDays(today, -1) };
  return { from: addDays(today, -DAYS_BACK[span]), to: latest };
}

/** Dates that are in order, as ranges of days in a row. */
export function rangesOf(dates: string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const last = ranges.at(-1);
    if (last && addDays(last.to, 1) === date) last.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}
