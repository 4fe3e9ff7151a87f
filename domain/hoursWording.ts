import { datesFrom, weekdayOf, WEEKDAYS } from './calendar';
import { rangesOf, type DateRange } from './dateSpans';
import { dateRangeText } from './dateWording';
import { ALL_DAY, isClosedDay } from './hours';
import { asAt, storeInstant, type DayHours, type OpeningHours, type StoreTimeline } from './setup';

export function dayHoursText(hours: DayHours | null): string {
  if (!hours) return 'closed';
  const [opens, closes] = hours;
  if (closes !== ALL_DAY[1]) return `${opens} to ${closes}`;
  return opens === ALL_DAY[0] ? '24 hours' : `${opens} to midnight`;
}

/** "Mon–Sat 07:00 to 21:00, Sun closed". */
export function openingHoursText(week: OpeningHours | null | undefined): string {
  if (!week) return 'Always open';
  const texts = week.map(dayHoursText);
  const firsts = [...texts.keys()].filter((day) => texts[day] !== texts[day - 1]);
  if (firsts.length === 1) return `Every day ${texts[0]}`;
  return firsts
    .map((first, index) => {
      const ends = new Set([first, (firsts[index + 1] ?? texts.length) - 1]);
      return `${[...ends].map((day) => WEEKDAYS[day].slice(0, 3)).join('–')} ${texts[first]}`;
    })
    .join(', ');
}

/** The days of a range that did not trade, as "Sundays, Fri 25 Dec to Mon 28 Dec". Empty if there were none. */
export function closedDaysText(store: StoreTimeline, range: DateRange, dateText: (date: string) => string): string {
  const dates = datesFrom(range.from, range.to);
  const closed = new Set(dates.filter((date) => isClosedDay(store, date)));
  const isClosedWeekday = (date: string): boolean =>
    asAt(store.history, storeInstant(store, date, '12:00')).openingHours?.[weekdayOf(date) - 1] === null;
  const weekly = WEEKDAYS.filter((_, index) => {
    const days = dates.filter((date) => weekdayOf(date) === index + 1);
    return days.length > 1 && days.every((date) => closed.has(date) && isClosedWeekday(date));
  });
  const ranges = rangesOf([...closed]).filter(({ from, to }) =>
    datesFrom(from, to).some((date) => !weekly.includes(WEEKDAYS[weekdayOf(date) - 1])),
  );
  return [...weekly.map((day) => `${day}s`), ...ranges.map((days) => dateRangeText(days, dateText))].join(', ');
}
