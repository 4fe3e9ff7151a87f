import { z } from 'zod/v3';
import { admin } from './admins';
import { cleaningTask, store, unitSettings } from './setupAnswers';
import { date, instant, text, whole } from './values';

/** Stands in `by` for whoever ran a command on the server. No admin's email can be it. */
export const COMMAND_LINE = 'command line';

/** What the log of changes keeps of each kind of thing. Nothing else of it can get in. */
export const LOGGED = {
  store: store.pick({ name: true, timeZone: true, notifyEmail: true, active: true, openingHours: true }).extend({
    closedDates: date.array().describe('Only those that differ: `before` has the removed, and `after` the added'),
  }),
  unit: unitSettings,
  task: cleaningTask.pick({ name: true, frequency: true, weekday: true, method: true, archived: true }),
  admin: admin.omit({ email: true }),
  password: z.object({}),
  tablet: z.object({ deviceId: text.nullable() }),
  visit: z.object({ localDate: date }),
};

export type ChangeKind = keyof typeof LOGGED;

const changedFields = z
  .object({
    ...LOGGED.store.shape,
    ...LOGGED.unit.shape,
    ...LOGGED.task.shape,
    ...LOGGED.admin.shape,
    ...LOGGED.tablet.shape,
    ...LOGGED.visit.shape,
    timeZone: text,
  })
  .partial()
  .describe('The fields that changed. A change to many has those whose value they all share');
export type ChangedFields = z.output<typeof changedFields>;

const change = z.object({
  id: text,
  by: text.describe(`The admin's email, or "${COMMAND_LINE}"`),
  at: instant,
  kind: z.enum(Object.keys(LOGGED) as [ChangeKind]),
  name: text.nullable().describe("What it was called then, or an admin's email. Null for many with different names"),
  storeId: text.nullable().describe('Null if it concerns no store, or several'),
  count: whole.describe('How many things it changed. Under a store, each has an item of its own'),
  storeCount: whole,
  before: changedFields.nullable().describe('Null for what was added'),
  after: changedFields.nullable().describe('Null for what was removed, signed out or erased'),
});
export type Change = z.output<typeof change>;

export const changePage = z.object({
  items: change.array().describe('Newest first'),
  next: text.nullable().describe('The `after` of the next page, if there is one'),
});
export type ChangePage = z.output<typeof changePage>;
