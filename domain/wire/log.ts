import { z } from 'zod/v3';
import { FREQUENCIES, UNIT_TYPES } from '../setup';
import { entryBody } from './entries';
import { instant, receivedAt, text } from './values';
import { visitPublic } from './visitAnswers';

/** Where an item stands in a store's log, with the unit, slot or task as it was then. */
export const filing = z.object({
  storeId: text,
  period: text.describe('The page: a date, or an ISO week'),
  recordId: text,
  unit: z
    .object({ unitId: text, unitName: text, unitType: z.enum(UNIT_TYPES), minC: z.number(), maxC: z.number() })
    .optional(),
  slot: z.object({ checkTime: text, dueAt: instant, windowEndsAt: instant }).optional(),
  task: z.object({ taskId: text, taskName: text, frequency: z.enum(FREQUENCIES) }).optional(),
});
export type Filing = z.output<typeof filing>;

export const setAsideReason = z.enum([
  'already_logged',
  'outside_window',
  'not_scheduled',
  'note_required',
  'not_found',
  'wrong_clock',
]);
export type SetAsideReason = z.output<typeof setAsideReason>;

const verdict = filing.extend({
  localDate: text.describe('The date that it is listed under'),
  refusal: setAsideReason.nullable().describe('Null if it is allowed'),
});
export type Verdict = z.output<typeof verdict>;

const loggedEntry = entryBody.and(
  verdict.extend({ receivedAt, clockCorrectionMs: z.number().int().describe("What was added to the tablet's time") }),
);
export type LoggedEntry = z.output<typeof loggedEntry>;

/** An entry with what follows from the others about its record. */
export const listedEntry = loggedEntry.and(
  z.object({
    setAside: setAsideReason.nullable(),
    outOfRange: z.boolean().describe('Of the value that this entry gave'),
  }),
);
export type ListedEntry = z.output<typeof listedEntry>;

const missedMark = filing.extend({ kind: z.literal('missed'), deviceId: text, receivedAt });
export type MissedMark = z.output<typeof missedMark>;

export const logItem = z.union([loggedEntry, missedMark]);
export type LogItem = z.output<typeof logItem>;

/** `GET /log`: a store's day or week. Items are in order of arrival, and only a day has visits. */
export const page = z.object({ items: logItem.array(), visits: visitPublic.array() });
export type Page = z.output<typeof page>;

/** `GET /stamps`. A stamp differs whenever what it stands for has changed, and means nothing else. */
export const stamps = z.object({
  stamp: text.describe('For all that the store has'),
  setup: text,
  pages: z.record(text).describe('By period, for the last 14 days'),
});
export type Stamps = z.output<typeof stamps>;

/** Under the 30 seconds after which some proxies give up on a request. */
export const STAMP_HOLD_SECONDS = 22;
