import { z } from 'zod/v3';
import { ADMIN_ROUTES } from './routes/admins';
import { ATTENTION_ROUTES } from './routes/attention';
import type { RouteTable } from './routes/definition';
import { EMAIL_ROUTES } from './routes/emails';
import { IMPORT_ROUTES } from './routes/imports';
import { LOG_ROUTES } from './routes/log';
import { REPORT_ROUTES } from './routes/reports';
import { SETUP_ROUTES } from './routes/setup';
import { SIGN_IN_ROUTES } from './routes/signIn';
import { SYNC_ROUTES } from './routes/sync';
import { VISIT_ROUTES } from './routes/visits';

/** The whole API. The server's router, the OpenAPI document and head office's client are all made from it. */
export const API = {
  'GET /health': {
    summary: 'Whether the database answers, and its disk takes writes',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok') }),
  },
  ...SIGN_IN_ROUTES,
  ...ADMIN_ROUTES,
  ...EMAIL_ROUTES,
  ...SETUP_ROUTES,
  ...IMPORT_ROUTES,
  ...LOG_ROUTES,
  ...VISIT_ROUTES,
  ...SYNC_ROUTES,
  ...ATTENTION_ROUTES,
  ...REPORT_ROUTES,
} satisfies RouteTable;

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
