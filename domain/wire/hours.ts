import { z } from 'zod/v3';
import type { DayHours } from '../setup';
import { readClosingTime, readOpeningTime } from '../typedHours';
import { asText, calendarDate, LIMITS, type Rule } from './fields';

function timeRule(label: string, read: (text: string) => string | null): Rule<string> {
  return asText(label)
    .max(20, `${label} is written like 07:00 or 7am`)
    .transform((text, context) => {
      const time = read(text);
      if (time) return time;
      context.addIssue({ code: 'custom', fatal: true, message: `“${text}” is not a time. Write it like 07:00 or 7am` });
      return z.NEVER;
    });
}

const TWO_TIMES = { errorMap: () => ({ message: 'A day’s hours are two times, or null if it is closed' }) };
const SEVEN_DAYS = 'Opening hours are given for seven days, from Monday';

/** Times as people type them, given back as `HH:MM`. */
export const dayHoursRule: Rule<DayHours | null> = z
  .tuple([timeRule('An opening time', readOpeningTime), timeRule('A closing time', readClosingTime)], TWO_TIMES)
  .refine(
    ([opens, closes]) => opens < closes,
    'It has to close after it opens. If it trades past midnight, open at 00:00 and close at midnight',
  )
  .nullable();

export const openingHoursRule = z
  .array(dayHoursRule, { invalid_type_error: SEVEN_DAYS })
  .length(7, SEVEN_DAYS)
  .nullable()
  .describe('Seven days from Monday, each ["07:00", "21:00"] or null if closed. Null is always open');

export const TOO_MANY_CLOSED_DATES = `A store can have at most ${LIMITS.closedDates} closed dates to come. For longer, close the store`;

/** Given back in order, each once. */
export const closedDatesRule = z
  .array(calendarDate('A closed date'))
  .max(LIMITS.closedDates, TOO_MANY_CLOSED_DATES)
  .transform((dates) => [...new Set(dates)].sort());
