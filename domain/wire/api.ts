import { z } from 'zod/v3';
import { isPeriodKey } from '../cleaning';
import { dayRecords, setAsideEntry, withStory } from './answers';
import { grant, loginBody, verifyBody } from './auth';
import { checkBody, cleaningBody, cleaningIdRule, entryBody, slotIdRule } from './entries';
import { asText, calendarDate, idRule, type Rule } from './fields';
import { listedEntry, page, stamps } from './log';
import { cleaningRecord, tempCheck } from './recordAnswers';
import {
  exportQuery,
  storeCreateBody,
  storeEditBody,
  storeIdRule,
  taskCreateBody,
  taskEditBody,
  unitCreateBody,
  unitEditBody,
} from './setup';
import { cleaningTask, store, storeSummary, unit } from './setupAnswers';
import { visitDetail, visitPublic } from './visitAnswers';
import { checkOutBody, restoredVisitBody, visitBody } from './visits';

export type Access = 'anyone' | 'signed_in' | 'store' | 'admin';

/** A route has one of `answer`, `file` and `status`. */
export interface RouteDefinition {
  summary: string;
  access: Access;
  params?: Rule<unknown>;
  query?: Rule<unknown>;
  body?: Rule<unknown>;
  /** The JSON of success. */
  answer?: Rule<unknown>;
  /** The media type of success, where it is a file. */
  file?: string;
  /** The status of success, where it has no body. */
  status?: 202 | 204;
}

const idParams = z.object({ id: idRule });
const storeQuery = z.object({ storeId: storeIdRule.optional().describe('Required of an admin') });
const dayQuery = storeQuery.extend({ date: calendarDate('date') });
const periodQuery = storeQuery.extend({
  period: asText('period')
    .describe('YYYY-MM-DD, or an ISO week such as 2026-W44')
    .refine(isPeriodKey, 'period must be a date like 2026-10-26 or a week like 2026-W44'),
});
const visitsQuery = dayQuery
  .partial()
  .extend({ onSite: z.literal('true').optional() })
  .refine(({ date, onSite }) => !date !== !onSite, { message: 'Give either date or onSite=true', path: ['date'] });
const writeQuery = z.object({
  with: z.literal('story').optional().describe("Adds `story` to an entry's answer, or to its refusal"),
});
const after = z.string().max(100).optional().describe('The `stamp` of the last answer');
const csvExport = { access: 'admin', query: exportQuery, file: 'text/csv' } as const;

