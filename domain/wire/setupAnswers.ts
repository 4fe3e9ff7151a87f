import { z } from 'zod/v3';
import { FREQUENCIES, UNIT_TYPES } from '../setup';
import { date, degrees, flag, instant, text, time, whole } from './values';

// A tablet checks its stored set-up by these. Make a new field optional, or an upgrade would empty that cache.

const revision = { from: instant };
const HISTORY = 'The settings as head office saved them at each `from`, oldest first';

/** A zone as the server knows it. */
export const zoneOffsets = z.object({
  timeZone: text,
  spans: z
    .object({ from: instant, until: instant, offsetMs: whole })
    .describe("A stretch of time, with its end excluded, in which the zone's clock is this far ahead of UTC")
    .array()
    .min(1)
    .describe('In order, with no gap'),
});

export const dayHours = z.tuple([time, time]).describe('When it opens and closes, both included');

export const openingHours = dayHours.nullable().array().length(7).describe('From Monday. A null day is closed');

export const storeSettings = z.object({
  timeZone: text,
  active: flag,
  openingHours: openingHours.nullish().describe('With none, the store is always open'),
});

export const storeRevision = storeSettings.extend({
  ...revision,
  closedDatesAdded: date.array().optional(),
  closedDatesRemoved: date.array().optional(),
  excusesCleaning: flag
    .optional()
    .describe('A closure by a release without opening hours, under which no day or week that ends is owed'),
});

export const store = z.object({
  id: text,
  name: text,
  notifyEmail: text,
  createdAt: instant,
  ...storeSettings.shape,
  closedDates: date.array().optional().describe('In order. Those that have passed go once the list is full'),
  history: storeRevision.array().min(1).describe(HISTORY),
  /** They are added to the server's answers, and are never in its database. */
  zoneOffsets: zoneOffsets
    .array()
    .optional()
    .describe("In answers to GET: the server's offsets for each zone in the history, for the weeks around today"),
});

/** A row of `GET /admin/stores`. */
export const storeSummary = store.extend({
  today: z
    .object({
      date,
      done: whole,
      missed: whole,
      noReading: whole,
      outOfRange: whole,
      corrected: whole,
      setAside: whole,
    })
    .describe("Counts of the checks on the store's own today"),
  lastSeenAt: instant.nullable().describe('When a tablet of this store last called, to within a minute'),
  inContact: flag.describe(
    'That was in the last 3 minutes. The chain’s stamp changes with this, and not with `lastSeenAt`',
  ),
});

export const safeRange = z.object({ minC: degrees, maxC: degrees });

export const unitSettings = z.object({
  name: text,
  type: z.enum(UNIT_TYPES),
  ...safeRange.shape,
  checkTimes: time.array().describe('In order'),
  archived: flag,
});

export const unit = z.object({
  id: text,
  storeId: text,
  ...unitSettings.shape,
  history: unitSettings.extend(revision).array().min(1).describe(HISTORY),
});

export const taskSettings = z.object({
  name: text,
  frequency: z.enum(FREQUENCIES),
  weekday: whole.nullable().describe('The day that a weekly task is planned for, 1 being Monday'),
  archived: flag,
});

export const cleaningTask = z.object({
  id: text,
  storeId: text,
  ...taskSettings.shape,
  method: text,
  history: taskSettings.extend(revision).array().min(1).describe(HISTORY),
});

/** Units and tasks are in the order of their creation, which is the order of the staff's round. */
export const storeSetup = z.object({ store, units: unit.array(), tasks: cleaningTask.array() });
