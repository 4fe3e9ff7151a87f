import { z } from 'zod/v3';
import { amOrPm, readNumber, splitCheckTimes } from '@storelog/domain/typed';
import { celsius, line, LIMITS, optional } from '@storelog/domain/wire/fields';
import {
  checkTimesRule,
  requireOrderedRange,
  requireWeekday,
  storeEditBody,
  storeFields,
  storeIdRule,
  taskFields,
  unitFields,
} from '@storelog/domain/wire/setup';

// The API's own rules, behind readers for the text that a form holds.

function typedCelsius(label: string): z.ZodType<number, z.ZodTypeDef, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : (readNumber(text) ?? text)))
    .pipe(celsius(label));
}

/** The API reads a bare `5` as 05:00. A person may well mean 17:00, so the form asks. */
export const typedCheckTimes = z
  .string()
  .transform(splitCheckTimes)
  .refine((times) => !times.some(amOrPm), 'Choose am or pm')
  .pipe(checkTimesRule);

export const unitFormRule = unitFields
  .extend({
    minC: typedCelsius('Minimum'),
    maxC: typedCelsius('Maximum'),
    checkTimes: typedCheckTimes,
  })
  .superRefine(requireOrderedRange);
export type UnitForm = z.output<typeof unitFormRule>;

export const taskFormRule = taskFields
  .extend({ weekday: z.string().transform((day) => (day === '' ? null : Number(day))) })
  .transform(requireWeekday);
export type TaskForm = z.output<typeof taskFormRule>;

/** Blank is left out of the request, where the API has a default. */
const storeIdIfGiven = optional(storeIdRule).transform((id) => id ?? undefined);

export const newStoreFormRule = storeFields.extend({
  // The server judges the zone: the list may hold one that is newer than this device's own data.
  timeZone: line('Time zone', LIMITS.name),
  id: storeIdIfGiven,
  copyFrom: storeIdIfGiven,
  active: z.string().transform((status) => status === 'open'),
});
export type StoreForm = z.output<typeof newStoreFormRule>;

/** A blank password means unchanged. */
export const editedStoreFormRule = newStoreFormRule.extend({
  password: storeEditBody.shape.password.transform((password) => password ?? ''),
});