/** The whole API. The server's router, the OpenAPI document and head office's client are all made from it. */
export const API = {
  'GET /health': {
    summary: 'Whether the database answers, and its disk takes writes',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok') }),
  },

  // Sign-in
  'POST /auth/login': {
    summary: 'Sign in as a store or an admin',
    access: 'anyone',
    body: loginBody,
    answer: grant,
  },
  'POST /auth/verify': {
    summary: "Check the signed-in account's password again, which unlocks an admin's sign-in",
    access: 'signed_in',
    body: verifyBody,
    status: 204,
  },
  'POST /auth/lock': {
    summary: 'Lock this sign-in until its password is checked again',
    access: 'admin',
    status: 204,
  },
  'POST /auth/logout': {
    summary: 'End this sign-in',
    access: 'signed_in',
    status: 204,
  },

  // Set-up
  'GET /store': {
    summary: 'The store, with its history and zone offsets',
    access: 'signed_in',
    query: storeQuery,
    answer: store,
  },
  'GET /units': {
    summary: "A store's units in order, archived ones too",
    access: 'signed_in',
    query: storeQuery,
    answer: unit.array(),
  },
  'GET /tasks': {
    summary: "A store's tasks in order, archived ones too",
    access: 'signed_in',
    query: storeQuery,
    answer: cleaningTask.array(),
  },
  'GET /admin/stores': {
    summary: "Every store, with today's counts",
    access: 'admin',
    answer: storeSummary.array(),
  },
  'POST /admin/stores': {
    summary: 'Create a store and its sign-in',
    access: 'admin',
    body: storeCreateBody,
    answer: store,
  },
  'PATCH /admin/stores/:id': {
    summary: 'Edit, close or reopen a store',
    access: 'admin',
    params: z.object({ id: storeIdRule }),
    body: storeEditBody,
    answer: store,
  },
  'POST /admin/units': {
    summary: 'Create a unit',
    access: 'admin',
    body: unitCreateBody,
    answer: unit,
  },
  'PATCH /admin/units/:id': {
    summary: 'Edit or archive a unit',
    access: 'admin',
    params: idParams,
    body: unitEditBody,
    answer: unit,
  },
  'POST /admin/tasks': {
    summary: 'Create a cleaning task',
    access: 'admin',
    body: taskCreateBody,
    answer: cleaningTask,
  },
  'PATCH /admin/tasks/:id': {
    summary: 'Edit or archive a cleaning task',
    access: 'admin',
    params: idParams,
    body: taskEditBody,
    answer: cleaningTask,
  },

  // Reading the log
  'GET /entries': {
    summary: 'Every entry of a date, in order of arrival',
    access: 'signed_in',
    query: dayQuery,
    answer: listedEntry.array(),
  },
  'GET /checks': {
    summary: "A day's temperature checks",
    access: 'signed_in',
    query: dayQuery,
    answer: tempCheck.array(),
  },
  'GET /cleaning': {
    summary: "A day's or a week's cleaning records",
    access: 'signed_in',
    query: periodQuery,
    answer: cleaningRecord.array(),
  },
  'GET /admin/set-aside': {
    summary: "A day's entries that could not be the record, each with its reason",
    access: 'admin',
    query: dayQuery.extend({ storeId: storeIdRule }),
    answer: setAsideEntry.array(),
  },

  // Writing to the log
  'POST /entries': {
    summary: 'Add an entry of any kind to the log',
    access: 'store',
    query: writeQuery.extend({
      onlyIf: z.literal('known').optional().describe('If `of` is unknown, gives 404 and keeps nothing'),
    }),
    body: entryBody,
    answer: listedEntry.and(withStory),
  },
  'PUT /checks/:id': {
    summary: 'Log a reading, or mark a slot missed',
    access: 'store',
    params: z.object({ id: slotIdRule }),
    query: writeQuery,
    body: checkBody,
    answer: tempCheck.and(withStory),
  },
  'PUT /cleaning/:id': {
    summary: 'Mark a task done or missed',
    access: 'store',
    params: z.object({ id: cleaningIdRule }),
    query: writeQuery,
    body: cleaningBody,
    answer: cleaningRecord.and(withStory),
  },

  // Visits
  'GET /visits': {
    summary: "The public parts of a day's visits, or of those still on site",
    access: 'signed_in',
    query: visitsQuery,
    answer: visitPublic.array(),
  },
  'POST /visits': {
    summary: 'Sign a visitor in',
    access: 'store',
    body: visitBody,
    answer: visitPublic,
  },
  'POST /visits/restored': {
    summary: 'Give back a visit that a restored backup lacks',
    access: 'store',
    body: restoredVisitBody,
    answer: visitPublic,
  },
  'PATCH /visits/:id/checkout': {
    summary: 'Check a visitor out',
    access: 'store',
    params: idParams,
    body: checkOutBody,
    answer: visitPublic,
  },
  'POST /visits/retry-emails': {
    summary: "Try the store's failed emails again now, or every store's for an admin",
    access: 'signed_in',
    status: 202,
  },
  'GET /admin/visits/:id': {
    summary: 'A visit with its private part',
    access: 'admin',
    params: idParams,
    answer: visitDetail,
  },
  'DELETE /admin/visits/:id/personal-data': {
    summary: "Erase a visitor's name, company and private part",
    access: 'admin',
    params: idParams,
    status: 204,
  },

  // Keeping up
  'GET /stamps': {
    summary: "A store's stamps. With `after`, it waits for a change, and gives null if none comes",
    access: 'signed_in',
    query: storeQuery.extend({ after }),
    answer: stamps.nullable(),
  },
  'GET /admin/stamp': {
    summary: 'One stamp for the whole chain. With `after`, it waits for a change, and gives null if none comes',
    access: 'admin',
    query: z.object({ after }),
    answer: z.object({ stamp: z.string() }).nullable(),
  },
  'GET /log': {
    summary: "A page of a store's log: a day's or a week's entries and missed marks, and everyone who was on site",
    access: 'signed_in',
    query: periodQuery,
    answer: page.extend({ stamp: z.string() }),
  },

  // Reports
  'GET /day': {
    summary: "A day's checks, cleaning and visits",
    access: 'signed_in',
    query: dayQuery,
    answer: dayRecords,
  },
  'GET /admin/export/checks.csv': { summary: "A store's checks file for a range of dates", ...csvExport },
  'GET /admin/export/cleaning.csv': { summary: "A store's cleaning file for a range of dates", ...csvExport },
  'GET /admin/export/visits.csv': { summary: "A store's visits file for a range of dates", ...csvExport },
  'GET /admin/export/set-aside.csv': { summary: "A store's set-aside file for a range of dates", ...csvExport },
  'GET /admin/export/entries.csv': { summary: "A store's entries file for a range of dates", ...csvExport },
} satisfies Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteDefinition>;

type Routes = typeof API;
type ValueOf<Schema> = Schema extends z.ZodTypeAny ? z.output<Schema> : never;

export type RouteName = keyof Routes;
export type ExportName = 'checks' | 'cleaning' | 'visits' | 'set-aside' | 'entries';
export type InputPart = 'params' | 'query' | 'body';

/** Those of `params`, `query` and `body` that the route takes. */
export type InputOf<Name extends RouteName> = { [Part in keyof Routes[Name] & InputPart]: ValueOf<Routes[Name][Part]> };

/** `File` is the form in which the caller handles a file. */
export type AnswerOf<Name extends RouteName, File = string> = Routes[Name] extends { answer: infer Schema }
  ? ValueOf<Schema>
  : Routes[Name] extends { file: string }
    ? File
    : void;
