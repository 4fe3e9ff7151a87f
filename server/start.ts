import type { AddressInfo } from 'node:net';
import { Cron } from 'croner';
import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { assertZoneSupport, SECOND } from '@storelog/domain/time';
import { lockIdleSessions } from './auth/adminLock';
import { gateFor } from './auth/gate';
import { contextFor, type Context } from './context';
import type { Database } from './database/tables';
import { sweepMissed } from './entries/sweep';
import { buildApp, type HttpOptions } from './http/app';
import type { Route } from './http/route';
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
  now: () => number;
  logTo: DestinationStream;
  /** When the jobs run, as cron patterns. Null leaves them to the caller, who has a clock of its own. */
  timetable: Timetable | null;
  /** How long a stop waits for requests and emails that are under way. */
  graceMs?: number;
}

/** What a server runs on, and what to tell whoever started it. */
export interface Installation extends Pick<ServerOptions, 'database' | 'mail'> {
  notes: string[];
}

export interface Timetable {
  sweep: string;
  mail: string;
  lock: string;
}

export const TIMETABLE: Timetable = { sweep: '*/15 * * * *', mail: '*/15 * * * * *', lock: '*/15 * * * * *' };

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  context: Context;
  routes: Route[];
  outbox: Outbox;
  /** Sweeps up to now, after any sweep that is under way. */
  sweep(): Promise<void>;
  close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: ServerOptions): Promise<string> {
  await explained(
    () => app.listen({ host, port }),
    (cause) =>
      cause.includes('EADDRINUSE')
        ? `Port ${port} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on ${host} port ${port} (${cause}). Check HOST and PORT.`,
  );
  return `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

/** Lets requests finish. Node would wait for the connections that they leave open, too. */
async function stopListening(app: FastifyInstance, graceMs: number): Promise<void> {
  const reaper = setInterval(() => app.server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => app.server.closeAllConnections(), graceMs);
  await app.close();
  clearInterval(reaper);
  clearTimeout(deadline);
}

/** Serves the API and the web build, and runs the jobs. It answers while the first sweep is still catching up. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, mail, timetable, graceMs = 5 * SECOND } = options;
  assertZoneSupport();
  const context = contextFor(database, options.now, options.logTo);
  const outbox = new Outbox(context, mail, [visitEmails]);
  const watch = new StampWatch(database.queries);
  const routes = apiRoutes(context, outbox, watch);
  const app = await buildApp(context, routes, gateFor(context), options);
  // The last server may have stopped before it could finish an erasure.
  await database.scrub();
  await lockIdleSessions(context);
  // A full disk must not stop the start, as records can still be read.
  if (mail) await outbox.bringForward().catch((err: unknown) => context.log.error({ err }, 'Failed emails will wait'));
  const url = await listen(app, options);
  if (!mail) context.log.warn('SMTP_URL is not set, so visit emails are kept and not sent');

  const stopping = new AbortController();
  let lastSweep = Promise.resolve();
  function sweep(): Promise<void> {
    const thisSweep = lastSweep.then(() => sweepMissed(context, stopping.signal));
    lastSweep = thisSweep.catch((err: unknown) =>
      context.log.error({ err }, 'The sweep failed, and will be tried again'),
    );
    return thisSweep;
  }

  void sweep();
  void outbox.deliver();
  const jobs = timetable
    ? [
        // In UTC, so that no run is lost when this machine's clocks change.
        new Cron(timetable.sweep, { utcOffset: 0 }, () => void sweep()),
        new Cron(timetable.mail, { utcOffset: 0 }, () => void outbox.deliver()),
        new Cron(timetable.lock, { utcOffset: 0 }, () => void lockIdleSessions(context)),
      ]
    : [];

  async function close(): Promise<void> {
    for (const job of jobs) job.stop();
    stopping.abort();
    watch.close();
    await Promise.all([stopListening(app, graceMs), outbox.close(graceMs), lastSweep]);
  }

  return { url, app, context, routes, outbox, sweep, close };
}
