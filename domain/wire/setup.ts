import { z } from 'zod/v3';
import type { WholeTask } from '../itemEdits';
import { FREQUENCIES, UNIT_TYPES, type SafeRange, type TaskSettings, type UnitSettings } from '../setup';
import { knownTimeZone } from '../time';
import { readCheckTime } from '../typed';
import { loginKey } from './auth';
import { asText, celsius, choice, emailAddress, idRule, LIMITS, line, paragraph, passwordRule } from './fields';
import { closedDatesRule, openingHoursRule } from './hours';

/** No `@`, so a store ID can never be mistaken for an admin's email. */
export const storeIdRule = asText('Store ID')
  .transform(loginKey)
  .refine(
    (id) => /^[a-z\d][\w-]{0,39}$/.test(id),
    'Store ID can have up to 40 letters, digits, hyphens and underscores',
  );

export const timeZoneRule = line('Time zone', LIMITS.name).transform((name, context) => {
  const zone = knownTimeZone(name);
  if (!zone)
    context.addIssue({ code: 'custom', message: `${name} is not a time zone. Use a name like Australia/Perth` });
  return zone ?? z.NEVER;
});

const submissionId = idRule.optional().describe('The same one again creates nothing, and gets the first answer');

export const storeFields = z.object({
  name: line('Name', LIMITS.name),
  timeZone: timeZoneRule,
  notifyEmail: emailAddress('Notification email'),
  password: passwordRule,
  active: z.boolean(),
});

const hoursFields = { openingHours: openingHoursRule.optional(), closedDates: closedDatesRule.optional() };

export const storeCreateBody = storeFields.extend({
  ...hoursFields,
  id: storeIdRule.optional(),
  active: z.boolean().default(true),
  copyFrom: storeIdRule.optional(),
  submissionId,
});
export type StoreCreateBody = z.output<typeof storeCreateBody>;

/** Any edit of a store but its password. `closedDates` replaces the list, and the other two amend it. */
export const storeChanges = storeFields
  .omit({ password: true })
  .extend({ ...hoursFields, addClosedDates: closedDatesRule, removeClosedDates: closedDatesRule })
  .partial();
export type StoreChanges = z.output<typeof storeChanges>;

/** A blank password means unchanged. */
export const storeEditBody = storeChanges.extend({
  password: z.preprocess((password) => (password === '' ? undefined : password), passwordRule.optional()).optional(),
});
export type StoreEditBody = z.output<typeof storeEditBody>;

/** Times as people type them, given back as sorted `HH:MM`. */
export const checkTimesRule = z
  .array(asText('A check time').max(20, 'A check time is written like 09:00 or 9am'))
  .min(1, 'Give at least one check time')
  .max(LIMITS.checkTimes, `A unit can have at most ${LIMITS.checkTimes} check times`)
  .transform((texts, context) => {
    const times = new Set<string>();
    for (const text of texts) {
      const time = readCheckTime(text);
      if (!time) context.addIssue({ code: 'custom', message: `“${text}” is not a time. Write it like 09:00 or 9am` });
      else if (times.has(time)) context.addIssue({ code: 'custom', message: `${time} is given twice` });
      else times.add(time);
    }
    return [...times].sort();
  });

export const unitFields = z.object({
  name: line('Name', LIMITS.name),
  type: choice('Type', UNIT_TYPES),
  minC: celsius('Minimum'),
  maxC: celsius('Maximum'),
  checkTimes: checkTimesRule,
});

export function requireOrderedRange(range: SafeRange, context: z.RefinementCtx): void {
  if (range.minC < range.maxC) return;
  context.addIssue({ code: 'custom', path: ['maxC'], message: 'Maximum must be higher than the minimum' });
}

/** What a stored unit has to pass with an edit merged in. Each field has passed its own rule. */
export const wholeUnit = z.custom<UnitSettings>().superRefine(requireOrderedRange);
export const unitCreateBody = unitFields
  .extend({ storeId: storeIdRule, submissionId })
  .superRefine(requireOrderedRange);
export const unitEditBody = unitFields.extend({ archived: z.boolean() }).partial();
export type UnitFields = z.output<typeof unitFields>;
export type UnitCreateBody = z.output<typeof unitCreateBody>;
export type UnitEditBody = z.output<typeof unitEditBody>;

const WEEKDAY_RANGE = 'Weekday must be 1 (Monday) to 7 (Sunday)';

export const taskFields = z.object({
  name: line('Name', LIMITS.name),
  method: paragraph('Method', LIMITS.method),
  frequency: choice('Frequency', FREQUENCIES),
  weekday: z.number().int(WEEKDAY_RANGE).min(1, WEEKDAY_RANGE).max(7, WEEKDAY_RANGE).nullable().default(null),
});

/** A weekly task needs its planned day, and a daily one has none. */
export function requireWeekday<Task extends Pick<TaskSettings, 'frequency' | 'weekday'>>(
  task: Task,
  context: z.RefinementCtx,
): Task {
  if (task.frequency === 'daily') return { ...task, weekday: null };
  if (task.weekday === null)
    context.addIssue({ code: 'custom', path: ['weekday'], message: 'A weekly task needs a weekday' });
  return task;
}

/** What a stored task has to pass with an edit merged in. Each field has passed its own rule. */
export const wholeTask = z.custom<WholeTask>().transform(requireWeekday);
export const taskCreateBody = taskFields.extend({ storeId: storeIdRule, submissionId }).transform(requireWeekday);
export const taskEditBody = taskFields.extend({ archived: z.boolean() }).partial();
export type TaskFields = z.output<typeof taskFields>;
export type TaskCreateBody = z.output<typeof taskCreateBody>;
export type TaskEditBody = z.output<typeof taskEditBody>;
