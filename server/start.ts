import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { assertZoneSupport, SECOND } from '@storelog/domain/time';
import { unlistedStores } from './attention/listPast';
import { ALERT_EMAILS } from './alerts';
import { gateFor } from './auth/gate';
import { takeClockAsRight } from './clock/clockIsRight';
import { guarded, guardRequests } from './clock/guard';
import { Jobs, type Timetable } from './clock/Jobs';
import { contextFor, type Context } from './context';
import type { Database } from './database/tables';
import { buildApp, type HttpOptions } from './http/app';
import type { Route } from './http/route';
import { stopFor } from './http/stop';
import { Outbox } from './mail/Outbox';
import type { MailSettings } from './mail/smtp';
import { explained } from './OperatorError';
import { apiRoutes } from './routes';
import { StampWatch } from './sync/StampWatch';
import { visitEmails } from './visits/email';

export interface ServerOptions extends HttpOptions {
  /** Open and migrated. It stays the caller's to close. */
  database: Database;
  host: string;
  /** 0 lets the system choose. */
  port: number;
  mail?: MailSettings;
  /** Visitors are erased this long after their visit. Without it, never. */
  visitorRetentionDays?: number;
  now: () => number;
  /** When the server started, by its clock as that stands. Without it, the clock is taken never to be set. */
  startedAt?: () => number;
  /** The operator's word that what arrived after `now` was dated by a clock that ran ahead. */
  clockIsRight?: boolean;
  logTo: DestinationStream;
  /** Null leaves the jobs to the caller, who has a clock of its own. */
  timetable: Timetable | null;
  /** How long a stop waits for requests and emails that are under way. */
  graceMs?: number;
}

/** What a server runs on, and what to tell whoever started it. */
export interface Installation extends Pick<ServerOptions, 'database' | 'mail' | 'visitorRetentionDays'> {
  notes: string[];
}

interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  routes: Route[];
  outbox: Outbox;
  /** Sweeps up to now, after any sweep that is under way. */
  sweep(): Promise<void>;
  tendVisitors(): Promise<unknown>;
  close(): Promise<void>;
}

/** A chain's tablets connect together after a restart. Past Node's own 511, each is put off for a second or more. */
const WAITING_CONNECTIONS = 4096;

async function listen(app: FastifyInstance, { host, port }: ServerOptions): Promise<string> {
  await explained(
    () => app.listen({ host, port, backlog: WAITING_CONNECTIONS }),
    (cause) =>
      cause.includes('EADDRINUSE')
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host} port ${port} (${cause}). Check HOST and PORT.`,
  );
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

/** Serves the API and the web build, and runs the jobs. It answers while the first sweep is still catching up. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, mail, timetable, startedAt, graceMs = 5 * SECOND } = options;
  assertZoneSupport();
  const context = { ...contextFor(database, options.now, options.logTo), ...(startedAt && { startedAt }) };
  const outbox = new Outbox(context, mail, [...ALERT_EMAILS, visitEmails]);
  const watch = new StampWatch(database.queries);
  const jobs = new Jobs(context, outbox, mail !== undefined, options.visitorRetentionDays);
  const routes = apiRoutes(context, outbox, watch).map((route) => guarded(route, jobs.clock));
  const app = await buildApp(context, routes, gateFor(context), options);
  guardRequests(app, routes, jobs.clock);
  // The last server may have stopped before it could finish an erasure.
  await database.scrub();
  if (options.clockIsRight) await takeClockAsRight(context);
  // An upgrade is not over until the past is listed.
  if ((await unlistedStores(database.queries)).length > 0) await jobs.sweep();
  const stopListening = stopFor(app);
  const url = await listen(app, options);
  if (!mail) context.log.warn('SMTP_URL is not set, so emails are kept and not sent');

  await jobs.catchUp();
  if (timetable) jobs.keepTo(timetable);

  async function close(): Promise<void> {
    watch.close();
    await Promise.all([jobs.close(), stopListening(graceMs), outbox.close(graceMs)]);
  }

  return {
    url,
    app,
    context,
    routes,
    outbox,
    sweep: () => jobs.sweep(),
    tendVisitors: () => jobs.tendVisitors(),
    close,
  };
}
