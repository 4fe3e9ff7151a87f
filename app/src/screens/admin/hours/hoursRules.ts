import { datesFrom, daysBetween } from '@storelog/domain/calendar';
import { ALL_DAY } from '@storelog/domain/hours';
import { groupedBy } from '@storelog/domain/lists';
import type { DayHours, OpeningHours } from '@storelog/domain/setup';
import { isBlank } from '@storelog/domain/typed';
import { hoursAsTyped, splitHours, unclearTimeIn } from '@storelog/domain/typedHours';
import { calendarDate, LIMITS, optional } from '@storelog/domain/wire/fields';
import { closedDatesRule, dayHoursRule, TOO_MANY_CLOSED_DATES } from '@storelog/domain/wire/hours';
import { z } from 'zod/v3';

// The API's rules for hours and closed dates, behind readers for what their fields hold.

/** Blank gives undefined. */
export const typedDayHours = z
  .string()
  .transform((text, context) => {
    if (isBlank(text)) return undefined;
    const times = splitHours(text);
    const fault = (message: string): void => context.addIssue({ code: 'custom', message });
    if (times === undefined) fault('Write it like 7am-9pm, closed or 24 hours');
    else if (times && unclearTimeIn(times) >= 0) fault('Choose am or pm');
    return times;
  })
  .pipe(z.unknown().transform(asOneField));

/** A fault in either time belongs to the one field that holds both. */
function asOneField(times: unknown, context: z.RefinementCtx): DayHours | null | undefined {
  const { data, error } = dayHoursRule.optional().safeParse(times);
  if (error) context.addIssue({ code: 'custom', message: error.issues[0].message });
  return data;
}

/** A blank day has the usual hours, and blank usual hours are the whole day. */
export const typedOpeningHours = z
  .object({ usual: typedDayHours, days: typedDayHours.array() })
  .transform(({ usual = ALL_DAY, days }): OpeningHours | null => {
    const week = days.map((hours = usual) => hours);
    return week.every((hours) => String(hours) === String(ALL_DAY)) ? null : week;
  });
type TypedOpeningHours = z.input<typeof typedOpeningHours>;

/** What the fields start with. The usual hours are those of most of the days that it opens. */
export function openingHoursAsTyped(week?: OpeningHours | null): TypedOpeningHours {
  if (!week) return { usual: '', days: Array<string>(7).fill('') };
  const alike = [...groupedBy(week.filter(Boolean), String).values()].sort((a, b) => b.length - a.length);
  const usual = hoursAsTyped(alike[0]?.[0] ?? null);
  return { usual, days: week.map(hoursAsTyped).map((text) => (text === usual ? '' : text)) };
}

/** `from` and `to` are a day or a run that has yet to be added to `dates`. */
export interface TypedDates {
  dates: string[];
  from: string;
  to: string;
}

export function datesAsTyped(dates: string[] = []): TypedDates {
  return { dates, from: '', to: '' };
}

/** The dates, with any that were picked and not added, since whoever picks one and saves means it. */
export function typedDates(today: string): z.ZodType<string[], z.ZodTypeDef, TypedDates> {
  return z
    .object({
      dates: z.string().array(),
      from: z.string().pipe(optional(calendarDate('The date'))),
      to: z.string().pipe(optional(calendarDate('The last day'))),
    })
    .transform(({ dates, from, to }, context) => {
      const refuse = (end: 'from' | 'to', message: string): never => {
        context.addIssue({ code: 'custom', path: [end], message });
        return z.NEVER;
      };
      if (!from) return to ? refuse('from', 'Choose the first day') : dates;
      if (from < today) return refuse('from', 'That day has passed, and its records stay as they are');
      const last = to ?? from;
      if (last < from) return refuse('to', 'The last day cannot be before the first');
      const end = to ? 'to' : 'from';
      if (daysBetween(from, last) >= LIMITS.closedDates) return refuse(end, TOO_MANY_CLOSED_DATES);
      const all = [...new Set([...dates, ...datesFrom(from, last)])];
      return closedDatesRule.safeParse(all).data ?? refuse(end, TOO_MANY_CLOSED_DATES);
    });
}
