import { setImmediate as nextTurn } from 'node:timers/promises';
import type { InjectOptions } from 'fastify';
import { saveAdmin } from '../auth/accounts';
import { openDatabase, type DatabasePlace } from '../database/open';
import { IN_MEMORY } from '../database/sqlite';
import { startServer, type ServerOptions } from '../start';
import { callerAt, headOffice, tokenFor, unlocking, wireAnswer, wireRequest, type Caller } from './client';
import { freePort } from './freePort';
import { startMailbox } from './mailbox';
import { freshDatabase, POSTGRES_URL } from './postgres';
import { snapshotOf } from './snapshot';

export interface ChainOptions extends Partial<
  Pick<ServerOptions, 'webRoot' | 'port' | 'trustProxy' | 'mail' | 'timetable' | 'visitorRetentionDays'>
> {
  /** The server's clock. */
  now: () => number;
  /** The true time, if `now` can be wrong. As in production, the server dates its start by how long it has run. */
  trueNow?: () => number;
  /** A SQLite file. Otherwise the database is in memory, or a fresh one on PostgreSQL if TEST_DATABASE_URL is set. */
  file?: string;
  /** A PostgreSQL database that is shared with other servers. */
  databaseUrl?: string;
}

type Flags = Pick<ServerOptions, 'clockIsRight'>;

export type Chain = Awaited<ReturnType<typeof startChain>>;

const ADMIN = { login: 'admin@example.com', password: 'head office password' };

/**
 * The real server on a loopback port, with a database, a mail server and one admin.
 *
 * As in production, it sweeps when it starts and sends a visit's email at once. But no job runs by the real clock:
 * move `now`, then call `sweep` or `sendMail`.
 */
export async function startChain({ now, trueNow = now, file, databaseUrl, port, ...options }: ChainOptions) {
  const fresh = POSTGRES_URL && !file && !databaseUrl ? await freshDatabase() : undefined;
  const postgresUrl = databaseUrl ?? fresh?.url;
  const place: DatabasePlace = postgresUrl ? { url: postgresUrl } : { file: file ?? IN_MEMORY };
  const logs: string[] = [];
  const logTo = { write: (line: string) => logs.push(line) };
  let database = await openDatabase(place, logTo);
  const mail = await startMailbox();

  async function start(port: number, flags: Flags = {}) {
    const trueStart = trueNow();
    const started = await startServer({
      database,
      host: '127.0.0.1',
      port,
      mail: { url: mail.url },
      now: () => Math.floor(now()),
      startedAt: () => Math.floor(now() - (trueNow() - trueStart)),
      logTo,
      timetable: null,
      graceMs: 500,
      ...options,
      ...flags,
    });
    await started.sweep();
    // So that clients have seen the last server close their connections.
    await nextTurn();
    await nextTurn();
    return started;
  }

  let server = await start(port ?? (await freePort()));
  const { url } = server;

  const injectOnce: Caller = async (method, path, options = {}) => {
    const answer = await server.app.inject({
      method: method as InjectOptions['method'],
      url: path,
      ...wireRequest(options),
    });
    const headers = Object.entries(answer.headers).map(([name, value]) => [name, String(value)]);
    return wireAnswer(answer.statusCode, Object.fromEntries(headers), answer.body);
  };

  await saveAdmin(database.queries, ADMIN.login, ADMIN.password, Math.floor(now()));
  const admin = { ...ADMIN, token: await tokenFor(injectOnce, ADMIN.login, ADMIN.password) };
  const inject = unlocking(injectOnce, admin);

  return {
    url,
    /** `call` and `inject` unlock this token when it has locked. To see the lock, sign in for another. */
    admin,
    /** `call(method, path, { token, body, headers })` gives `{ status, body, headers }`. */
    call: unlocking(callerAt(url), admin),
    /** The same as `call`, without a socket. */
    inject,
    /** `createStore`, `createUnit` and `createTask`. */
    ...headOffice(inject, admin.token),
    /** `mail.messages`, and `mail.refuse()`, `mail.stall()` and `mail.accept()`. */
    mail,
    /** The server's log, a JSON line each. */
    logs,
    /** The running server and its database, for tests of the server's own insides. */
    server: () => server,
    sweep: () => server.sweep(),

    /** Tries every unsent email, due or not, and resolves once the outbox is idle. A stalled mail server holds it up. */
    async sendMail() {
      await server.outbox.deliver();
      await server.outbox.bringForward();
      await server.outbox.deliver();
    },

    /** Stops the server, runs `whileDown`, and starts a new server on the same port and data. */
    async restart(whileDown?: () => unknown, flags?: Flags) {
      await server.close();
      if (file || postgresUrl) await database.queries.destroy();
      await whileDown?.();
      if (file || postgresUrl) database = await openDatabase(place, logTo);
      server = await start(Number(new URL(url).port), flags);
    },

    /** Gives a function that stops the server, puts the data back as they are now, and starts a new server. */
    async backUp() {
      const putBack = await snapshotOf(database.queries);
      return async () => {
        await server.close();
        await putBack(database.queries);
        server = await start(Number(new URL(url).port));
      };
    },

    async close() {
      await server.close();
      await mail.close();
      await database.queries.destroy();
      await fresh?.drop();
    },
  };
}
