import { z } from 'zod/v3';
import { logItem, setAsideReason } from './log';
import { cleaningRecord, tempCheck } from './recordAnswers';
import type { storeSummary } from './setupAnswers';
import { arrival, date, degrees, flag, instant, text } from './values';
import { visitPublic, type visitDetail } from './visitAnswers';

/** The tablet's clock at sending, in UTC ms. */
export const DEVICE_TIME_HEADER = 'x-device-time';

/** The server's clock, on every answer. It also tells the API apart from a proxy or a Wi-Fi login page. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const withStory = z.object({
  story: logItem
    .array()
    .optional()
    .describe('If an entry was sent `?with=story`: all that the log has about its record, in order of arrival'),
});

const failureCode = z.enum([
  ...setAsideReason.options,
  'too_early',
  // 401: the token is absent, unknown or ended.
  'signed_out',
  // 401: an admin's sign-in needs `POST /auth/verify` before it can do anything else.
  'locked',
  // 401: the password was checked and is wrong.
  'wrong_password',
  'too_many_attempts',
  'forbidden',
  'invalid',
  'too_large',
  'id_taken',
  'name_taken',
  'last_admin',
  'unavailable',
]);
export type FailureCode = z.output<typeof failureCode>;

export const failure = z.object({
  error: z.object({
    code: failureCode,
    message: text,
    field: text.optional().describe('The path of the input at fault, where there is one'),
  }),
  record: z.union([tempCheck, cleaningRecord]).optional().describe('With a 409: what the slot or period holds'),
  setAside: flag.optional().describe('The write is not the record, but head office has kept it'),
  ...withStory.shape,
});
export type Failure = z.output<typeof failure>;

/** `GET /day`: all that a day's page shows. Cleaning covers `periodKeysShownOn(date)`. */
export const dayRecords = z.object({
  checks: tempCheck.array(),
  cleaning: cleaningRecord.array(),
  visits: visitPublic.array(),
});

const aside = z.object({
  recordId: text.describe("The check's or cleaning record's id"),
  storeId: text,
  subject: text.describe("The unit's or task's name"),
  localDate: date,
  entryKind: text.describe('The `kind` that `GET /entries` gives it'),
  reason: setAsideReason,
  ...arrival.shape,
});

const sent = z
  .object({ submissionId: text, deviceId: text })
  .describe('As the tablet sent it, before any clock correction');

/** A row of `GET /admin/set-aside`. */
export const setAsideEntry = z.discriminatedUnion('kind', [
  aside.extend({
    kind: z.literal('check'),
    sent: sent.extend({
      valueC: degrees.nullable(),
      correctiveAction: text.nullable(),
      staffName: text,
      loggedAt: instant,
    }),
    outOfRange: flag,
  }),
  aside.extend({ kind: z.literal('cleaning'), sent: sent.extend({ doneBy: text, doneAt: instant }) }),
]);
export type SetAsideEntry = z.output<typeof setAsideEntry>;

export type StoreSummary = z.output<typeof storeSummary>;
export type VisitDetail = z.output<typeof visitDetail>;
